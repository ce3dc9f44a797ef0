import { unparse } from 'papaparse';

export interface CsvColumn<Row> {
  header: string;
  /** Null and undefined become an empty cell. */
  getValue(row: Row): string | number | null | undefined;
}

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

/** Matches a cell that a spreadsheet would evaluate. A negative decimal is data, not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*[=+\-@＝＋－＠]/;

/** LibreOffice splits on these as well as on commas, unless the cell is quoted. */
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function formatLine(cells: unknown[]): string {
  const text = unparse([cells], {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value: unknown) => OTHER_DELIMITER_PATTERN.test(String(value)),
  });
  return text + LINE_ENDING;
}

/** Returns the start of a CSV file. Append any number of `formatCsvRow` results to it. */
export function formatCsvHeader<Row>(columns: CsvColumn<Row>[]): string {
  return BYTE_ORDER_MARK + formatLine(columns.map((column) => column.header));
}

export function formatCsvRow<Row>(columns: CsvColumn<Row>[], row: Row): string {
  return formatLine(columns.map((column) => column.getValue(row)));
}
