import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/files/photo-size';

import { turned } from './viewing';

interface Props {
  /** The proportions of the content before it is turned. */
  shape: Size;
  quarterTurns: number;
  children: ReactNode;
}

/** Fills its parent's width with rotated content, and takes the height that this needs. */
export function Turned({ shape, quarterTurns, children }: Props): ReactElement {
  const outer = turned(shape, quarterTurns);
  return (
    <View style={[styles.outer, { aspectRatio: outer.width / outer.height }]}>
      <View
        style={{
          position: 'absolute',
          width: `${(100 * shape.width) / outer.width}%`,
          height: `${(100 * shape.height) / outer.height}%`,
          transform: [{ rotate: `${quarterTurns * 90}deg` }],
        }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outer: { width: '100%', alignItems: 'center', justifyContent: 'center' },
});
