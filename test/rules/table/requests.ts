import { createFields, saveDraft, upload } from '@/dev/client/drafts';
import { seen } from '@/dev/client/requests';
import type { CommandInput } from '@/domain/commands';
import { paths } from '@/domain/paths';
import { createSmallReceipt } from '@/test/support/small-receipt';

import { CURRENT_REVIEWERS, REQUEST_READERS } from '../support/actors';
import type { Fixture } from '../support/fixture';
import {
  createChangesRequestedRequest,
  createPaidRequest,
  createPendingRequest,
} from '../support/requests';
import type { TableSection } from './row';

async function createReviewInput(fixture: Fixture): Promise<CommandInput<'reject'>> {
  return { ...seen(await createPendingRequest(fixture)), comment: 'See the travel policy' };
}

/** Sets every optional field, so that the invalid-input test mutates each of them. */
async function createSubmitInput(fixture: Fixture): Promise<CommandInput<'submit'>> {
  const { id: requestId } = await saveDraft(fixture.owner);
  const receipt = await upload(fixture.owner, requestId, await createSmallReceipt());
  const fields = createFields({
    attachmentIds: [receipt.id],
    advanceId: (await createPaidRequest(fixture, 'advance')).id,
    originalAmountMinor: 110_000,
    originalCurrency: 'EUR',
    taxMinor: 2000,
    merchant: 'Harbor Cabs',
  });
  return { requestId, fields };
}

export const REQUEST_ROWS: TableSection = {
  collections: [
    {
      collectionId: 'requests',
      variant: 'draft',
      getPath: ({ orgId, draft }) => `${paths.requests(orgId)}/${draft.id}`,
      get: ['owner'],
      create: ['owner'],
      update: ['owner'],
    },
    {
      collectionId: 'requests',
      variant: 'pending',
      getPath: ({ orgId, pending }) => `${paths.requests(orgId)}/${pending.id}`,
      get: REQUEST_READERS,
    },
    {
      collectionId: 'requests',
      variant: 'changes_requested',
      getPath: ({ orgId, changesRequested }) => `${paths.requests(orgId)}/${changesRequested.id}`,
      get: REQUEST_READERS,
    },
    {
      collectionId: 'requests',
      variant: 'paid',
      getPath: ({ orgId, paid }) => `${paths.requests(orgId)}/${paid.id}`,
      get: REQUEST_READERS,
    },
    {
      collectionId: 'logEvents',
      getPath: ({ orgId, paid }) => `${paths.logEvents(orgId, paid.id)}/sample`,
      get: REQUEST_READERS,
      list: REQUEST_READERS,
    },
    {
      collectionId: 'references',
      getPath: ({ orgId, paid }) => `organizations/${orgId}/references/${paid.reference}`,
    },
    {
      collectionId: 'tombstones',
      getPath: ({ orgId }) => `organizations/${orgId}/tombstones/sample`,
    },
  ],
  commands: {
    submit: { allowed: ['owner'], createInput: createSubmitInput },
    resubmit: {
      allowed: ['owner'],
      async createInput(fixture) {
        const request = await createChangesRequestedRequest(fixture);
        return { ...seen(request), fields: createFields(request) };
      },
    },
    withdraw: {
      allowed: ['owner'],
      createInput: async (fixture) => seen(await createPendingRequest(fixture)),
    },
    deleteDraft: {
      allowed: ['owner'],
      createInput: async ({ owner }) => ({ requestId: (await saveDraft(owner)).id }),
    },
    approve: { allowed: CURRENT_REVIEWERS, createInput: createReviewInput },
    reject: { allowed: CURRENT_REVIEWERS, createInput: createReviewInput },
    requestChanges: { allowed: CURRENT_REVIEWERS, createInput: createReviewInput },
    approveMany: {
      allowed: CURRENT_REVIEWERS,
      createInput: async (fixture) => ({ requests: [seen(await createPendingRequest(fixture))] }),
    },
    reassignRequest: {
      allowed: ['admin'],
      createInput: async (fixture) => ({
        ...(await createReviewInput(fixture)),
        approverId: fixture.pastApprover.id,
      }),
    },
  },
};
