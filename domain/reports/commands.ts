import * as z from 'zod';

import { idSchema } from '../ids';
import { periodSchema } from './period';
import { requestCriteriaSchema } from './request-filters';

const instantSchema = z.int().min(0).max(Date.parse('9999-01-01'));

const exportSourceSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('requests'), criteria: requestCriteriaSchema }),
  z.strictObject({ kind: z.enum(['payouts', 'returns']), period: periodSchema.strict() }),
  // `endsAt` is exclusive. The device computes both, because only it knows its daylight saving rules.
  z.strictObject({ kind: z.literal('log-events'), startsAt: instantSchema, endsAt: instantSchema }),
]);
export type ExportSource = z.infer<typeof exportSourceSchema>;

/** Identifies the last document of a page. `eventId` is set only for `log-events`. */
const exportCursorSchema = z.strictObject({ requestId: idSchema, eventId: idSchema.nullable() });
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export const reportCommands = {
  exportCsvPage: z.strictObject({
    source: exportSourceSchema,
    cursor: exportCursorSchema.nullable(),
  }),
};
export type ExportPageInput = z.infer<typeof reportCommands.exportCsvPage>;

export interface CsvPage {
  header: string;
  /** One CSV record each, including its line ending. */
  lines: string[];
  /** Null on the last page. */
  nextCursor: ExportCursor | null;
}

export interface ReportResults {
  exportCsvPage: CsvPage;
}
