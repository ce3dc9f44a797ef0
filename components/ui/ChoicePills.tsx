import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { Text } from './Text';
import { Toggle } from './Toggle';

/** How much of the pills before the chosen one stays in view. */
const LEAD_IN = 120;

export interface Option<T extends string = string> {
  value: T;
  label: string;
}

interface Props<T extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function ChoicePills<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const chosenStart = starts[value] ?? 0;

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, chosenStart - LEAD_IN) });
  }, [chosenStart]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Toggle
            key={option.value}
            role="radio"
            checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [option.value]: layout.x }))
            }
            style={[styles.pill, chosen && styles.chosen]}
          >
            <Text variant="label" style={chosen && styles.chosenLabel}>
              {option.label}
            </Text>
          </Toggle>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  // Runs under the padding of the screen or card, so that pills scroll to its very edge.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  // The vertical padding keeps the focus ring inside the scroll view's clipping area.
  pills: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  pill: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.text, backgroundColor: palette.text },
  chosenLabel: { color: palette.card },
}));
