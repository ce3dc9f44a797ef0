import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';

import type { Action } from './Button';
import { Row } from './Row';
import { Text } from './Text';

const toneIcons: Record<Tone, LucideIcon> = {
  gold: Info,
  green: CircleCheck,
  orange: TriangleAlert,
  red: CircleAlert,
  navy: Info,
  grey: Info,
};

interface Props {
  message: string;
  /** Red is for errors, which screen readers announce at once. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export function Notice({ message, tone = 'grey', icon, action }: Props): ReactElement {
  const { ink, tint } = usePalette().tones[tone];
  const Icon = icon ?? toneIcons[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Row gap="md" style={styles.words}>
        <View aria-hidden>
          <Icon size={18} color={ink} />
        </View>
        <Text variant="caption" tone={tone} style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && (
        <TouchableRipple
          borderless
          role="button"
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    borderRadius: radius.field,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, padding: space.md },
  // Without `minWidth`, a browser does not break a long file name or URL.
  message: { flex: 1, minWidth: 0 },
  action: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
