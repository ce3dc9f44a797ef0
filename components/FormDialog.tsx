import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { confirmDiscard } from '@/lib/stores/confirm';

interface Props<Typed extends FieldValues, Read> {
  title: string;
  form: UseFormReturn<Typed, unknown, Read>;
  submit: ComponentProps<typeof Button>;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a dialog, which asks for confirmation before closing while the form is dirty. */
export function FormDialog<Typed extends FieldValues, Read>({
  title,
  form: { control },
  submit,
  onClose,
  children,
}: Props<Typed, Read>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control });
  // `submit` may navigate away before it resolves.
  useLeaveGuard(isDirty && !isSubmitting);

  async function requestClose(): Promise<void> {
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={requestClose}
      actions={
        <>
          <FormProblem control={control} />
          <Button variant="outline" label={t('common.cancel')} onPress={requestClose} />
          <Button {...submit} busy={isSubmitting} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
