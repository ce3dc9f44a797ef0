import type { ReactElement, ReactNode } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { hapticTap } from '@/lib/haptics';

interface Props extends Pick<ViewProps, 'style' | 'onLayout'> {
  role: 'checkbox' | 'radio';
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** The pressable part of a checkbox or a radio button. */
export function Toggle({ checked, onPress, ...props }: Props): ReactElement {
  function press(): void {
    hapticTap();
    onPress();
  }

  // react-native-web presses only buttons with the space bar.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <TouchableRipple
      {...props}
      {...(Platform.OS === 'web' && { onKeyDown })}
      borderless
      aria-checked={checked}
      onPress={press}
    />
  );
}
