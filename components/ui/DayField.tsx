import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DayPicker } from './DayPicker';
import { Field, type FieldProps } from './Field';
import { useField } from './use-field';

/** The first and last day on offer, as `YYYY-MM-DD`. */
export interface DayRange {
  min?: string;
  max?: string;
}

/** Holds a day as `YYYY-MM-DD`, or '' while there is none. */
export function DayField<Values extends FieldValues, Output>({
  min,
  max,
  ...props
}: FieldProps<Values, Output> & DayRange): ReactElement {
  const { frame, input } = useField(props);
  return (
    <Field {...frame}>
      <DayPicker {...input} min={min} max={max} />
    </Field>
  );
}
