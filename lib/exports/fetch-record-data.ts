import { getFirestore } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';

import { fetchRows } from '../api/fetch-rows';
import type { Services } from '../services';
import type { RecordFile } from './record-file';

/** Reads the log of `request`, and downloads the files of its latest submission. */
export async function fetchRecordData(
  { app, mediaStoreFor }: Services,
  { orgId, id }: SubmittedRequest,
): Promise<{ events: LogEvent[]; files: RecordFile[] }> {
  const firestore = getFirestore(app);
  const events = await fetchRows(firestore, {
    path: paths.logEvents(orgId, id),
    orderBy: ['sequence', 'asc'],
  });
  const sealedFiles = events.findLast(({ snapshot }) => snapshot)?.snapshot?.files ?? [];
  const mediaStore = mediaStoreFor(orgId);
  const files = await Promise.all(
    sealedFiles.map(async (file) => ({ ...file, uri: await mediaStore.getUrl(file.storagePath) })),
  );
  return { events, files };
}
