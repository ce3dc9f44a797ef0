import { paths } from '@/domain/paths';

import { REQUEST_READERS } from '../support/actors';
import type { TableSection } from './row';

export const FILE_ROWS: TableSection = {
  collections: [
    {
      collectionId: 'attachments',
      variant: 'of a draft',
      getPath: ({ orgId, draft, draftFile }) =>
        `${paths.attachments(orgId, draft.id)}/${draftFile.id}`,
      get: ['owner'],
    },
    {
      collectionId: 'attachments',
      variant: 'sealed',
      getPath: ({ orgId, pending }) =>
        `${paths.attachments(orgId, pending.id)}/${pending.attachmentIds[0]}`,
      get: REQUEST_READERS,
    },
    {
      collectionId: 'attachments',
      variant: 'uploaded for a resubmit',
      getPath: ({ orgId, changesRequested, unsealedFile }) =>
        `${paths.attachments(orgId, changesRequested.id)}/${unsealedFile.id}`,
      get: ['owner'],
    },
    {
      collectionId: 'fileChunks',
      getPath: ({ orgId, draft }) => `${paths.requests(orgId)}/${draft.id}/fileChunks/sample`,
    },
    {
      collectionId: 'fileLedger',
      getPath: ({ orgId, draft }) => `${paths.requests(orgId)}/${draft.id}/fileLedger/${draft.id}`,
    },
  ],
  commands: {},
};
