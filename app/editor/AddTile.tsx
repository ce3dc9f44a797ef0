import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TILE_SIZE } from '@/components/files/FileTile';
import { Text } from '@/components/ui/Text';
import { useActionMenu } from '@/components/ui/use-action-menu';
import { radius, space } from '@/constants/layout';
import { themedStyles, usePalette } from '@/contexts/theme';
import { type Source, SOURCES } from '@/lib/drafts/pick-files';

const SOURCE_ICONS = { camera: Camera, library: Images, file: FileText };

interface Props {
  label: string;
  /** If true, the tile fills the row and lists the accepted file types. */
  isFullWidth: boolean;
  busy: boolean;
  onChoose(source: Source): void;
}

/** Opens the menu of file sources. */
export function AddTile({ label, isFullWidth, busy, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const showMenu = useActionMenu();
  const { ink } = palette.tones.gold;

  function showSourceSheet(): void {
    showMenu(
      SOURCES.map((source) => ({
        label: t(`editor.files.${source}`),
        icon: SOURCE_ICONS[source],
        onPress: () => onChoose(source),
      })),
    );
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={busy}
      disabled={busy}
      onPress={showSourceSheet}
      style={[styles.tile, isFullWidth && styles.fullWidth]}
    >
      <>
        {busy ? (
          <ActivityIndicator aria-hidden size={24} color={ink} />
        ) : (
          <Camera aria-hidden size={24} color={ink} />
        )}
        <Text variant={isFullWidth ? 'strong' : 'label'} tone="gold" style={styles.text}>
          {label}
        </Text>
        {isFullWidth && (
          <Text variant="caption" soft style={styles.text}>
            {t('editor.files.kinds')}
          </Text>
        )}
      </>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  fullWidth: { width: '100%' },
  text: { textAlign: 'center' },
}));
