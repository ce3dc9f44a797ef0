import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { problemOf } from '@/domain/problems';

import { problemsIn, problemText } from '../i18n/problem-text';

/** A form checked by one of the domain's schemas, whose problems appear in words at their fields. */
export function useCheckedForm<Typed extends FieldValues, Read>(
  schema: z.ZodType<Read, Typed>,
  defaultValues: DefaultValues<Typed>,
): UseFormReturn<Typed, unknown, Read> {
  return useForm<Typed, unknown, Read>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: (issue) => problemText(problemOf(issue)) }),
  });
}

/**
 * Checks the form, then runs `action`. What the server refuses appears at its field too, or else
 * in the form's `FormProblem`.
 */
export function submitForm<Typed extends FieldValues, Read>(
  form: UseFormReturn<Typed, unknown, Read>,
  action: (values: Read) => Promise<unknown>,
): Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch (error) {
      for (const problem of problemsIn(error)) {
        const { field = '' } = problem;
        const place = field in form.getValues() ? (field as FieldPath<Typed>) : 'root';
        form.setError(place, { type: problem.reason, message: problemText(problem) });
      }
    }
  })();
}
