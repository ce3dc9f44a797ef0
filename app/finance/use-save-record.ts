import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { listPayoutFields } from '@/components/finance/payout-fields';
import { dotted } from '@/components/requests/wording';
import { useServices } from '@/contexts/services';
import type { Member } from '@/domain/organization/member';
import { findCategory, type Organization } from '@/domain/organization/organization';
import type { PrintableRecord } from '@/domain/reports/record-html';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';
import { fetchRecordData } from '@/lib/exports/fetch-record-data';
import { saveRecord } from '@/lib/exports/save-record';
import { moneyText, timeText } from '@/lib/format';
import { errorText } from '@/lib/i18n/problem-text';
import { useMember, useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import { formatEvent } from '../requests/detail/event-texts';
import { listFieldRows } from '../requests/detail/field-texts';

/** Returns a function that saves `request` as a PDF. It reports progress and errors in toasts. */
export function useSaveRecord(request: SubmittedRequest): () => void {
  const services = useServices();
  const organization = useOrganization();
  const member = useMember();

  async function saveRequestRecord(): Promise<void> {
    toast(t('finance.record.preparing'), 'navy');
    const { events, files } = await fetchRecordData(services, request);
    await saveRecord(createRecord(request, events, { organization, member }), files);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: saveRequestRecord,
    onError: (error) => toast(errorText(error), 'red'),
  });
  return () => {
    if (!isPending) mutate();
  };
}

function createRecord(
  request: SubmittedRequest,
  events: LogEvent[],
  { organization, member }: { organization: Organization; member: Member },
): PrintableRecord {
  const fieldRows = listFieldRows(request, organization);
  const ledgerCode = findCategory(organization, request.category)?.ledgerCode;
  if (ledgerCode) fieldRows.push({ label: t('finance.record.ledgerCode'), value: ledgerCode });

  const payoutRows = listPayoutFields(request);
  if (request.payout?.selfPaid) {
    payoutRows.push({ label: t('finance.record.note'), value: t('finance.payout.selfPaid') });
  }
  if (request.payout && request.type === 'advance') {
    const balance = moneyText(getOpenBalanceMinor(request), request.currency);
    payoutRows.push({ label: t('finance.advance.open'), value: balance });
  }

  const eventRows = events.map((event) => {
    const { title, caption, details } = formatEvent(event, events, organization);
    return { label: caption, value: [title, event.comment, ...details].filter(Boolean).join('\n') };
  });

  return {
    reference: request.reference,
    organizationName: organization.name,
    title: request.title,
    subtitle: dotted(t(`terms.type.${request.type}`), t(`terms.status.${request.status}`)),
    amount: moneyText(request.amountMinor, request.currency),
    sections: [
      { title: t('finance.record.details'), rows: fieldRows },
      { title: t('finance.payout.title'), rows: payoutRows },
      { title: t('requests.timeline.title'), rows: eventRows },
    ],
    footer: t('finance.record.printed', { time: timeText(Date.now()), name: member.displayName }),
  };
}
