import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useLogEvents } from '@/lib/api/log-events';
import { discardEdits } from '@/lib/drafts/edits';
import { confirm } from '@/lib/stores/confirm';

interface Props {
  request: SubmittedRequest;
}

export function ReviewerComment({ request }: Props): ReactElement | null {
  const { t } = useTranslation();
  const event = useLogEvents(request).data?.findLast(
    ({ action }) => action === 'changes_requested',
  );
  if (!event?.actorName || !event.comment) return null;
  const message = t('editor.sentBack.comment', { name: event.actorName, comment: event.comment });
  return <Notice tone="orange" icon={MessageSquare} message={message} />;
}

export function SentBackNote({ request, edited }: Props & { edited: boolean }): ReactElement {
  const { t } = useTranslation();

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('common.discard.title'),
      message: t('editor.sentBack.discardMessage'),
      action: t('common.discard.action'),
      destructive: true,
    });
    if (agreed) await discardEdits(request);
  }

  return (
    <Notice
      message={t('editor.sentBack.howToWithdraw')}
      action={edited ? { label: t('editor.sentBack.discard'), onPress: discard } : undefined}
    />
  );
}
