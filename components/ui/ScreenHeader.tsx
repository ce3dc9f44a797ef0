import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/type';
import { themedStyles } from '@/contexts/theme';

import { ContentColumnContext } from './content-column';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** A tile before the title, on screens with no way back. */
  icon?: LucideIcon;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  icon,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const contentColumn = useContext(ContentColumnContext);
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap="md" style={[contentColumn, styles.content]}>
        {onBack && (
          <IconButton icon={ChevronLeft} tone="grey" label={t('common.back')} onPress={onBack} />
        )}
        {icon && <IconTile icon={icon} />}
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              soft
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions && <Row gap="xs">{actions}</Row>}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { borderBottomWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  content: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
  titles: { flex: 1 },
}));
