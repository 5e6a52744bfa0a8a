import { parseTextSpans } from './text-spans';

test('separates a phone number from its sentence', () => {
  expect(parseTextSpans('Call 1-800-555-0100.')).toEqual([
    { kind: 'text', text: 'Call ' },
    { kind: 'phoneNumber', text: '1-800-555-0100' },
    { kind: 'text', text: '.' },
  ]);
});

test.each([
  ['(see ', 'https://centre.example/a?b=1', ').'],
  ['See "', 'https://centre.example/a', '".'],
  ['See ', 'https://centre.example/a_(b)', '.'],
  ['(see ', 'https://centre.example/a_(b)', ').'],
  ['See ', 'https://centre.example/a_(b_(c))', ', then'],
  ['See ', 'https://centre.example/613-555-0100', '.'],
])('finds the URL in %s%s%s', (prefix, url, suffix) => {
  const spans = parseTextSpans(prefix + url + suffix);

  expect(spans.filter(({ kind }) => kind !== 'text')).toEqual([{ kind: 'url', text: url, url }]);
  expect(spans.map(({ text }) => text).join('')).toBe(prefix + url + suffix);
});

test('displays a long URL as its host', () => {
  const url = 'https://www.centre.example/services/mail/instructions.html';

  expect(parseTextSpans(url)).toEqual([{ kind: 'url', text: 'centre.example', url }]);
});

test('does not read a date as a phone number', () => {
  expect(parseTextSpans('By 2027-01-10')).toEqual([{ kind: 'text', text: 'By 2027-01-10' }]);
});

test.each([
  ['Call ', '(613) 555-0100', '.'],
  ['The desk (', '613-555-0100', ')'],
  ['Call ', '1\u2011800\u2011555\u20110100', '.'],
  ['Call ', '613·555·0100', '.'],
  ['Call ', '9 8 8', '.'],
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
  'Scores: 9 8 8',
  'Meeting ID: 823 456 7890',
])('finds no phone number in "%s"', (text) => {
  expect(parseTextSpans(text)).toEqual([{ kind: 'text', text }]);
});

test.each([
  ['Or by ', 'texting CONNECT to 686868', '.', 'CONNECT'],
  ['Any hour. ', 'Text the word “HELP” to 686868', ', free.', 'HELP'],
  ['Ou ', 'textez PARLER au\u00a0686868', '.', 'PARLER'],
  ['Ou en ', 'textant le mot «\u00a0ÉCOUTE\u00a0» au 686868', '.', 'ÉCOUTE'],
])('finds the SMS instruction in "%s%s%s"', (prefix, instruction, suffix, keyword) => {
  expect(parseTextSpans(prefix + instruction + suffix)).toEqual([
    { kind: 'text', text: prefix },
    { kind: 'sms', text: instruction, shortCode: '686868', keyword },
    { kind: 'text', text: suffix },
  ]);
});

test.each([
  'PO BOX 17000 STN FORCES',
  'Send MAIL to 17000 Main Street',
  'Text it to 20000 people',
  'Add context NOTES to 20000 files',
  'Text CONNECT to 6868680',
  'Text CONNECT to 68686-8',
])('finds no SMS instruction in "%s"', (text) => {
  expect(parseTextSpans(text)).toEqual([{ kind: 'text', text }]);
});
