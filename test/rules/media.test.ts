import { randomUUID } from 'node:crypto';

import { mediaUrl } from '@/dev/client/drafts';
import { storagePathOf } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';
import { ACCEPTED, getOutcome } from '@/test/support/outcome';
import { createSmallReceipt } from '@/test/support/small-receipt';

import { type ActorName, ALL_ACTORS, REQUEST_READERS, sortActors } from './support/actors';
import { createRequestFixture, type RequestFixture } from './support/requests';

interface FileRow extends Record<'upload' | 'download' | 'remove', readonly ActorName[]> {
  request: 'draft' | 'pending' | 'changesRequested' | 'paid';
  file: 'draftFile' | 'unsealedFile' | 'sealedFile';
}

const OWNER = ['owner'] as const;
const SEALED = { file: 'sealedFile', download: REQUEST_READERS, remove: [] } as const;
const UNSEALED = { upload: OWNER, download: OWNER, remove: OWNER };

const ROWS: FileRow[] = [
  { request: 'draft', file: 'draftFile', ...UNSEALED },
  { request: 'changesRequested', file: 'unsealedFile', ...UNSEALED },
  { request: 'changesRequested', upload: OWNER, ...SEALED },
  { request: 'pending', upload: [], ...SEALED },
  { request: 'paid', upload: [], ...SEALED },
];

// `owner` is last, so that the file still exists when the others try to delete it.
const ACTOR_ORDER = [...ALL_ACTORS.filter((actor) => actor !== 'owner'), ...OWNER];

let fixture: RequestFixture;
beforeAll(async () => {
  fixture = await createRequestFixture();
});

async function listAcceptedActors(url: string, init: RequestInit = {}): Promise<ActorName[]> {
  const accepted: ActorName[] = [];
  for (const actor of ACTOR_ORDER) {
    const token = await fixture[actor].auth.currentUser?.getIdToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
    const response = await fetch(url, { ...init, headers });
    await response.arrayBuffer();
    expect(response.status).toBeLessThan(500);
    if (response.ok) accepted.push(actor);
  }
  return sortActors(accepted);
}

describe.each(ROWS)('$file of a $request request', (row) => {
  let requestId: string;
  let attachmentId: string;
  let url: string;
  beforeAll(() => {
    const { id, attachmentIds } = fixture[row.request];
    requestId = id;
    attachmentId = row.file === 'sealedFile' ? String(attachmentIds[0]) : fixture[row.file].id;
    url = mediaUrl(fixture.owner, requestId, attachmentId);
  });

  test('PUT of another file matches the row', async () => {
    const body = new Uint8Array((await createSmallReceipt()).bytes);
    const newFileUrl = mediaUrl(fixture.owner, requestId, randomUUID());
    expect(await listAcceptedActors(newFileUrl, { method: 'PUT', body })).toEqual(row.upload);
  });

  test.each(['full', 'thumbnail'])('GET of the %s variant matches the row', async (variant) => {
    expect(await listAcceptedActors(`${url}?variant=${variant}`)).toEqual(row.download);
  });

  test('readReceipt accepts the same actors as GET', async () => {
    // With a stored reading, the function does not run OCR.
    const attachments = adminDb.collection(paths.attachments(fixture.orgId, requestId));
    await attachments.doc(attachmentId).update({ reading: {} });
    const storagePath = storagePathOf(fixture.orgId, requestId, attachmentId);
    const input = { storagePath, locale: 'en-US', utcOffsetMinutes: 0 };

    const accepted: ActorName[] = [];
    for (const actor of ALL_ACTORS) {
      const outcome = await getOutcome(fixture[actor].call('readReceipt', input));
      if (outcome === ACCEPTED) accepted.push(actor);
    }
    expect(accepted).toEqual(row.download);
  });

  test('DELETE matches the row', async () => {
    expect(await listAcceptedActors(url, { method: 'DELETE' })).toEqual(row.remove);
  });
});
