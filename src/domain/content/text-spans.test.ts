import { parseTextSpans } from './text-spans';

test('separates a phone number from its sentence', () => {
  expect(parseTextSpans('Call 1-800-555-0100.')).toEqual([
    { kind: 'text', text: 'Call ' },
    { kind: 'phoneNumber', text: '1-800-555-0100' },
    { kind: 'text', text: '.' },
  ]);
});

test('leaves the closing punctuation out of an address', () => {
  expect(parseTextSpans('(see https://centre.example/a?b=1).')[1]).toEqual({
    kind: 'url',
    text: 'https://centre.example/a?b=1',
  });
});

test('keeps digits inside an address in the address', () => {
  expect(parseTextSpans('https://centre.example/613-555-0100')).toEqual([
    { kind: 'url', text: 'https://centre.example/613-555-0100' },
  ]);
});

test('does not read a date as a phone number', () => {
  expect(parseTextSpans('By 2027-01-10')).toEqual([{ kind: 'text', text: 'By 2027-01-10' }]);
});
