import * as z from 'zod';

/** Ids become parts of document paths, so they hold nothing that a path gives meaning to. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** For codes that people read aloud or retype: no 0, O, 1, I or L. */
export const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function unique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function sameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item) => right.includes(item));
}
