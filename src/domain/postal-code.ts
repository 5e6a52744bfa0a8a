/** Returns `text` in upper case, without spaces or hyphens. */
export function normalizePostalCode(text: string): string {
  return text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}
