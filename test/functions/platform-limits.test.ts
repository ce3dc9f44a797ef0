import '@/test/support/admin';

import { randomUUID } from 'node:crypto';

import { createFields } from '@/dev/client/drafts';
import { type Attachment, MAX_ATTACHMENTS, MAX_FILE_BYTES } from '@/domain/files/attachment';
import { MAX_STAGE_APPROVERS } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import { MAX_PERIOD_MONTHS } from '@/domain/reports/period';
import { listDuplicateKeys } from '@/domain/requests/warnings';
import { writeBytes } from '@/functions/src/media/chunks';
import { db } from '@/functions/src/store';

// docs/security.md links to the source of each limit.
const MAX_DOCUMENT_BYTES = 1024 ** 2;
const MAX_QUERY_DISJUNCTIONS = 30;
const MAX_HTTP_BODY_BYTES = 32_000_000;

test('each chunk of the largest file fits in a Firestore document', async () => {
  const upload = { orgId: randomUUID(), requestId: 'request', attachmentId: 'file', uploadId: '1' };
  await writeBytes(upload, 'full', Buffer.alloc(MAX_FILE_BYTES));

  const chunks = await db.collection(`${paths.requests(upload.orgId)}/request/fileChunks`).get();
  const byteCounts = chunks.docs.map((chunk) => (chunk.get('bytes') as Buffer).length);
  expect(byteCounts.length).toBeGreaterThan(1);
  // The document's name and other fields need less than 1 KiB.
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_DOCUMENT_BYTES - 1024);
});

test('the largest file fits in the body of a Cloud Functions request and response', () => {
  expect(MAX_FILE_BYTES).toBeLessThanOrEqual(MAX_HTTP_BODY_BYTES);
});

test.each([
  ["a stage's approvers", MAX_STAGE_APPROVERS],
  ["a period's months", MAX_PERIOD_MONTHS],
])('%s fit in one `in` filter', (_description, valueCount) => {
  expect(valueCount).toBeLessThanOrEqual(MAX_QUERY_DISJUNCTIONS);
});

test("a request's duplicate keys fit in one `array-contains-any` filter", () => {
  const attachments = Array.from(
    { length: MAX_ATTACHMENTS },
    (_, index) => ({ sha256: String(index) }) as Attachment,
  );
  const keys = listDuplicateKeys({ fields: createFields(), attachments }, 'submitter');
  expect(keys.length).toBeLessThanOrEqual(MAX_QUERY_DISJUNCTIONS);
});
