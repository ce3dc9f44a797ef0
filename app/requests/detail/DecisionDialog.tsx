import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormProblem } from '@/components/FormProblem';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { commentSchema, optionalCommentSchema } from '@/domain/requests/commands';
import { seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { confirmDiscard } from '@/lib/stores/confirm';
import { toast } from '@/lib/stores/toast';

export type Decision = 'approve' | 'reject' | 'requestChanges';

interface Props {
  decision: Decision;
  /** The request as it was when the dialog opened, not its live copy. */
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
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { reference, submitterName } = request;

  async function decide({ comment }: { comment: string }): Promise<void> {
    await command.run({ ...seenOf(request), comment });
    toast(t(`requests.review.${decision}.done`, { reference, submitterName }));
    onClose();
    onDecided();
  }

  async function cancel(): Promise<void> {
    if (!command.busy && (!isDirty || (await confirmDiscard()))) onClose();
  }

  return (
    <Dialog
      title={t(`requests.review.${decision}.title`)}
      onClose={cancel}
      actions={
        <>
          <Button variant="outline" label={t('common.cancel')} onPress={cancel} />
          <Button
            variant={decision === 'reject' ? 'danger' : 'main'}
            label={t(`requests.review.${decision}.action`)}
            busy={command.busy}
            onPress={() => submitForm(form, decide)}
          />
        </>
      }
    >
      <Text soft>{t(`requests.review.${decision}.message`, { submitterName })}</Text>
      <TextField
        control={control}
        name="comment"
        label={t('requests.review.comment')}
        multiline
        autoFocus
      />
      <FormProblem control={control} />
    </Dialog>
  );
}
