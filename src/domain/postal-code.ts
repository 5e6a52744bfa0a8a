import { normalizeSeparators, removeInvisibleCharacters } from './text-normalization';

const POSTAL_PREFIX_PATTERN = /^(?:[A-Z]\d){0,2}(?:[A-Z]\d?)?$/;

/** Returns `text` in upper case, without separators or invisible characters. */
export function normalizePostalCode(text: string): string {
  return normalizeSeparators(removeInvisibleCharacters(text))
    .replace(/[\s.,-]/g, '')
    .toUpperCase();
}

/** Whether the normalized `text` is a prefix of letter-digit-letter-digit-letter-digit. */
export function isPostalPrefix(text: string): boolean {
  return POSTAL_PREFIX_PATTERN.test(text);
}
