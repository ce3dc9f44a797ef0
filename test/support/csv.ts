import { parse } from 'papaparse';

export type CsvRow = Record<string, string>;

/** Returns one object per row, keyed by the header row. */
export function parseCsv(text: string): CsvRow[] {
  return parse<CsvRow>(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** Sums a column of two-decimal amounts, in minor units. */
export function sumColumnMinor(rows: CsvRow[], header: string): number {
  return rows.reduce((sum, row) => sum + Number(row[header]!.replace('.', '')), 0);
}
