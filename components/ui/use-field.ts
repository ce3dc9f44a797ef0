import { useId } from 'react';
import { useController, type FieldValues, type RefCallBack } from 'react-hook-form';

import type { ControlProps, FieldProps, FrameProps } from './Field';

interface BoundField {
  frame: FrameProps;
  input: ControlProps;
  /** Lets the form move the focus to its first error. */
  attach: RefCallBack;
}

/** Binds a text value of a form, as props for a `Field` and for the control inside it. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
}: FieldProps<Values, Output>): BoundField {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: attach } = field;
  const noteId = useId();
  return {
    frame: { label, hint, style, noteId, error: fieldState.error?.message },
    input: { label, value: value ?? '', onChange, onBlur, noteId, invalid: fieldState.invalid },
    attach,
  };
}
