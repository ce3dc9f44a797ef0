import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Member } from '@/domain/organization/member';
import type { LogEvent } from '@/domain/requests/log';
import { mayEdit, canReviewRequest } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

interface Props {
  request: SubmittedRequest;
  events: LogEvent[];
  submitter: Member | null;
}

/** The reviewer's comment on a rejection or change request, and the actions that remain. */
export function StatusNotes({ request, events, submitter }: Props): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const now = useNow();
  const { status, submitterName: name } = request;
  const { actorName, comment } = events.findLast(({ action }) => action === status) ?? {};
  const isSubmitterInactive = submitter?.active === false;

  return (
    <>
      {(status === 'changes_requested' || status === 'rejected') && actorName && comment ? (
        <Notice
          tone="orange"
          icon={MessageSquareText}
          message={t(`requests.detail.${status}`, { actorName, comment })}
        />
      ) : null}
      {mayEdit(member, request) && <Notice message={t('requests.detail.howToWithdraw')} />}
      {isSubmitterInactive && status === 'changes_requested' && (
        <Notice message={t('requests.detail.abandoned', { name })} />
      )}
      {isSubmitterInactive && canReviewRequest(member, request, now) && (
        <Notice message={t('problems.submitterGone')} />
      )}
    </>
  );
}
