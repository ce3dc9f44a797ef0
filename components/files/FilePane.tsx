import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import type { ShownFile } from '@/lib/media/shown-file';

import { FileViewer } from './FileViewer';
import { SaveButton } from './SaveButton';
import { useViewer } from './use-viewer';
import { ViewerBody } from './ViewerBody';
import { ViewerToolbar } from './ViewerToolbar';

/** The inline viewer for wide screens. It fills its parent, or renders nothing without `files`. */
export function FilePane({ files }: { files: ShownFile[] }): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string>();
  const file = files.find(({ id }) => id === selectedId) ?? files[0];
  return file ? <SelectedFilePane files={files} file={file} onSelect={setSelectedId} /> : null;
}

interface Props {
  files: ShownFile[];
  file: ShownFile;
  onSelect(fileId: string): void;
}

function SelectedFilePane({ files, file, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useViewer(files, file, onSelect);
  const [fullScreenId, setFullScreenId] = useState<string | null>(null);
  return (
    <View style={styles.pane}>
      <View style={styles.bar}>
        <View style={styles.title}>
          <Text numberOfLines={1}>{file.fileName}</Text>
          {viewer.positionLabel !== undefined && (
            <Text variant="caption" soft>
              {viewer.positionLabel}
            </Text>
          )}
        </View>
        <SaveButton file={file} />
        <IconButton
          icon={Maximize}
          label={t('files.fullScreen')}
          onPress={() => setFullScreenId(file.id)}
        />
      </View>
      <View style={styles.body}>
        <ViewerBody file={file} viewer={viewer} />
      </View>
      <View style={styles.bar}>
        <ViewerToolbar viewer={viewer} />
      </View>
      <FileViewer files={files} openId={fullScreenId} onChange={setFullScreenId} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1, paddingHorizontal: space.sm },
  body: { flex: 1, backgroundColor: palette.page },
}));
