import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { StyleProp, TextInputProps, TextStyle } from 'react-native';

import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';
import { useField } from './use-field';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<TextInputProps, 'style' | 'value' | 'onChangeText' | 'onBlur'> {
  inputStyle?: StyleProp<TextStyle>;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  inputStyle,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const { frame, input, attach } = useField({ control, name, label, hint, style });
  return (
    <Field {...frame}>
      <InputBox
        // The default blurs first, which closes and reopens the keyboard between two fields.
        submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
        {...props}
        ref={attach}
        aria-label={label}
        aria-describedby={input.noteId}
        accessibilityHint={frame.error ?? hint}
        invalid={input.invalid}
        value={input.value}
        onChangeText={input.onChange}
        onBlur={input.onBlur}
        style={inputStyle}
      />
    </Field>
  );
}
