import { deploymentFormSchema } from './deployment-form';

function findErrorKey(overrides) {
  const values = {
    title: 'Title',
    role: 'family',
    startAt: new Date('2025-01-10T12:00'),
    returnAt: null,
    clockMode: 'days',
    photoUri: null,
  };
  return deploymentFormSchema.safeParse({ ...values, ...overrides }).error?.issues[0].message;
}

test.each([
  ['a return equal to the start', { returnAt: new Date('2025-01-10T12:00') }, 'returnBeforeStart'],
  ['a return over three years later', { returnAt: new Date('2028-01-10T12:01') }, 'returnTooLate'],
  ['a blank title', { title: '   ' }, 'titleRequired'],
  ['a title of 41 characters', { title: 'a'.repeat(41) }, 'titleTooLong'],
])('rejects %s', (_description, overrides, expectedError) => {
  expect(findErrorKey(overrides)).toBe(`clock.errors.${expectedError}`);
});

test.each([
  ['a return exactly three years later', { returnAt: new Date('2028-01-10T12:00') }],
  ['40 characters between spaces', { title: ` ${'a'.repeat(40)} ` }],
  ['no dates', { startAt: null }],
])('accepts %s', (_description, overrides) => {
  expect(findErrorKey(overrides)).toBeUndefined();
});
