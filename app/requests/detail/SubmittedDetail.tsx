import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileStrip } from '@/components/files/FileStrip';
import { PayoutSheet } from '@/components/requests/PayoutSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { canReviewRequest } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useLogEvents } from '@/lib/api/log-events';
import { useMemberById } from '@/lib/api/members';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import { DecisionDialog } from './DecisionDialog';
import { FieldsCard } from './FieldsCard';
import { PayoutRecord } from './PayoutRecord';
import { StatusNotes } from './StatusNotes';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';
import { useActions } from './use-actions';
import { useOvertaken } from './use-overtaken';

interface Props {
  request: SubmittedRequest;
  onBack?(): void;
  onReviewed(): void;
}

export function SubmittedDetail({ request, onBack, onReviewed }: Props): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const now = useNow();
  const log = useLogEvents(request);
  const events = log.data ?? [];
  const files = events.findLast(({ snapshot }) => snapshot)?.snapshot?.files ?? [];
  const submitter = useMemberById(request.submitterId).data ?? null;
  const { buttons, failure, form, openForm, closeForm } = useActions(
    request,
    submitter,
    onReviewed,
  );
  const overtaken = useOvertaken(request, events);
  const problem = overtaken && !form ? t('problems.alreadyUpdated') : failure;

  const footer = (problem !== null || buttons.length > 0) && (
    <>
      {problem !== null && <Notice tone="red" message={problem} />}
      {buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    </>
  );

  return (
    <Screen
      title={request.reference}
      subtitle={t(`terms.type.${request.type}`)}
      onBack={onBack}
      footer={footer}
    >
      <SummaryCard request={request} />
      <StatusNotes request={request} events={events} submitter={submitter} />
      {files.length > 0 && <FileStrip files={files} />}
      <FieldsCard request={request} />
      {request.status === 'paid' && <PayoutRecord request={request} />}
      <Section title={t('requests.timeline.title')}>
        <QueryState query={log}>{() => <Timeline request={request} events={events} />}</QueryState>
      </Section>
      {canReviewRequest(member, request, now) && (
        <Button
          variant="link"
          label={t('requests.review.addNote')}
          onPress={() => openForm('approve')}
        />
      )}

      {form?.command === 'pay' && <PayoutSheet request={form.request} onClose={closeForm} />}
      {form && form.command !== 'pay' && (
        <DecisionDialog
          decision={form.command}
          request={form.request}
          onClose={closeForm}
          onDecided={onReviewed}
        />
      )}
    </Screen>
  );
}
