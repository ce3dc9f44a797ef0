import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { commentSchema } from '@/domain/requests/commands';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';

const formSchema = z.object({ comment: commentSchema });

interface Props {
  requestId: string;
  onClose(): void;
}

export function CommentDialog({ requestId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const command = useCommand('addComment');
  const form = useCheckedForm(formSchema, { comment: '' });

  async function sendComment({ comment }: { comment: string }): Promise<void> {
    await command.run({ requestId, comment });
    onClose();
  }

  return (
    <FormDialog
      title={t('requests.comment.open')}
      form={form}
      submit={{ label: t('requests.comment.action'), onPress: () => submitForm(form, sendComment) }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="comment"
        label={t('requests.review.comment')}
        hint={t('requests.comment.message')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
