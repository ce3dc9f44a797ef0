import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from './ui/Button';

/** A button that is busy for as long as its form is being submitted. */
export function SubmitButton<Typed extends FieldValues, Read>({
  control,
  ...button
}: ComponentProps<typeof Button> & { control: Control<Typed, unknown, Read> }): ReactElement {
  return <Button {...button} busy={useFormState({ control }).isSubmitting} />;
}
