import * as z from 'zod';

/** A calendar day as `YYYY-MM-DD`. It is the same day in every time zone, and sorts as text. */
export type Day = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** Milliseconds since 1970. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const daySchema = z.iso.date();

/** Minutes east of UTC, as far as the world's time zones reach. */
export const utcOffsetSchema = z
  .int()
  .min(-12 * 60)
  .max(14 * 60);

export function dayAt(instant: Instant, utcOffsetMinutes: number): Day {
  return new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return dayAt(Date.parse(day) + days * DAY_MS, 0);
}

/** Returns the first instant after `day` in the time zone `utcOffsetMinutes`. */
export function getEndOfDay(day: Day, utcOffsetMinutes: number): Instant {
  return Date.parse(day) + DAY_MS - utcOffsetMinutes * MINUTE_MS;
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

/** Reads a date field, which is empty or half-filled until a day is chosen. */
export function dayOrNull(text: string): Day | null {
  return daySchema.safeParse(text).data ?? null;
}

export function formatDay(day: Day, locale: string): string {
  return new Date(day).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
}
