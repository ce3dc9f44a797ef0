import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';

import { Text } from './Text';

interface Props {
  /** An icon, or a character or two in its place. */
  icon: LucideIcon | string;
  tone?: Tone;
  size?: number;
}

/** Decoration: screen readers skip it, so the text beside it must say everything. */
export function IconTile({ icon: Icon, tone = 'gold', size = 40 }: Props): ReactElement {
  const { ink, tint } = usePalette().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {typeof Icon === 'string' ? (
        <Text
          variant="label"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {Icon}
        </Text>
      ) : (
        <Icon size={size / 2} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
