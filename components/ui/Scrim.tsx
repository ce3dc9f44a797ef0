import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/theme';

import { FadeIn } from './FadeIn';

/** Dims what lies behind a dialog or sheet. Not a `Pressable`, which would take the focus. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  const { scrim } = usePalette();
  return (
    <FadeIn style={StyleSheet.absoluteFill}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onPress()}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
    </FadeIn>
  );
}
