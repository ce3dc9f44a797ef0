import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AmountRow } from '@/components/finance/AmountRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/contexts/theme';

const BAR_HEIGHT = 8;
const MIN_BAR_PERCENT = 3;

export interface Bar {
  key: string;
  label: string;
  value: number;
  valueText: string;
  onPress(): void;
}

interface Props {
  title: string;
  hint: string;
  /** Replaces the chart if `bars` is empty. */
  emptyMessage: string;
  color: string;
  bars: Bar[];
}

export function BarChart({ title, hint, emptyMessage, color, bars }: Props): ReactElement {
  const { tones } = usePalette();
  const maxValue = Math.max(...bars.map(({ value }) => value)) || 1;
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  function renderBar({ key, label, value, valueText, onPress }: Bar): ReactElement {
    const percent = Math.max(MIN_BAR_PERCENT, (100 * value) / maxValue);
    return (
      <View key={key} role="listitem">
        <AmountRow label={label} value={valueText} onPress={onPress}>
          <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
            <Rect {...shape} width="100%" fill={tones.grey.tint} />
            <Rect {...shape} width={`${percent}%`} fill={color} />
          </Svg>
        </AmountRow>
      </View>
    );
  }

  return (
    <Section title={title}>
      <Card>
        {bars.length > 0 && (
          <View role="list" aria-label={title}>
            {bars.map(renderBar)}
          </View>
        )}
        <Text variant="caption" soft>
          {bars.length > 0 ? hint : emptyMessage}
        </Text>
      </Card>
    </Section>
  );
}
