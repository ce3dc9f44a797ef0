import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormDialog } from '@/components/FormDialog';
import { MemberField } from '@/components/MemberField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { because } from '@/domain/problems';
import { commentSchema } from '@/domain/requests/commands';
import { isEligible, seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { currentStage } from '@/domain/requests/stages';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { toast } from '@/lib/stores/toast';

const formSchema = z.object({
  approverId: z.string().refine((id) => id !== '', because('approverIneligible')),
  comment: commentSchema,
});

interface Props {
  /** The revision that was on screen when the dialog opened. */
  request: SubmittedRequest;
  onClose(): void;
}

export function ReassignDialog({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const command = useCommand('reassignRequest');
  const form = useCheckedForm(formSchema, { approverId: '', comment: '' });
  const { control } = form;

  async function reassignRequest(values: z.infer<typeof formSchema>): Promise<void> {
    await command.run({ ...seenOf(request), ...values });
    toast(t('requests.reassign.done', { reference: request.reference }));
    onClose();
  }

  return (
    <FormDialog
      title={t('requests.reassign.title')}
      form={form}
      submit={{
        label: t('requests.reassign.action'),
        onPress: () => submitForm(form, reassignRequest),
      }}
      onClose={onClose}
    >
      <Text soft>{t('requests.reassign.message', { stageName: currentStage(request).name })}</Text>
      <MemberField
        control={control}
        name="approverId"
        label={t('requests.reassign.approver')}
        // Choosing one of several current approvers is a valid change.
        exceptIds={request.currentApproverIds.length === 1 ? request.currentApproverIds : []}
        isOffered={(member) => isEligible(member, request)}
      />
      <TextField control={control} name="comment" label={t('requests.reassign.reason')} multiline />
    </FormDialog>
  );
}
