import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from './ui/Notice';

/** Why a form's submission failed, when no single field is to blame. */
export function FormProblem<Typed extends FieldValues, Read>({
  control,
}: {
  control: Control<Typed, unknown, Read>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="red" message={message} /> : null;
}
