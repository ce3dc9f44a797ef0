import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, tone = 'gold', style }: Props): ReactElement {
  const { tones } = usePalette();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tones.grey.tint }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
