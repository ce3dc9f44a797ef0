import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { nameOnDisk } from '@/domain/files/file-name';
import { useFileUrl } from '@/lib/hooks/use-file-url';
import { saveCopy } from '@/lib/media/save-copy';
import type { ShownFile } from '@/lib/media/shown-file';
import { toast } from '@/lib/stores/toast';

import { FileContent } from './FileContent';
import { Spinner } from './Spinner';
import { clampZoom, MAX_ZOOM } from './viewing';

interface Props {
  files: ShownFile[];
  file: ShownFile;
  onChange(openId: string | null): void;
}

const ZOOM_STEP = 1.5;

export function ViewerScreen({ files, file, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const url = useFileUrl(file, 'full');
  const [zoom, setZoom] = useState(1);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const index = files.indexOf(file);
  const several = files.length > 1;

  function move(by: number): void {
    setZoom(1);
    setQuarterTurns(0);
    onChange(files.at((index + by) % files.length)?.id ?? null);
  }

  function save(uri: string): void {
    saveCopy(uri, nameOnDisk(file.fileName, file.mimeType), file.mimeType).catch(() =>
      toast(t('files.saveFailed'), 'red'),
    );
  }

  return (
    <Screen
      scroll={false}
      title={file.fileName}
      subtitle={
        several ? t('files.position', { number: index + 1, total: files.length }) : undefined
      }
      onBack={() => onChange(null)}
      actions={
        <IconButton
          icon={Share}
          label={t('files.save')}
          disabled={!url.data}
          onPress={() => url.data && save(url.data)}
        />
      }
      footer={
        <Row style={styles.tools}>
          {several && (
            <IconButton
              icon={ArrowLeft}
              tone="grey"
              label={t('files.previous')}
              onPress={() => move(-1)}
            />
          )}
          <Row style={styles.tools}>
            <IconButton
              icon={ZoomOut}
              label={t('files.zoomOut')}
              disabled={zoom === 1}
              onPress={() => setZoom(clampZoom(zoom / ZOOM_STEP))}
            />
            <IconButton
              icon={ZoomIn}
              label={t('files.zoomIn')}
              disabled={zoom === MAX_ZOOM}
              onPress={() => setZoom(clampZoom(zoom * ZOOM_STEP))}
            />
            <IconButton
              icon={RotateCw}
              label={t('files.rotate')}
              onPress={() => setQuarterTurns((quarterTurns + 1) % 4)}
            />
          </Row>
          {several && (
            <IconButton
              icon={ArrowRight}
              tone="grey"
              label={t('files.next')}
              onPress={() => move(1)}
            />
          )}
        </Row>
      }
    >
      {url.downloading ? (
        <Spinner />
      ) : (
        <QueryState query={url}>
          {(uri) => (
            <FileContent
              key={uri}
              file={file}
              uri={uri}
              zoom={zoom}
              onZoom={setZoom}
              quarterTurns={quarterTurns}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 1, justifyContent: 'center' },
});
