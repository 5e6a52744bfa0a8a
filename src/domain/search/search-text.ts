const WORD_CHARACTER_PATTERN = /[a-z\d]/;

/** Returns `text` in lower case, without accents or ligatures. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/[\s.,;:!?'’"“”«»()/-]+/)
    .filter((term) => term !== '');
}

/** Returns whether a word of `foldedText` starts with `term`. */
export function hasWordPrefix(foldedText: string, term: string): boolean {
  let index = foldedText.indexOf(term);
  while (index > 0 && WORD_CHARACTER_PATTERN.test(foldedText.charAt(index - 1))) {
    index = foldedText.indexOf(term, index + 1);
  }
  return index !== -1;
}
