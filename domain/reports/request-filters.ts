import * as z from 'zod';

import { daySchema } from '../days';
import { idSchema } from '../ids';
import { REQUEST_TYPES, SUBMITTED_STATUSES } from '../requests/request';
import { optionalLine, searchWords } from '../text';

const MAX_SEARCH_LENGTH = 200;

const optionalIdSchema = idSchema.optional().catch(undefined);
// Firestore throws on a timestamp outside the years 1 to 9999, which a date input can produce.
const optionalDaySchema = daySchema.regex(/^[12]/).optional().catch(undefined);

const requestFiltersSchema = z.object({
  status: z.enum(SUBMITTED_STATUSES).optional().catch(undefined),
  type: z.enum(REQUEST_TYPES).optional().catch(undefined),
  category: optionalIdSchema,
  submitterId: optionalIdSchema,
  /** A member of `currentApproverIds`. */
  approverId: optionalIdSchema,
  /** Inclusive bounds on the day of submission, in the device's time zone. */
  from: optionalDaySchema,
  to: optionalDaySchema,
});
export type RequestFilters = z.infer<typeof requestFiltersSchema>;
export type FilterName = keyof RequestFilters;

const FILTER_NAMES = requestFiltersSchema.keyof().options;

/** Has every key, so that merging it into route params removes all filters. */
export const NO_FILTERS: RequestFilters = Object.fromEntries(
  FILTER_NAMES.map((name) => [name, undefined]),
);

/** If `search` contains a word, `filters` are ignored. */
export const requestCriteriaSchema = z.strictObject({
  filters: requestFiltersSchema,
  search: optionalLine(MAX_SEARCH_LENGTH),
});
export type RequestCriteria = z.infer<typeof requestCriteriaSchema>;

/** Drops empty and invalid values from `params`, and swaps `from` and `to` if they are reversed. */
export function parseRequestFilters(params: object): RequestFilters {
  const filters = requestFiltersSchema.parse(params);
  const { from, to } = filters;
  return from && to && from > to ? { ...filters, from: to, to: from } : filters;
}

export function listActiveFilters(filters: RequestFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => filters[name] !== undefined);
}

/** Returns the longest word of `search`, because a Firestore query can match only one. */
export function getSearchKeyword(search: string): string | undefined {
  return searchWords(search).sort((left, right) => right.length - left.length)[0];
}
