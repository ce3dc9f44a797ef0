import { today } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { approve, pay, reread, seen, submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import type { RequestFields } from '@/domain/requests/fields';
import type { SubmittedRequest } from '@/domain/requests/request';
import { ORGANIZATION_BUCKET, sumShards, type Tallies } from '@/domain/totals';

import type { Company } from './company';

/** Requires a company with only the Manager stage, and a `submitter` who reports to its manager. */
export async function submitAndApprove(
  { employee, manager }: Company,
  fields: Partial<RequestFields>,
  submitter = employee,
): Promise<SubmittedRequest> {
  return approve(manager, await submit(submitter, fields));
}

export async function submitAndPayAdvance(
  company: Company,
  amountMinor: number,
  { paidOn = today(), title = 'Site survey' } = {},
): Promise<SubmittedRequest> {
  const advance = await submitAndApprove(company, { type: 'advance', title, amountMinor });
  return pay(company.finance, advance, { paidOn });
}

export function payWithOffset(
  finance: Person,
  claim: SubmittedRequest,
  advance: SubmittedRequest,
  offsetMinor: number,
): Promise<SubmittedRequest> {
  return pay(finance, claim, { offset: { advanceId: advance.id, amountMinor: offsetMinor } });
}

export async function recordReturn(
  finance: Person,
  advance: SubmittedRequest,
  amountMinor: number,
  returnedOn = today(),
): Promise<SubmittedRequest> {
  const advanceReturn = { amountMinor, returnedOn };
  await finance.run('recordReturn', { ...seen(advance), advanceReturn, comment: '' });
  return reread(finance, advance);
}

export async function readTallies(
  finance: Person,
  bucket = ORGANIZATION_BUCKET,
): Promise<Tallies | undefined> {
  return sumShards(await finance.list(paths.totals(finance.orgId)))[bucket];
}
