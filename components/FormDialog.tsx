import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { type Action, Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { confirmDiscard } from '@/lib/stores/confirm';

interface Props<Typed extends FieldValues, Read> {
  title: string;
  form: UseFormReturn<Typed, unknown, Read>;
  submit: Action;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a dialog, which asks before it closes on what was typed. */
export function FormDialog<Typed extends FieldValues, Read>({
  title,
  form: { control },
  submit,
  onClose,
  children,
}: Props<Typed, Read>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control });
  useLeaveGuard(isDirty);

  async function cancel(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={cancel}
      actions={
        <>
          <FormProblem control={control} />
          <Button variant="outline" label={t('common.cancel')} onPress={cancel} />
          <Button {...submit} busy={isSubmitting} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
