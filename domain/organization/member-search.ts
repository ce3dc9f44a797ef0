import { searchWords } from '../text';
import type { Member } from './member';

/**
 * The word of a search that should match the fewest members: its longest, leaving aside the
 * domain of an address, which colleagues share.
 */
export function keyWordOf(search: string): string | undefined {
  const [longest] = searchWords(search.replace(/@\S*/g, '')).sort((a, b) => b.length - a.length);
  return longest ?? searchWords(search)[0];
}

/** Whether each word of the search begins a word of the member's name or address. */
export function matchesSearch(
  { searchTerms }: Pick<Member, 'searchTerms'>,
  search: string,
): boolean {
  return searchWords(search).every((word) => searchTerms.includes(word));
}
