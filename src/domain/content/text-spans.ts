export type TextSpan = { kind: 'text' | 'url' | 'phoneNumber'; text: string };

// A URL excludes the punctuation that ends its sentence.
const URL_PATTERN = /https?:\/\/[^\s<>]*[^\s<>.,;:!?)»”’]/;
const PHONE_NUMBER_PATTERN = /\b(?:1[- \u00A0])?\d{3}[- \u00A0]\d{3}-\d{4}\b/;
const LINK_PATTERN = new RegExp(`(${URL_PATTERN.source}|${PHONE_NUMBER_PATTERN.source})`);

function getSpanKind(text: string): TextSpan['kind'] {
  if (URL_PATTERN.test(text)) return URL.canParse(text) ? 'url' : 'text';
  return PHONE_NUMBER_PATTERN.test(text) ? 'phoneNumber' : 'text';
}

/** Splits `text` around its web addresses and North American phone numbers. */
export function parseTextSpans(text: string): TextSpan[] {
  return text
    .split(LINK_PATTERN)
    .filter((part) => part !== '')
    .map((part) => ({ kind: getSpanKind(part), text: part }));
}
