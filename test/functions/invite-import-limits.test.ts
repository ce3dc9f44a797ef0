import './isolated-project';

import { splitIntoBatches } from '@/domain/batches';
import { IMPORT_BATCH_SIZE, listEmails, MAX_IMPORT_ROWS } from '@/domain/invites/invitee';
import { parseRoster } from '@/domain/invites/parse-roster';
import { listInvitees, planImport, type PlannedRow } from '@/domain/invites/plan-import';

import { createInProcessAdmin, type InProcessUser, listQueuedMailIds } from './in-process-server';

let admin: InProcessUser;

/** Every row but the first names the first as manager. */
function createCsv(prefix: string, rowCount: number): string {
  return Array.from({ length: rowCount }, (_, index) => {
    const managerEmail = index === 0 ? '' : `${prefix}0@acme.test`;
    return `${prefix}${index}@acme.test,User ${index},employee,${managerEmail}`;
  }).join('\n');
}

async function previewCsv(csv: string): Promise<PlannedRow[]> {
  const { rows } = parseRoster(csv);
  const { contacts } = await admin.run('lookUpInvitees', { emails: listEmails(rows) });
  return planImport(rows, contacts);
}

async function importCsv(csv: string): Promise<void> {
  const invitees = listInvitees(await previewCsv(csv));
  for (const batch of splitIntoBatches(invitees, IMPORT_BATCH_SIZE)) {
    await admin.run('importInvites', { invitees: batch });
  }
}

describe('after importing 2,000 rows and then 500', () => {
  beforeAll(async () => {
    admin = await createInProcessAdmin();
    await importCsv(createCsv('first', MAX_IMPORT_ROWS));
    await importCsv(createCsv('second', 500));
  });

  test('one mail is queued for each row', async () => {
    expect(await listQueuedMailIds()).toHaveLength(2500);
  });

  test('a second preview of the 2,000 rows has no changes', async () => {
    const plan = await previewCsv(createCsv('first', MAX_IMPORT_ROWS));
    expect(plan.filter(({ outcome }) => outcome === 'unchanged')).toHaveLength(MAX_IMPORT_ROWS);
  });

  test('one more row exceeds the daily mail limit', async () => {
    await expect(importCsv('extra@acme.test')).rejects.toThrow('inviteMailLimit');
  });

  test('creating another organization does not reset the sender’s limit', async () => {
    await admin.run('leaveOrganization', {});
    await admin.run('createOrganization', { name: 'Other', currency: 'USD', displayName: 'Ada' });
    await expect(importCsv('extra@acme.test')).rejects.toThrow('inviteMailLimit');
  });
});
