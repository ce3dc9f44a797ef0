import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles, usePalette } from '@/contexts/theme';

interface Props {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress(): void;
}

export function FilterChip({
  icon: Icon,
  label,
  accessibilityLabel = label,
  isActive = false,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = isActive ? palette.tones.gold.ink : palette.text;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isActive && styles.active]}
    >
      <>
        <Text variant="label" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
        <Icon aria-hidden size={16} color={color} />
      </>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  active: { borderColor: palette.accent, backgroundColor: palette.tones.gold.tint },
  label: { flexShrink: 1 },
}));
