import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/contexts/theme';

const SIZE = 112;
const THICKNESS = 14;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - THICKNESS / 2, strokeWidth: THICKNESS };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const GAP = 2;
const SHORTEST_ARC = 2;

interface Slice {
  key: string;
  count: number;
  color: string;
}

/** A picture of figures that are also given in text. `children` sit in its middle. */
export function Donut({
  slices,
  children,
}: {
  slices: Slice[];
  children: ReactNode;
}): ReactElement {
  const { tones } = usePalette();
  const arcs = arcsOf(slices.filter(({ count }) => count > 0));
  return (
    <View accessible style={styles.donut}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE} fill="none">
          {arcs.length === 0 && <Circle {...RING} stroke={tones.grey.tint} />}
          {arcs.map(({ key, color, start, length }) => (
            <Circle
              {...RING}
              key={key}
              stroke={color}
              strokeDasharray={[length, CIRCUMFERENCE - length]}
              strokeDashoffset={CIRCUMFERENCE - start}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** Every slice keeps a visible arc, however small its share. */
function arcsOf(slices: Slice[]): (Slice & { start: number; length: number })[] {
  const total = slices.reduce((sum, { count }) => sum + count, 0);
  const gap = slices.length > 1 ? GAP : 0;
  const spare = CIRCUMFERENCE - slices.length * (gap + SHORTEST_ARC);
  let next = gap / 2;
  return slices.map((slice) => {
    const arc = { ...slice, start: next, length: SHORTEST_ARC + (spare * slice.count) / total };
    next += arc.length + gap;
    return arc;
  });
}

const styles = StyleSheet.create({
  donut: { flexGrow: 1, width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
