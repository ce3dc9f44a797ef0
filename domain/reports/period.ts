import * as z from 'zod';

import { addDays, type Day, type Month } from '../days';

export const MAX_PERIOD_MONTHS = 12;
const DEFAULT_PERIOD_MONTHS = 6;

/** A range of whole months. Both ends are inclusive. */
export interface Period {
  from: Month;
  to: Month;
}

const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, { abort: true });

export const periodSchema = z
  .object({ from: monthSchema, to: monthSchema })
  .refine(({ from, to }) => from <= to && to < addMonths(from, MAX_PERIOD_MONTHS));

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(getFirstDay(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function getFirstDay(month: Month): Day {
  return `${month}-01`;
}

export function getLastDay(month: Month): Day {
  return addDays(getFirstDay(addMonths(month, 1)), -1);
}

export function createPeriod(lastMonth: Month, monthCount: number): Period {
  return { from: addMonths(lastMonth, 1 - monthCount), to: lastMonth };
}

export function listMonths({ from, to }: Period): Month[] {
  const months: Month[] = [];
  for (let month = from; month <= to; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Returns the default period unless `params` spans 1 to `MAX_PERIOD_MONTHS` months. */
export function parsePeriod(params: unknown, currentMonth: Month): Period {
  return periodSchema.safeParse(params).data ?? createPeriod(currentMonth, DEFAULT_PERIOD_MONTHS);
}

export function isInPeriod(month: Month, { from, to }: Period): boolean {
  return from <= month && month <= to;
}
