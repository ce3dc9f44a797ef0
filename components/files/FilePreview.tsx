import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFileUrl } from '@/lib/hooks/use-file-url';
import type { ShownFile } from '@/lib/media/shown-file';

import { FileContent } from './FileContent';
import { FileViewer } from './FileViewer';
import { Spinner } from './Spinner';

/** Shows one of `files` at reading size, for a `Screen`'s `aside`. Null if `files` is empty. */
export function FilePreview({ files }: { files: ShownFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [previewId, setPreviewId] = useState<string>();
  const [viewerId, setViewerId] = useState<string | null>(null);
  const file = files.find(({ id }) => id === previewId) ?? files[0];
  if (!file) return null;

  const index = files.indexOf(file);
  const hasMultipleFiles = files.length > 1;

  function showAdjacentFile(offset: -1 | 1): void {
    setPreviewId(files.at((index + offset) % files.length)?.id);
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.toolbar}>
        <Text variant="caption" soft numberOfLines={1} style={styles.caption}>
          {hasMultipleFiles
            ? t('files.position', { number: index + 1, total: files.length })
            : file.fileName}
        </Text>
        {hasMultipleFiles && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('files.previous')}
              onPress={() => showAdjacentFile(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('files.next')}
              onPress={() => showAdjacentFile(1)}
            />
          </>
        )}
        <IconButton
          icon={Maximize}
          label={t('common.fullScreen')}
          onPress={() => setViewerId(file.id)}
        />
      </Row>
      <View style={styles.content}>
        <PreviewContent key={file.id} file={file} />
      </View>
      <FileViewer files={files} openId={viewerId} onChange={setViewerId} />
    </Card>
  );
}

function PreviewContent({ file }: { file: ShownFile }): ReactElement {
  const url = useFileUrl(file, 'full');
  const [zoom, setZoom] = useState(1);
  if (url.downloading) return <Spinner />;
  return (
    <QueryState query={url}>
      {(uri) => (
        <FileContent
          key={uri}
          file={file}
          uri={uri}
          zoom={zoom}
          onZoom={setZoom}
          quarterTurns={0}
        />
      )}
    </QueryState>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  toolbar: { padding: space.xs, borderBottomWidth: 1, borderColor: palette.hairline },
  caption: { flex: 1, marginLeft: space.md },
  content: { flex: 1 },
}));
