import type { Day, Instant } from '../days';
import { plainAmount } from '../money';
import type { Organization } from '../organization/organization';
import type { CsvColumn } from './csv';

export interface ExportContext {
  organization: Organization;
  /** Returns the day of `instant` in the exporting device's time zone. */
  getDay(instant: Instant): Day;
}

/** Creates a column of plain decimals, such as `1250.00`. */
export function createAmountColumn<Row>(
  header: string,
  currency: string,
  getAmountMinor: (row: Row) => number | null | undefined,
): CsvColumn<Row> {
  return {
    header,
    getValue: (row) => {
      const amountMinor = getAmountMinor(row) ?? null;
      return amountMinor === null ? null : plainAmount(amountMinor, currency);
    },
  };
}
