import FileX from 'lucide-react-native/icons/file-x';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Size } from '@/domain/files/photo-size';
import type { ShownFile } from '@/lib/media/shown-file';

import { PhotoView } from './PhotoView';
import { Spinner } from './Spinner';
import type { Viewing } from './viewing';

const PdfView = lazy(() => import('./PdfView'));

interface Props extends Viewing {
  file: ShownFile;
  uri: string;
}

export function FileContent({ file, ...shown }: Props): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>();
  const [failed, setFailed] = useState(false);
  const FileView = file.mimeType === 'application/pdf' ? PdfView : PhotoView;

  const awaitsConversion = file.mimeType === 'image/heic';
  const failure = (
    <EmptyState
      icon={FileX}
      tone="grey"
      title={t('files.cannotShow.title')}
      message={t(`files.cannotShow.${awaitsConversion ? 'local' : 'stored'}`)}
    />
  );
  if (failed) return failure;

  return (
    <View
      testID="file-frame"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      <ErrorBoundary fallback={failure}>
        <Suspense fallback={<Spinner />}>
          {frame && (
            <FileView
              {...shown}
              name={file.fileName}
              frame={frame}
              onFail={() => setFailed(true)}
            />
          )}
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}
