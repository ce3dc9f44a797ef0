import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { commentSchema, optionalCommentSchema } from '@/domain/requests/commands';
import { seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { toast } from '@/lib/stores/toast';

export type Decision = 'approve' | 'reject' | 'requestChanges';

interface Props {
  decision: Decision;
  /** The revision that was on screen when the dialog opened. */
  request: SubmittedRequest;
  onClose(): void;
  onDecided(): void;
}

export function DecisionDialog({ decision, request, onClose, onDecided }: Props): ReactElement {
  const { t } = useTranslation();
  const command = useCommand(decision);
  const form = useCheckedForm(
    z.object({ comment: decision === 'approve' ? optionalCommentSchema : commentSchema }),
    { comment: '' },
  );
  const { reference, submitterName } = request;

  async function sendDecision({ comment }: { comment: string }): Promise<void> {
    await command.run({ ...seenOf(request), comment });
    toast(t(`requests.review.${decision}.done`, { reference, submitterName }));
    onClose();
    onDecided();
  }

  return (
    <FormDialog
      title={t(`requests.review.${decision}.title`)}
      form={form}
      submit={{
        variant: decision === 'reject' ? 'danger' : 'main',
        label: t(`requests.review.${decision}.action`),
        onPress: () => submitForm(form, sendDecision),
      }}
      onClose={onClose}
    >
      <Text soft>{t(`requests.review.${decision}.message`, { submitterName })}</Text>
      <TextField
        control={form.control}
        name="comment"
        label={t('requests.review.comment')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
