import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { Text } from './Text';
import { Toggle } from './Toggle';

/** The width, in points, that stays visible before the selected pill. */
const SCROLL_MARGIN = 120;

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
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<T, number>());

  useEffect(() => scrollToOffset(scrollRef.current, offsetsRef.current.get(value)), [value]);

  function recordOffset(option: Option<T>, offset: number): void {
    offsetsRef.current.set(option.value, offset);
    if (option.value === value) scrollToOffset(scrollRef.current, offset);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Toggle
            key={option.value}
            role="radio"
            checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => recordOffset(option, nativeEvent.layout.x)}
            style={[styles.pill, isSelected && styles.selected]}
          >
            <Text variant="label" style={isSelected && styles.selectedLabel}>
              {option.label}
            </Text>
          </Toggle>
        );
      })}
    </ScrollView>
  );
}

function scrollToOffset(scrollView: ScrollView | null, offset: number | undefined): void {
  if (offset !== undefined) scrollView?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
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
  selected: { borderColor: palette.text, backgroundColor: palette.text },
  selectedLabel: { color: palette.card },
}));
