import { normalizeSeparators, removeInvisibleCharacters } from './text-normalization';

/** The trunk prefix of "+44 (0) 20 …", which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = / ?\(0\)/g;
/** "(+49)" */
const PARENTHESIZED_COUNTRY_CODE_PATTERN = /\(((?:\+|00)\d{1,3})\)/g;
/** "+49 2451/…". A slash after more digits separates two numbers. */
const AREA_CODE_SLASH_PATTERN = /((?:\+|\b00|\b011)(?:[ .-]?\d){3,7}) ?\/ ?/g;
/** "1-866-APPELLE" */
const VANITY_NUMBER_PATTERN = /\b(1[ -]8\d{2}[ -])(?!(?:\d-?){7})([A-Z\d](?:-?[A-Za-z\d]){6,})/;
/** "613-555-HELP". Other letters may be a label or a placeholder: "613 555 main", "613-555-XXXX". */
const VANITY_LINE_NUMBER_PATTERN = /\b([2-9]\d{2}\)?[ .-]?\d{3}[.-])(?!XXXX)([A-Z]{4})\b/;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
const SUBSCRIBER_DIGIT_COUNT = 7;
const NATIONAL_DIGIT_COUNT = 10;

export const NORTH_AMERICAN_NUMBER_PATTERN =
  /(?<!\d)(?:\+?1[ .·-]*)?(?:\([2-9]\d{2}\)|[2-9]\d{2})[ .·)/-]*\d{3}[ .·-]*\d{4}(?!\d)/;
/** "911", "9-8-8", "9 8 8" */
export const SERVICE_CODE_PATTERN = /(?:[2-9]-?1-?1|[2-9] 1 1|9-?8-?8|9 8 8)/;
export const SMS_SHORT_CODE_PATTERN = /\d{5,6}/;

/** ", poste n° ", " / ext-" */
const EXTENSION_LABEL_PATTERN =
  /[ ,;./(-]*(?:(?:extension|ext|poste|local)s?|extn|ex|loc|[px#])(?:[ .]*n[o°º]s?)?[ .:#=-]*/;
/** "251-5195" and "5 195" are each one extension; "5195-5196" is a range. */
const EXTENSION_DIGITS_PATTERN = /(\d{1,3}(?:-\d{4}| \d{3,4})(?![.-]\d)|\d{1,7})(?!\d|-[a-z])/;
/** Captures the digits. The lookahead excludes a second number: "local 613-555-0199". */
export const LABELLED_EXTENSION_PATTERN = new RegExp(
  `${EXTENSION_LABEL_PATTERN.source}(?!${NORTH_AMERICAN_NUMBER_PATTERN.source})${EXTENSION_DIGITS_PATTERN.source}`,
  'i',
);
const EXTENSION_PATTERNS = [
  new RegExp(`^${LABELLED_EXTENSION_PATTERN.source}`, 'i'),
  // The dialler's own notation: "613-555-0100,5195".
  /^,+ ?(\d{1,6})$/,
];

type NumberFormat = {
  pattern: RegExp;
  formatDigits: (digits: string) => string;
  /** Whether the format applies only when no other format matches. */
  isFallback?: boolean;
};

const NUMBER_FORMATS: NumberFormat[] = [
  // The country code makes the number valid from abroad too.
  {
    pattern: NORTH_AMERICAN_NUMBER_PATTERN,
    formatDigits: (digits) => `+1${digits.slice(-NATIONAL_DIGIT_COUNT)}`,
  },
  // Any other country code.
  {
    pattern: /\+ ?[2-9](?:[ .-]*(?:\(\d+\)|\d)){6,14}(?!\d)/,
    formatDigits: (digits) => `+${digits}`,
  },
  // An exit code or a trunk prefix: "00-800-771-17722".
  { pattern: /(?<![\d-])0(?:[ .-]?\d){8,16}(?!\d)/, formatDigits: (digits) => digits },
  // A service code or an SMS short code.
  {
    pattern: makeStandalonePattern(
      `${SERVICE_CODE_PATTERN.source}|112|${SMS_SHORT_CODE_PATTERN.source}`,
    ),
    formatDigits: (digits) => digits,
  },
  // Seven digits are a local number, or one on the military network: "CSN 271-5195".
  {
    pattern: makeStandalonePattern('\\d{3}[ .-]?\\d{4}'),
    formatDigits: (digits) => digits,
    isFallback: true,
  },
];

/** Matches `source` only where it is not part of a longer number. */
function makeStandalonePattern(source: string): RegExp {
  return new RegExp(`(?<!\\d[ .)-]*)(?:${source})(?![ .)-]*\\d)`);
}

function convertLettersToDigits(letters: string): string {
  return letters
    .replaceAll('-', '')
    .slice(0, SUBSCRIBER_DIGIT_COUNT)
    .toUpperCase()
    .replace(/[A-Z]/g, (letter) => String(KEYPAD_LETTERS.findIndex((key) => key.includes(letter))));
}

function replaceVanityLetters(_match: string, prefix: string, letters: string): string {
  return prefix + convertLettersToDigits(letters);
}

function normalizePhoneText(text: string): string {
  return normalizeSeparators(removeInvisibleCharacters(text))
    .trim()
    .replace(/\s+/g, ' ')
    .replace(TRUNK_PREFIX_PATTERN, '')
    .replace(PARENTHESIZED_COUNTRY_CODE_PATTERN, '$1')
    .replace(AREA_CODE_SLASH_PATTERN, '$1 ')
    .replace(VANITY_NUMBER_PATTERN, replaceVanityLetters)
    .replace(VANITY_LINE_NUMBER_PATTERN, replaceVanityLetters);
}

function parseExtension(suffix: string): string | undefined {
  const match = EXTENSION_PATTERNS.map((pattern) => pattern.exec(suffix)).find(Boolean);
  return match?.[1]?.replace(/\D/g, '');
}

/** Returns the first number in `text`. Labels, notes and further numbers are ignored. */
function parsePhoneNumber(text: string): { number: string; extension?: string } | null {
  const normalizedText = normalizePhoneText(text);
  const candidates = NUMBER_FORMATS.flatMap(({ pattern, formatDigits, isFallback = false }) => {
    const match = pattern.exec(normalizedText);
    if (!match) return [];
    return {
      isFallback,
      index: match.index,
      number: formatDigits(match[0].replace(/\D/g, '')),
      extension: parseExtension(normalizedText.slice(match.index + match[0].length)),
    };
  });
  candidates.sort(
    (first, second) =>
      Number(first.isFallback) - Number(second.isFallback) || first.index - second.index,
  );
  return candidates[0] ?? null;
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
