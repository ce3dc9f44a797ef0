import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/palette';
import { createToneStyles, usePalette } from '@/contexts/theme';

import { Text } from './Text';

const DEFAULT_SIZE = 40;

interface Props {
  /** An icon, or a character or two in its place. */
  icon: LucideIcon | string;
  tone?: Tone;
  size?: number;
}

/** Decoration: screen readers skip it, so the text beside it must say everything. */
export function IconTile({ icon: Icon, tone = 'gold', size = DEFAULT_SIZE }: Props): ReactElement {
  const { ink } = usePalette().tones[tone];
  const toneStyles = useToneStyles();
  const sizeStyles = size === DEFAULT_SIZE ? defaultSizeStyles : getSizeStyles(size);
  return (
    <View aria-hidden style={[styles.tile, sizeStyles.tile, toneStyles[tone]]}>
      {typeof Icon === 'string' ? (
        <Text variant="label" tone={tone} allowFontScaling={false} style={sizeStyles.text}>
          {Icon}
        </Text>
      ) : (
        <Icon size={size / 2} color={ink} />
      )}
    </View>
  );
}

function getSizeStyles(size: number): { tile: ViewStyle; text: TextStyle } {
  return {
    tile: { width: size, height: size, borderRadius: size * 0.3 },
    text: { fontSize: size * 0.35, lineHeight: size * 0.5 },
  };
}

const defaultSizeStyles = StyleSheet.create(getSizeStyles(DEFAULT_SIZE));

const useToneStyles = createToneStyles(({ tint }) => ({ backgroundColor: tint }));

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
