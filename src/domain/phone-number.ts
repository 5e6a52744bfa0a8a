const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
/** The trunk prefix of "+44 (0) 20 …", which is not dialled after a country code. */
const TRUNK_PREFIX = '(0)';
/** "1-866-APPELLE" */
const VANITY_NUMBER_PATTERN = /\b(1[ -]8\d{2}[ -])(?!(?:\d-?){7})([A-Z\d](?:-?[A-Za-z\d]){6,})/;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
const SUBSCRIBER_DIGIT_COUNT = 7;
const NATIONAL_DIGIT_COUNT = 10;

type NumberFormat = { pattern: RegExp; formatDigits: (digits: string) => string };

const NUMBER_FORMATS: NumberFormat[] = [
  // North American. The country code makes the number valid from abroad too.
  {
    pattern: /(?<!\d)(?:\+?1[ .-]*)?\(?[2-9]\d{2}[ .)/-]*\d{3}[ .-]*\d{4}(?!\d)/,
    formatDigits: (digits) => `+1${digits.slice(-NATIONAL_DIGIT_COUNT)}`,
  },
  // Any other country code.
  {
    pattern: /\+ ?[2-9](?:[ .-]*(?:\(\d+\)|\d)){6,14}(?!\d)/,
    formatDigits: (digits) => `+${digits}`,
  },
  // An exit code or a trunk prefix: "00-800-771-17722".
  { pattern: /(?<![\d-])0(?:[ .-]?\d){8,16}(?!\d)/, formatDigits: (digits) => digits },
  // A service code ("9-1-1"), an SMS short code or a seven-digit local number.
  {
    pattern: /(?<!\d[ .)-]*)(?:[2-9]-?1-?1|9-?8-?8|112|\d{5,6}|\d{3}[ .-]?\d{4})(?![ .)-]*\d)/,
    formatDigits: (digits) => digits,
  },
];

const EXTENSION_PATTERN =
  /^(?:[ ,;(-]*(?:ext(?:ension|n)?|poste|loc(?:al)?|[px#])[ .:#=]*|,+ ?(?=\d+$))(\d{1,6})(?!\d)/i;

function convertLettersToDigits(letters: string): string {
  return letters
    .replaceAll('-', '')
    .slice(0, SUBSCRIBER_DIGIT_COUNT)
    .toUpperCase()
    .replace(/[A-Z]/g, (letter) => String(KEYPAD_LETTERS.findIndex((key) => key.includes(letter))));
}

function normalizePhoneText(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(DASH_PATTERN, '-')
    .replace(TRUNK_PREFIX, '')
    .replace(
      VANITY_NUMBER_PATTERN,
      (_match, prefix: string, letters: string) => prefix + convertLettersToDigits(letters),
    );
}

/** Returns the first number in `text`. Labels, notes and further numbers are ignored. */
function parsePhoneNumber(text: string): { number: string; extension?: string } | null {
  const normalizedText = normalizePhoneText(text);
  const candidates = NUMBER_FORMATS.flatMap(({ pattern, formatDigits }) => {
    const match = pattern.exec(normalizedText);
    if (!match) return [];
    return {
      index: match.index,
      number: formatDigits(match[0].replace(/\D/g, '')),
      extension: EXTENSION_PATTERN.exec(normalizedText.slice(match.index + match[0].length))?.[1],
    };
  });
  return candidates.sort((first, second) => first.index - second.index)[0] ?? null;
}

/** Returns the `tel:` URL of the first phone number in `text`, or null when it has none. */
export function buildTelephoneUrl(text: string): string | null {
  const parsed = parsePhoneNumber(text);
  if (!parsed) return null;
  // A comma makes the dialler pause before the extension.
  return parsed.extension ? `tel:${parsed.number},${parsed.extension}` : `tel:${parsed.number}`;
}

/** Returns the `sms:` URL of the first phone number in `text`, or null when it has none. */
export function buildSmsUrl(text: string, body?: string): string | null {
  const parsed = parsePhoneNumber(text);
  if (!parsed) return null;
  // Android reads the body after "?" and iOS after "&".
  return body ? `sms:${parsed.number}?&body=${encodeURIComponent(body)}` : `sms:${parsed.number}`;
}
