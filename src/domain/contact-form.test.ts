import { contactFormSchema } from './contact-form';

const validDraft = { topic: 'question', message: 'Hello', replyAddress: '' };

test.each([
  ['a message of one character', { message: '?' }],
  ['2000 characters inside whitespace', { message: ` ${'a'.repeat(2000)}\n` }],
  ['2000 emoji', { message: '📦'.repeat(2000) }],
  ['a reply address inside whitespace', { replyAddress: " o'neil+home@family.example " }],
])('accepts %s', (_description, fields) => {
  expect(contactFormSchema.safeParse({ ...validDraft, ...fields }).success).toBe(true);
});

test.each([
  ['a blank message', { message: ' \n' }, 'messageRequired'],
  ['2001 characters', { message: 'a'.repeat(2001) }, 'messageTooLong'],
  ['an incomplete reply address', { replyAddress: 'alex@' }, 'replyAddressInvalid'],
  [
    'markup in the reply address',
    { replyAddress: '<b>"📦"</b>@family.example' },
    'replyAddressInvalid',
  ],
])('rejects %s', (_description, fields, errorName) => {
  expect(contactFormSchema.safeParse({ ...validDraft, ...fields }).error?.issues).toMatchObject([
    { message: `contact.errors.${errorName}` },
  ]);
});
