import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFileUrl } from '@/lib/hooks/use-file-url';
import type { ShownFile } from '@/lib/media/shown-file';

export const TILE_SIZE = 100;

/** A file's kind and name, covered by its thumbnail when it has one. */
export function FileTile({ file, onPress }: { file: ShownFile; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPdf = file.mimeType === 'application/pdf';
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('files.open', { name: file.fileName })}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <>
        <IconTile icon={isPdf ? FileText : ImageIcon} tone={isPdf ? 'navy' : 'grey'} size={36} />
        <Text
          variant="caption"
          soft
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {file.fileName}
        </Text>
        {!isPdf && <Thumbnail file={file} />}
      </>
    </TouchableRipple>
  );
}

function Thumbnail({ file }: { file: ShownFile }): ReactElement | null {
  const { data: uri } = useFileUrl(file, 'thumbnail');
  const [unreadable, setUnreadable] = useState<string>();
  if (!uri || uri === unreadable) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentPosition="top"
      // The image library's disk cache would outlast a sign-out.
      cachePolicy="none"
      onError={() => setUnreadable(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  name: { maxWidth: '100%', paddingHorizontal: space.sm, textAlign: 'center' },
}));
