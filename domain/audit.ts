import type { Attachment } from './files/attachment';
import { unique } from './ids';
import { appliesTo } from './organization/workflow';
import { getOpenBalanceMinor } from './requests/advance';
import type { LogEvent } from './requests/log';
import type { Payout } from './requests/payout';
import { replay } from './requests/replay';
import type { SubmittedRequest } from './requests/request';
import { tallyOf, type Totals } from './totals';

/** All that is stored about one submitted request. */
export interface Dossier {
  request: SubmittedRequest;
  /** In the order of their sequence numbers. */
  events: LogEvent[];
  attachments: Attachment[];
  payout: Payout | null;
}

export interface Difference {
  /** A request's reference, or a bucket of the totals. */
  subject: string;
  what: string;
  found: unknown;
  expected: unknown;
}

type Comparison = [what: string, found: unknown, expected: unknown];

/** Compares a request, its attachments and its payout with its log events. */
export function auditRequest(dossier: Dossier): Difference[] {
  return differences(dossier.request.reference, [
    ...compareState(dossier),
    ...compareFiles(dossier),
    ...compareMoney(dossier),
    ...comparePayoutDetails(dossier),
    ...compareSettlements(dossier),
  ]);
}

export function auditTotals(stored: Totals, counted: Totals): Difference[] {
  return Object.keys({ ...stored, ...counted }).flatMap((bucket) =>
    differences(
      bucket,
      Object.keys({ ...stored[bucket], ...counted[bucket] }).map((key) => [
        `${key} total`,
        tallyOf(stored[bucket], key),
        tallyOf(counted[bucket], key),
      ]),
    ),
  );
}

function differences(subject: string, comparisons: Comparison[]): Difference[] {
  return comparisons
    .filter(([, found, expected]) => !isSame(found, expected))
    .map(([what, found, expected]) => ({ subject, what, found, expected }));
}

function isSame(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

function compareState({ request, events }: Dossier): Comparison[] {
  const { fields, approvals, impossible, ...state } = replay(events, request.stages);
  const stored: Record<string, unknown> = { ...request };
  return [
    ['event numbers', events.map(({ sequence }) => sequence), events.map((_, index) => index + 1)],
    ['impossible events', impossible, []],
    ['eventCount', request.eventCount, events.length],
    ['approved amounts', request.stages.map(({ approvedMinor }) => approvedMinor), approvals],
    ...Object.entries({ ...state, ...fields }).map(([key, value]): Comparison => [
      key,
      stored[key],
      value,
    ]),
  ];
}

function compareFiles({ events, attachments }: Dossier): Comparison[] {
  const logged = events.flatMap(({ snapshot }) => snapshot?.files ?? []);
  const sealed = attachments.filter((file) => file.sealed);
  return unique([...logged, ...sealed].map(({ id }) => id)).map((id) => [
    `hash of file ${id}`,
    sealed.find((file) => file.id === id)?.sha256 ?? null,
    logged.find((file) => file.id === id)?.sha256 ?? null,
  ]);
}

function compareMoney({ request, payout }: Dossier): Comparison[] {
  const { type, status, amountMinor, paidMinor, approvedAt, stages } = request;
  const lacking = stages.filter(
    (stage) => appliesTo(stage, amountMinor) && (stage.approvedMinor ?? 0) < amountMinor,
  );
  const paid = payout?.amountMinor ?? null;
  const due = type === 'advance' ? Math.min(paid ?? amountMinor, amountMinor) : amountMinor;
  return [
    ['stages passed over', approvedAt === null ? [] : lacking.map(({ name }) => name), []],
    ['payout', paid, status === 'paid' ? due : null],
    ['paidMinor', paidMinor, paid],
  ];
}

function comparePayoutDetails({ request, events, payout }: Dossier): Comparison[] {
  const expected = events.findLast(({ correction }) => correction)?.correction?.after ?? payout;
  return [
    ['paidOn', request.paidOn, expected?.paidOn ?? null],
    ['payout method', request.payout?.method, expected?.method],
    ['payout reference', request.payout?.reference, expected?.reference],
    ['payout offset', request.payout?.offset?.amountMinor, payout?.offset?.amountMinor],
  ];
}

function compareSettlements({ request, events }: Dossier): Comparison[] {
  const settlements = events.flatMap(({ settlement }) => settlement ?? []);
  const expectedBalance = Math.max(getOpenBalanceMinor({ ...request, settlements }), 0);
  return [
    ['open balance', getOpenBalanceMinor(request), expectedBalance],
    ['hasOpenBalance', request.hasOpenBalance, expectedBalance > 0],
  ];
}
