const POSTAL_PREFIX_PATTERN = /^(?:[A-Z]\d){0,2}(?:[A-Z]\d?)?$/;

/** Returns `text` in upper case, without spaces or hyphens. */
export function normalizePostalCode(text: string): string {
  return text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

/** Whether the normalized `text` is a prefix of letter-digit-letter-digit-letter-digit. */
export function isPostalPrefix(text: string): boolean {
  return POSTAL_PREFIX_PATTERN.test(text);
}
