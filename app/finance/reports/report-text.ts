import { t } from 'i18next';

import { formatAverageDays, formatPeriod, getCategoryName } from '@/components/finance/format';
import { dotted } from '@/components/requests/wording';
import type { Instant } from '@/domain/days';
import type { Organization } from '@/domain/organization/organization';
import { listReturnsInPeriod, listStageDurations, type Report } from '@/domain/reports/report';
import { sumBy } from '@/domain/reports/sum';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import type { SubmittedRequest } from '@/domain/requests/request';
import { agoText, dayText, moneyText } from '@/lib/format';

import type { CardFigures } from '../FinanceRequestCard';

export function formatReportSubtitle(report: Report, organization: Organization): string {
  const { kind, period, category, stage } = report;
  switch (kind) {
    case 'awaiting':
    case 'unrouted':
    case 'advances':
      return t('finance.reports.oldestFirst');
    case 'turnaround':
      return t('finance.reports.turnaroundHint');
    case 'payouts':
      return dotted(category && getCategoryName(organization, category), formatPeriod(period));
    case 'returns':
      return formatPeriod(period);
    case 'stage':
      return dotted(stage, formatPeriod(period));
  }
}

export function getCardFigures(
  request: SubmittedRequest,
  report: Report,
  now: Instant,
): CardFigures {
  const { currency, submittedAt, neededBy, paidOn } = request;
  const approvedAt = request.approvedAt ?? now;
  const amount = moneyText(request.paidMinor ?? request.amountMinor, currency);
  const paidDay = paidOn && dayText(paidOn);

  switch (report.kind) {
    case 'awaiting': {
      const deadline = neededBy && t('finance.reports.neededBy', { day: dayText(neededBy) });
      return { value: amount, note: deadline ?? agoText(approvedAt, now) };
    }
    case 'unrouted':
      return { value: amount, note: agoText(submittedAt, now) };
    case 'turnaround': {
      const seconds = (approvedAt - submittedAt) / 1000;
      return { value: formatAverageDays({ count: 1, sum: seconds }), note: amount };
    }
    case 'advances':
      return {
        value: moneyText(getOpenBalanceMinor(request), currency),
        note: dotted(amount, paidDay),
      };
    case 'payouts': {
      const offset = request.payout?.offset;
      const offsetNote =
        offset && t('finance.lessOffset', { amount: moneyText(offset.amountMinor, currency) });
      return { value: amount, note: dotted(paidDay, offsetNote) };
    }
    case 'returns': {
      const returns = listReturnsInPeriod(request, report.period);
      const returnedMinor = sumBy(returns, ({ amountMinor }) => amountMinor);
      const days = returns.map(({ returnedOn }) => dayText(returnedOn));
      return {
        value: moneyText(returnedMinor, currency),
        note: t('finance.advance.returned', { day: dotted(...days) }),
      };
    }
    case 'stage': {
      const durations = listStageDurations(request, report);
      const tally = { count: durations.length, sum: sumBy(durations, ({ seconds }) => seconds) };
      const decisions = t('dashboard.daysPerStage.decisions', { count: tally.count });
      return { value: formatAverageDays(tally), note: dotted(decisions, amount) };
    }
  }
}
