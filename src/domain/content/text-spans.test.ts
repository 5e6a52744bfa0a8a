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

test.each([
  ['Call ', '(613) 555-0100', '.'],
  ['The desk (', '613-555-0100', ')'],
  ['Call ', '1\u2011800\u2011555\u20110100', '.'],
  ['Call ', '613-555-0100 ext. 5195', ' now'],
  ['Au ', '613\u00a0555-0100, poste\u00a05195', '.'],
  ['Call ', '613-555-0100', ', 24 hours a day'],
  ['Helpline: ', '9-8-8', '.'],
  ['Helpline: ', '9\u20118\u20118', '.'],
  ['Call or text ', '988', ' in Canada.'],
  ['Call ', '911', ' if you are in danger.'],
  ['Composez le ', '911', '.'],
  ['Appelez ou textez le ', '988', ', au Canada.'],
])('finds the phone number in "%s%s%s"', (prefix, phoneNumber, suffix) => {
  expect(parseTextSpans(prefix + phoneNumber + suffix)).toEqual([
    { kind: 'text', text: prefix },
    { kind: 'phoneNumber', text: phoneNumber },
    { kind: 'text', text: suffix },
  ]);
});

test('finds the second of two service codes', () => {
  expect(parseTextSpans('Call 9-8-8 or 911')[3]).toEqual({ kind: 'phoneNumber', text: '911' });
});

test.each([
  'It costs $911.',
  'Un appel : 911 $',
  'Meet at 911 Main Street',
  'Au 911, rue Principale',
  'Room 211',
  'Call 9110',
  'Meeting ID: 823 456 7890',
])('finds no phone number in "%s"', (text) => {
  expect(parseTextSpans(text)).toEqual([{ kind: 'text', text }]);
});
