import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { useCommand } from '../api/commands';
import { errorText } from '../i18n/problem-text';
import { today } from '../locale';
import { useOrganization } from '../stores/session';
import { toast } from '../stores/toast';
import { buildCsv, type BuildOptions, type CsvSource } from './build-csv';
import { saveCsv } from './save-csv';

export interface CsvExport {
  /** Reports its progress and its result in toasts. */
  exportCsv(source: CsvSource): void;
  isExporting: boolean;
}

export function useCsvExport(): CsvExport {
  const { run: fetchPage } = useCommand('exportCsvPage');
  const { currency } = useOrganization();
  const { mutate, isPending } = useMutation({
    mutationFn: (source: CsvSource) => runExport(source, { currency, fetchPage }),
    onError: (error) => toast(errorText(error), 'red'),
  });
  return { exportCsv: mutate, isExporting: isPending };
}

async function runExport(source: CsvSource, options: BuildOptions): Promise<void> {
  toast(t('finance.exports.started'), 'navy');
  const { text, rowCount } = await buildCsv(source, {
    ...options,
    onProgress: (count) => toast(t('finance.exports.progress', { count }), 'navy'),
  });
  if (rowCount === 0) {
    toast(t('finance.exports.empty'), 'grey');
    return;
  }
  await saveCsv(getFileName(source), text);
  toast(t('finance.exports.done', { count: rowCount }));
}

function getFileName(source: CsvSource): string {
  if (!('period' in source)) return `${source.kind}-${today()}.csv`;
  const { from, to } = source.period;
  return from === to ? `${source.kind}-${from}.csv` : `${source.kind}-${from}-to-${to}.csv`;
}
