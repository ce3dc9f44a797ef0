import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { nameOnDisk } from '@/domain/files/file-name';
import { useFileUrl } from '@/lib/hooks/use-file-url';
import { saveCopy } from '@/lib/media/save-copy';
import type { ShownFile } from '@/lib/media/shown-file';
import { toast } from '@/lib/stores/toast';

export function SaveButton({ file }: { file: ShownFile }): ReactElement {
  const { t } = useTranslation();
  const { data: uri } = useFileUrl(file, 'full');

  function saveFile(): void {
    if (!uri) return;
    saveCopy(uri, nameOnDisk(file.fileName, file.mimeType), file.mimeType).catch(() =>
      toast(t('files.saveFailed'), 'red'),
    );
  }

  return <IconButton icon={Share} label={t('files.save')} disabled={!uri} onPress={saveFile} />;
}
