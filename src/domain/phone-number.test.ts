import { buildSmsUrl, buildTelephoneUrl } from './phone-number';

describe('buildTelephoneUrl', () => {
  test.each([
    '613-555-0100',
    '6135550100',
    '(613) 555-0100',
    '613.555.0100',
    '613/555-0100',
    '613\u00a0555\u20110100',
    '613 – 555 – 0100',
    '1-613-555-0100',
    '1 (613) 555 0100',
    '+16135550100',
    '+1 613 555 0100',
    'Tél. : 613 555-0100',
    '613-555-0100 (24/7)',
    '24/7: 613-555-0100',
    '613-555-0100, 8 a.m. to 4 p.m.',
    '613-555-0100 or 613-555-0199',
    '613-555-0100, 613-555-0199',
    '613-555-0100 / 1-800-555-0199 ext. 4',
    '613-555-0100 / local 613-555-0199',
    '613-555-0100. Local 24-hour line',
    'CSN 271-5195 / 613-555-0100',
  ])('dials +16135550100 for "%s"', (text) => {
    expect(buildTelephoneUrl(text)).toBe('tel:+16135550100');
  });

  test.each([
    ' ext. 5195',
    ', Ext: 5195',
    ' extension 5195',
    ' (ext 5195)',
    'x5195',
    ' X 5195',
    ', poste 5195',
    ' p. 5195',
    ' local 5195',
    ' loc. 5195',
    ' #5195',
    ',5195',
    ';ext=5195',
    ' ext. 5195 or 5196',
    ' ext. 5195 (reception)',
    ' poste no 5195',
    ', poste n° 5195',
    ' postes 5195 ou 5196',
    ' / ext 5195',
    '. Ext 5195',
    ' ext-5195',
    ' ex. 5195',
    ' ext 5 195',
    ' ext. 5195-5196',
    ' ext. 5195 24/7',
    '\u202c ext. 5195',
  ])('pauses before the extension "%s"', (suffix) => {
    expect(buildTelephoneUrl(`613-555-0100${suffix}`)).toBe('tel:+16135550100,5195');
  });

  test.each([
    ['911', 'tel:911'],
    ['9-8-8', 'tel:988'],
    ['811, option 2', 'tel:811'],
    ['555-0100', 'tel:5550100'],
    ['1-800-555-0100x12', 'tel:+18005550100,12'],
    ['1-866-APPELLE', 'tel:+18662773553'],
    ['1 866 APPELLE (277-3553)', 'tel:+18662773553'],
    ['1-800-555-HELP (4357)', 'tel:+18005554357'],
    ['00-800-771-17722', 'tel:0080077117722'],
    ['011 44 20 7946 0000', 'tel:011442079460000'],
    ['+44 (0) 20 7946 0000', 'tel:+442079460000'],
    ['613-555-0100 ext. 251-5195', 'tel:+16135550100,2515195'],
    ['613-555-0100 ext. 12 613-555-0199', 'tel:+16135550100,12'],
    ['911 or 613-555-0100', 'tel:911'],
    ['(+49) 2451 717123', 'tel:+492451717123'],
    ['+49 (0)2451/717-123', 'tel:+492451717123'],
    ['+32 (0)65/44.12.34', 'tel:+3265441234'],
    ['+32 65 44 12 34/35', 'tel:+3265441234'],
    ['0049 (0) 2451 717123', 'tel:00492451717123'],
    ['+49 245 155 0100 ext. 12', 'tel:+492451550100,12'],
  ])('converts "%s" to %s', (text, expectedUrl) => {
    expect(buildTelephoneUrl(text)).toBe(expectedUrl);
  });

  test.each([
    '',
    'Ask at the desk',
    '12',
    'ext. 5195',
    '613-555-010',
    '(613) 555-010',
    '61355501005195',
  ])('returns null for "%s"', (text) => {
    expect(buildTelephoneUrl(text)).toBeNull();
  });
});

describe('buildSmsUrl', () => {
  test('omits the query without a body', () => {
    expect(buildSmsUrl('9-8-8')).toBe('sms:988');
  });

  test('percent-encodes the body', () => {
    expect(buildSmsUrl('686868', 'A&B É')).toBe('sms:686868?&body=A%26B%20%C3%89');
  });

  test('returns null without a number', () => {
    expect(buildSmsUrl('soon', 'CONNECT')).toBeNull();
  });
});
