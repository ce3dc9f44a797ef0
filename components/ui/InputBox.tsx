import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/contexts/theme';

import { useFieldStyles } from './Field';

type InputProps = TextInputProps & { ref?: RefCallBack };

/** A sheet hands in its own input, which lifts it above the keyboard. */
export const InputKind = createContext<{ Input: ComponentType<InputProps> }>({ Input: TextInput });

interface Props extends InputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: Props): ReactElement {
  const { Input } = useContext(InputKind);
  const field = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
      {leading}
      <Input
        {...props}
        aria-invalid={invalid}
        placeholderTextColor={palette.soft}
        style={[field.value, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});
