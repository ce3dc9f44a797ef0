import * as z from 'zod';

import { unique } from './ids';
import { because } from './problems';

const LONGEST_SEARCH_TERM = 15;

/** Pasted text brings line breaks, tabs and invisible direction overrides into one-line fields. */
export function oneLine(text: string): string {
  return text
    .replace(/[\u200B\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function optionalLine(max: number): z.ZodString {
  return z
    .string()
    .overwrite(oneLine)
    .refine((text) => text.length <= max, because('textTooLong', { max }));
}

export function requiredLine(max: number): z.ZodString {
  return optionalLine(max).refine((text) => text !== '', because('textMissing'));
}

/** Lower case without accents, for sorting and matching. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** The words of a search, in the form that `searchTermsOf` stores. */
export function searchWords(text: string): string[] {
  const words = fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].slice(0, LONGEST_SEARCH_TERM).join(''));
}

/** Every beginning of every word, because Firestore can only match whole array items. */
export function searchTermsOf(...texts: string[]): string[] {
  return unique(
    searchWords(texts.join(' ')).flatMap((word) =>
      [...word].map((_, last, letters) => letters.slice(0, last + 1).join('')),
    ),
  );
}

/** Returns true if every word of `search` is in `searchTerms`, a result of `searchTermsOf`. */
export function matchesSearch({ searchTerms }: { searchTerms: string[] }, search: string): boolean {
  return searchWords(search).every((word) => searchTerms.includes(word));
}
