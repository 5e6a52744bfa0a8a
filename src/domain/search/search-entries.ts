import type { SearchEntry, SearchTarget } from './search-index';
import { hasWordPrefix, parseSearchTerms } from './search-text';

export type SearchGroup = SearchTarget['group'];

/**
 * Returns the entries in which every word of `query` starts a word, by group. Matches in a title
 * come first, and so do the groups that have one.
 */
export function searchEntries(
  index: readonly SearchEntry[],
  query: string,
): Map<SearchGroup, SearchEntry[]> {
  const terms = parseSearchTerms(query);
  const entriesByGroup = new Map<SearchGroup, SearchEntry[]>();
  if (terms.length === 0) return entriesByGroup;

  const matchesTerms = (text: string): boolean => terms.every((term) => hasWordPrefix(text, term));
  const titleMatches: SearchEntry[] = [];
  const textMatches: SearchEntry[] = [];
  for (const entry of index) {
    if (matchesTerms(entry.foldedTitle)) titleMatches.push(entry);
    else if (matchesTerms(entry.foldedText)) textMatches.push(entry);
  }

  for (const entry of [...titleMatches, ...textMatches]) {
    const entries = entriesByGroup.get(entry.target.group) ?? [];
    entries.push(entry);
    entriesByGroup.set(entry.target.group, entries);
  }
  return entriesByGroup;
}
