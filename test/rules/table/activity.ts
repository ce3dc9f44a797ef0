import { paths } from '@/domain/paths';

import { FINANCE_AND_ADMIN, REQUEST_READERS } from '../support/actors';
import { createPendingRequest } from '../support/requests';
import type { TableSection } from './row';

export const ACTIVITY_ROWS: TableSection = {
  collections: [
    {
      collectionId: 'activity',
      getPath: ({ orgId, owner }) => `${paths.activity(orgId, owner.id)}/sample`,
      get: ['owner'],
      list: ['owner'],
    },
    {
      collectionId: 'activity',
      variant: 'of a deactivated member',
      getPath: ({ orgId, deactivated }) => `${paths.activity(orgId, deactivated.id)}/sample`,
    },
    {
      collectionId: 'outbox',
      getPath: () => 'outbox/sample',
      // The lease keeps the delivery trigger from deleting the document during the test.
      sampleData: { leasedAt: new Date('2999-01-01') },
    },
    { collectionId: 'deferredMail', getPath: () => 'deferredMail/sample' },
    { collectionId: 'mailCounts', getPath: () => 'mailCounts/sample' },
  ],
  commands: {
    addComment: {
      allowed: REQUEST_READERS,
      createInput: async (fixture) => ({
        requestId: (await createPendingRequest(fixture)).id,
        comment: 'Which trip is this for?',
      }),
    },
    sendReminder: {
      allowed: ['owner', ...FINANCE_AND_ADMIN],
      createInput: async (fixture) => ({ requestId: (await createPendingRequest(fixture)).id }),
    },
  },
};
