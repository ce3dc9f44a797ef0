import { searchWords } from '../text';

/**
 * The word of a search that should match the fewest members: its longest, leaving aside the
 * domain of an address, which colleagues share.
 */
export function keyWordOf(search: string): string | undefined {
  const [longest] = searchWords(search.replace(/@\S*/g, '')).sort((a, b) => b.length - a.length);
  return longest ?? searchWords(search)[0];
}
