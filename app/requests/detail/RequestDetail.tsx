import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useRequestOrDraft } from '@/lib/drafts/use-drafts';

import { DraftDetail } from './DraftDetail';
import { SubmittedDetail } from './SubmittedDetail';

interface Props {
  requestId: string;
  onBack?(): void;
  /** Called once this person has approved, rejected or sent back the request. */
  onReviewed(): void;
}

/** One request in full. It knows no route, so it can fill a screen or sit beside a list. */
export function RequestDetail({ requestId, onBack, onReviewed }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useRequestOrDraft(requestId);
  const request = query.error ? null : query.data;

  if (request?.status === 'draft') return <DraftDetail draft={request} onBack={onBack} />;
  if (request) return <SubmittedDetail request={request} onBack={onBack} onReviewed={onReviewed} />;
  return (
    <Screen title={t('requests.detail.title')} onBack={onBack}>
      <QueryState
        query={query}
        missing={
          <EmptyState
            icon={SearchX}
            tone="grey"
            title={t('requests.detail.missing.title')}
            message={t('requests.detail.missing.message')}
          />
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
