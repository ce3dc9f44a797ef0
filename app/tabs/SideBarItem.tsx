import type { ReactElement } from 'react';
import { Badge, TouchableRipple } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { CONTROL_HEIGHT, radius, space } from '@/constants/layout';
import { themedStyles, usePalette } from '@/contexts/theme';

import type { TabItem } from './use-tab-items';

interface Props {
  item: TabItem;
  compact: boolean;
  active: boolean;
  onPress(): void;
}

export function SideBarItem({ item, compact, active, onPress }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { icon: Icon, label, badge, accessibilityLabel } = item;
  const color = active ? palette.tones.gold.ink : palette.soft;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={() => onPress()}
      style={[styles.item, compact ? styles.compact : styles.expanded, active && styles.active]}
    >
      <>
        <Icon aria-hidden size={22} color={color} strokeWidth={active ? 2.4 : 1.8} />
        <Text variant="strong" style={[compact ? styles.compactLabel : styles.label, { color }]}>
          {label}
        </Text>
        {badge !== undefined && (
          <Badge style={[styles.badge, compact && styles.compactBadge]}>{badge}</Badge>
        )}
      </>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  item: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    borderRadius: radius.button,
    outlineOffset: -2,
  },
  expanded: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  compact: { gap: space.xs, paddingVertical: space.md },
  active: { backgroundColor: palette.tones.gold.tint },
  label: { flex: 1 },
  compactLabel: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  badge: {
    alignSelf: 'center',
    fontSize: 12,
    fontWeight: '700',
    color: palette.onAccent,
    backgroundColor: palette.accent,
  },
  compactBadge: { position: 'absolute', top: space.xs, left: '55%' },
}));
