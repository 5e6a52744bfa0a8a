const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const WORD_JOINER = '\u2060';

/** Converts each typographic space and dash in `text` to ASCII. Indexes are unchanged. */
export function normalizeSeparators(text: string): string {
  return text.replace(/[^\S\n]/g, ' ').replace(DASH_PATTERN, '-');
}

/** Removes the soft hyphens, zero-width characters and direction marks from pasted `text`. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps a phone number in `text` on one line. The typeface has no non-breaking hyphen. */
export function preventHyphenBreaks(text: string): string {
  return text.replaceAll('-', `-${WORD_JOINER}`);
}
