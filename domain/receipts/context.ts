import type { Day } from '../days';

/** Defaults that resolve what a receipt leaves ambiguous. */
export interface ReadingContext {
  /** The organization's ISO 4217 code. */
  currency: string;
  locale: string;
  today: Day;
}
