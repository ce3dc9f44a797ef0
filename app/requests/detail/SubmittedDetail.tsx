import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilePane } from '@/components/files/FilePane';
import { FileStrip } from '@/components/files/FileStrip';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, useCanShowAside } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActionMenu } from '@/components/ui/use-action-menu';
import { canReviewRequest } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useLogEvents } from '@/lib/api/log-events';
import { useMemberById } from '@/lib/api/members';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import { ActionDialog, type DialogState } from './ActionDialog';
import { FieldsCard } from './FieldsCard';
import { FilePlaceholders } from './FilePlaceholders';
import { PayoutRecord } from './PayoutRecord';
import { ResubmissionCard } from './ResubmissionCard';
import { ReviewNotices } from './ReviewNotices';
import { StatusNotes } from './StatusNotes';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';
import { useActions } from './use-actions';
import { useDirectCommands } from './use-direct-commands';
import { useIsReviewStale } from './use-is-review-stale';

interface Props {
  request: SubmittedRequest;
  onBack?(): void;
  onReviewed(): void;
}

export function SubmittedDetail({ request, onBack, onReviewed }: Props): ReactElement {
  const { t } = useTranslation();
  const canReview = canReviewRequest(useMember(), request, useNow());
  const canShowAside = useCanShowAside();
  const showMenu = useActionMenu();
  const log = useLogEvents(request);
  const events = log.data ?? [];
  const files = events.findLast(({ snapshot }) => snapshot)?.snapshot?.files;
  const hasFiles = request.attachmentIds.length > 0;
  const submitter = useMemberById(request.submitterId).data ?? null;
  const commands = useDirectCommands(request, onReviewed);
  const [dialog, setDialog] = useState<DialogState | null>(null);

  function openDialog(action: DialogState['action']): void {
    commands.clearError();
    setDialog({ action, request });
  }

  const { buttons, menuItems } = useActions(request, { submitter, commands, openDialog });
  const isStale = useIsReviewStale(request, events) && !dialog;
  const errorMessage = isStale ? t('problems.alreadyUpdated') : commands.errorMessage;

  const footer = (errorMessage !== null || buttons.length > 0) && (
    <>
      {errorMessage !== null && <Notice tone="red" message={errorMessage} />}
      {buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    </>
  );
  const menuButton = (
    <IconButton
      icon={EllipsisVertical}
      label={t('requests.actions.more')}
      onPress={() => showMenu(menuItems)}
    />
  );
  const fileStrip = files ? (
    <FileStrip files={files} />
  ) : (
    <FilePlaceholders attachmentIds={request.attachmentIds} />
  );

  return (
    <Screen
      title={request.reference}
      subtitle={t(`terms.type.${request.type}`)}
      onBack={onBack}
      actions={menuButton}
      aside={hasFiles && <FilePane files={files ?? []} />}
      footer={footer}
    >
      <SummaryCard request={request} />
      <StatusNotes request={request} events={events} submitter={submitter} />
      <ReviewNotices request={request} />
      <PayoutRecord request={request} />
      {canReview && <ResubmissionCard events={events} />}
      <Section title={t('requests.detail.fields')}>
        {hasFiles && !canShowAside && fileStrip}
        <FieldsCard request={request} />
      </Section>
      <BelowFold>
        <Section title={t('requests.timeline.title')}>
          <QueryState query={log} skeletonRows={2}>
            {() => (
              <>
                <Timeline request={request} events={events} />
                <Button
                  variant="link"
                  icon={MessageSquarePlus}
                  label={t('requests.comment.open')}
                  onPress={() => openDialog('comment')}
                />
              </>
            )}
          </QueryState>
        </Section>
      </BelowFold>
      {dialog && (
        <ActionDialog {...dialog} onClose={() => setDialog(null)} onReviewed={onReviewed} />
      )}
    </Screen>
  );
}
