import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { typeScale } from '@/constants/type';
import { usePalette } from '@/contexts/theme';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { ink, tint } = usePalette().tones[tone];
  // The wrapper reads as plain text, and lets presses through to the card beneath.
  return (
    <View accessible style={styles.wrapper}>
      <Chip
        compact
        accessibilityRole="text"
        style={[styles.chip, { backgroundColor: tint }]}
        textStyle={[styles.label, { color: ink }]}
      >
        {label}
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexDirection: 'row', maxWidth: '100%', pointerEvents: 'none' },
  chip: { flexShrink: 1, borderRadius: radius.pill },
  label: { ...typeScale.label, fontSize: 12, marginVertical: 3, marginLeft: 10, marginRight: 10 },
});
