import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { radius, space } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Titles } from './Titles';

export interface RowContent {
  title: string;
  subtitle?: string;
  /** Shown on a tile of the given `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the tile, such as an `Avatar`. */
  leading?: ReactNode;
}

interface Props extends RowContent {
  trailing?: ReactNode;
  /** Makes the row one button, with a chevron. `trailing` must then hold no control. */
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row wrap gap="md" style={styles.content}>
        <Row style={styles.titles}>
          <Titles title={title} subtitle={subtitle} />
        </Row>
        {trailing}
      </Row>
      {onPress && <ChevronRight aria-hidden size={18} color={palette.soft} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()} style={styles.button}>
      {content}
    </TouchableRipple>
  );
}

/** The card around `ListRow`s, `CheckRow`s and `SwitchRow`s, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
  content: { flex: 1, justifyContent: 'flex-end', rowGap: space.xs },
  // A wide `trailing` wraps to its own line instead of narrowing the titles below `flexBasis`.
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  button: { borderRadius: radius.card, outlineOffset: -2 },
});
