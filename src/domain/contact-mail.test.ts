import { buildMailtoUrl } from './contact-mail';

test.each([
  ['a space and a plus sign', '1 + 1', '1%20%2B%201'],
  ['line breaks', 'a\nb\r\nc', 'a%0D%0Ab%0D%0Ac'],
  ['URL delimiters', 'Q&A=50%?#', 'Q%26A%3D50%25%3F%23'],
  ['non-ASCII text', 'é📦', '%C3%A9%F0%9F%93%A6'],
  ['an unpaired surrogate', '\ud83d', '%EF%BF%BD'],
])('buildMailtoUrl encodes %s', (_description, body, expectedBody) => {
  expect(buildMailtoUrl({ recipient: 'hello@centre.example', subject: 'Hi', body })).toBe(
    `mailto:hello@centre.example?subject=Hi&body=${expectedBody}`,
  );
});
