import { saveDraft, upload } from '@/dev/client/drafts';
import { approve, pay, requestChanges, submit } from '@/dev/client/requests';
import type { Attachment } from '@/domain/files/attachment';
import type { Draft } from '@/domain/requests/draft';
import type { RequestType, SubmittedRequest } from '@/domain/requests/request';
import { createSmallReceipt } from '@/test/support/small-receipt';

import { createFixture, type Fixture } from './fixture';

/** Returns a request of `owner` that `pastApprover` approved and `currentApprover` must review. */
export async function createPendingRequest(
  { owner, pastApprover }: Fixture,
  type: RequestType = 'advance',
): Promise<SubmittedRequest> {
  const files = type === 'advance' ? [] : [await createSmallReceipt()];
  return approve(pastApprover, await submit(owner, { type }, files));
}

export async function createApprovedRequest(
  fixture: Fixture,
  type?: RequestType,
): Promise<SubmittedRequest> {
  return approve(fixture.currentApprover, await createPendingRequest(fixture, type));
}

export async function createPaidRequest(
  fixture: Fixture,
  type?: RequestType,
): Promise<SubmittedRequest> {
  return pay(fixture.finance, await createApprovedRequest(fixture, type));
}

export async function createChangesRequestedRequest(fixture: Fixture): Promise<SubmittedRequest> {
  const request = await createPendingRequest(fixture, 'reimbursement');
  return requestChanges(fixture.currentApprover, request);
}

export interface RequestFixture extends Fixture {
  draft: Draft;
  pending: SubmittedRequest;
  changesRequested: SubmittedRequest;
  paid: SubmittedRequest;
  draftFile: Attachment;
  /** Uploaded to `changesRequested`, and not yet resubmitted. */
  unsealedFile: Attachment;
}

/** Creates a fixture with reimbursements of `owner` in each status that affects access. */
export async function createRequestFixture(): Promise<RequestFixture> {
  const fixture = await createFixture();
  const draft = await saveDraft(fixture.owner);
  const changesRequested = await createChangesRequestedRequest(fixture);
  return {
    ...fixture,
    draft,
    changesRequested,
    pending: await createPendingRequest(fixture, 'reimbursement'),
    paid: await createPaidRequest(fixture, 'reimbursement'),
    draftFile: await upload(fixture.owner, draft.id, await createSmallReceipt()),
    unsealedFile: await upload(fixture.owner, changesRequested.id, await createSmallReceipt()),
  };
}
