import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { CsvSource } from '@/lib/exports/build-csv';
import { useCsvExport } from '@/lib/exports/use-csv-export';

export const ExportIcon = Platform.OS === 'web' ? Download : Share;

export function ExportButton({
  label,
  source,
}: {
  label: string;
  source: CsvSource;
}): ReactElement {
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <Button
      variant="outline"
      icon={ExportIcon}
      label={label}
      busy={isExporting}
      onPress={() => exportCsv(source)}
    />
  );
}

export function ExportIconButton({ source }: { source: CsvSource }): ReactElement {
  const { t } = useTranslation();
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <IconButton
      icon={ExportIcon}
      tone="grey"
      label={t('finance.exports.action')}
      disabled={isExporting}
      onPress={() => exportCsv(source)}
    />
  );
}
