import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { listChangedFields, type RequestForm } from '@/domain/requests/draft';
import type { RequestFields } from '@/domain/requests/fields';
import { editDraft, latestOf, type Start } from '@/lib/drafts/edits';
import { useCheckedForm } from '@/lib/hooks/use-checked-form';

export type DraftForm = UseFormReturn<RequestForm, unknown, RequestFields>;
export type DraftSchema = z.ZodType<RequestFields, RequestForm>;

/**
 * A form that mirrors a draft. Each keystroke is saved to it, and whatever else changes it (a new
 * file, another tab, another device) shows in the form.
 */
export function useDraftForm(start: Start, schema: DraftSchema): DraftForm {
  const form = useCheckedForm(schema, start.form);

  const saveField = useEffectEvent((values: RequestForm, name?: string) => {
    const field = listChangedFields(values, latestOf(start).form).find(
      (changed) => changed === name,
    );
    if (field) void editDraft(start, { [field]: values[field] });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => saveField(values, name),
      }),
    [form],
  );

  useEffect(() => {
    const saved = latestOf(start).form;
    for (const field of listChangedFields(form.getValues(), saved)) {
      form.setValue(field, saved[field], { shouldValidate: form.getFieldState(field).invalid });
    }
  }, [form, start]);

  return form;
}
