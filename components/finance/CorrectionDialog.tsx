import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type CorrectionForm, createCorrectionFormSchema } from '@/domain/reports/finance-forms';
import { seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { today } from '@/lib/locale';
import { toast } from '@/lib/stores/toast';

import { PayoutDetailsFields } from './PayoutDetailsFields';

interface Props {
  /** The paid request at the revision that was visible when the dialog opened. */
  request: SubmittedRequest;
  onClose(): void;
}

export function CorrectionDialog({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const correctPayout = useCommand('correctPayout');
  const { payout } = request;
  const form = useCheckedForm(createCorrectionFormSchema(today()), {
    paidOn: payout?.paidOn,
    method: payout?.method,
    reference: payout?.reference,
    comment: '',
  });

  async function saveCorrection({ comment, ...details }: CorrectionForm): Promise<void> {
    await correctPayout.run({ ...seenOf(request), details, comment });
    toast(t('finance.correction.done', { reference: request.reference }));
    onClose();
  }

  return (
    <FormDialog
      title={t('finance.correction.action')}
      form={form}
      submit={{
        label: t('finance.correction.confirm'),
        onPress: () => submitForm(form, saveCorrection),
      }}
      onClose={onClose}
    >
      <Text soft>{t('finance.correction.message')}</Text>
      <FormProvider {...form}>
        <PayoutDetailsFields />
      </FormProvider>
      <TextField control={form.control} name="comment" label={t('finance.correction.comment')} />
    </FormDialog>
  );
}
