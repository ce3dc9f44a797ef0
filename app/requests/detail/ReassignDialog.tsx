import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormDialog } from '@/components/FormDialog';
import { MemberPicker } from '@/components/MemberPicker';
import { Field } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useField } from '@/components/ui/use-field';
import { because } from '@/domain/problems';
import { commentSchema } from '@/domain/requests/commands';
import { isEligible, seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { currentStage } from '@/domain/requests/stages';
import { useCommand } from '@/lib/api/commands';
import { useMemberById } from '@/lib/api/members';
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
  const { frame, input } = useField({
    control,
    name: 'approverId',
    label: t('requests.reassign.approver'),
  });
  const approverName = useMemberById(input.value).data?.displayName;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectApprover(memberId: string): void {
    input.onChange(memberId);
    setIsPickerOpen(false);
  }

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
      <Field {...frame}>
        <PickerButton
          label={input.label}
          text={approverName}
          icon={ChevronDown}
          invalid={input.invalid}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      <TextField control={control} name="comment" label={t('requests.reassign.reason')} multiline />
      {isPickerOpen && (
        <MemberPicker
          title={input.label}
          // Choosing one of several current approvers is a valid change.
          exceptIds={request.currentApproverIds.length === 1 ? request.currentApproverIds : []}
          isOffered={(member) => isEligible(member, request)}
          onChoose={selectApprover}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormDialog>
  );
}
