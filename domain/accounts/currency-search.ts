import { CURRENCIES, type Currency } from '../currencies';
import { searchWords } from '../text';

/** By code, name or country. A code typed in full comes first, or else the suggested one. */
export function findCurrencies(search: string, suggested: string): Currency[] {
  const typed = searchWords(search);
  const rank = ({ code }: Currency): number =>
    typed.includes(code.toLowerCase()) ? 0 : code === suggested ? 1 : 2;

  return CURRENCIES.filter(({ code, name, countries }) => {
    const words = searchWords([code, name, ...countries].join(' '));
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  }).sort((left, right) => rank(left) - rank(right) || (left.code < right.code ? -1 : 1));
}
