import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';

import type { Action } from './Button';

interface Props extends Action {
  icon: LucideIcon;
  /** Sets the icon on a tinted tile. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, tone, disabled }: Props): ReactElement {
  const palette = usePalette();
  const { ink, tint } = tone ? palette.tones[tone] : { ink: palette.text, tint: undefined };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: tint }, disabled && styles.disabled]}
    >
      <Icon aria-hidden size={20} color={ink} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  disabled: { opacity: 0.3 },
});
