import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { FileTile, TILE_SIZE } from '@/components/files/FileTile';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles, usePalette } from '@/contexts/theme';
import { isRefused } from '@/lib/drafts/sync-files';
import type { ListedFile } from '@/lib/drafts/use-draft-files';
import { useDrafts } from '@/lib/stores/drafts';

interface Props {
  file: ListedFile;
  onOpen(): void;
  onRemove(): void;
  onRetry(): void;
}

export function ReceiptTile({ file, onOpen, onRemove, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.tile}>
      <FileTile file={file} onPress={onOpen} />
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('editor.files.remove', { name: file.fileName })}
        onPress={() => onRemove()}
        style={styles.remove}
      >
        <View style={styles.badge}>
          <X aria-hidden size={14} strokeWidth={3} color={palette.card} />
        </View>
      </TouchableRipple>
      <UploadState file={file} onRetry={onRetry} />
    </View>
  );
}

function UploadState({ file, onRetry }: Pick<Props, 'file' | 'onRetry'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useDrafts(({ uploads }) => uploads[file.id]);
  const name = file.fileName;
  if (file.place === 'server') return null;

  if (!upload) {
    return (
      <Text variant="caption" soft style={styles.state}>
        {t(`editor.files.${file.place}`)}
      </Text>
    );
  }
  if ('progress' in upload) {
    return <ProgressBar label={t('editor.files.uploading', { name })} progress={upload.progress} />;
  }
  if (isRefused(upload)) {
    return (
      <Text variant="caption" tone="red" style={styles.state}>
        {t('editor.files.refused')}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      icon={RotateCw}
      label={t('editor.files.retry')}
      accessibilityLabel={t('editor.files.retryNamed', { name })}
      onPress={onRetry}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { width: TILE_SIZE, gap: space.xs },
  remove: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: {
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
  state: { textAlign: 'center' },
}));
