import '@/test/support/admin';

import { saveDraft, today, upload } from '@/dev/client/drafts';
import { hire } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import type { Dossier } from '@/domain/audit';
import { paths } from '@/domain/paths';
import { REQUEST_TYPES } from '@/domain/requests/request';
import { asOfNow, dossierPages, storedTotals } from '@/functions/src/audit/books';
import { collection, find } from '@/functions/src/store';
import { EXAMPLE_HISTORY } from '@/test/model/example-history';
import { ACCEPTED_LABELS, runHistories, runHistory } from '@/test/model/run-histories';
import { INITIAL_MEMBERS, type State, type System } from '@/test/model/system';
import { createAdmin, createPerson } from '@/test/support/company';
import { createSmallReceipt } from '@/test/support/small-receipt';
import { waitUntil } from '@/test/support/wait-until';

const EXPECTED_LABELS = [
  ...ACCEPTED_LABELS,
  'event: approved by a delegate',
  'event: offset',
  'event: rerouted',
  'approve: alreadyUpdated',
];

function readState(orgId: string): Promise<State> {
  return asOfNow(orgId, async (tx) => {
    const records: Dossier[] = [];
    for await (const page of dossierPages(orgId, tx)) records.push(...page);
    const [members, totals, drafts, ...workflows] = await Promise.all([
      find(collection(paths.members(orgId)).orderBy('joinedAt'), tx),
      storedTotals(orgId, tx),
      find(collection(paths.requests(orgId)).where('status', '==', 'draft'), tx),
      ...REQUEST_TYPES.map((type) => find(collection(paths.workflowVersions(orgId, type)), tx)),
    ]);
    return {
      now: Date.now(),
      today: today(),
      members,
      totals,
      workflows: workflows.flat(),
      draftIds: drafts.map(({ id }) => id),
      records: records.sort((left, right) => left.request.submittedAt - right.request.submittedAt),
    };
  });
}

async function createEmulatorSystem(): Promise<System> {
  const admin = await createAdmin();
  const { orgId } = admin;
  const users = [admin];
  for (const { name, roles, managerName } of INITIAL_MEMBERS.slice(1)) {
    const manager = users.find((user) => user.name === managerName);
    users.push(await hire(admin, await createPerson(name), { roles, manager }));
  }

  function getUser(userId: string): Person {
    const user = users.find(({ id }) => id === userId);
    if (!user) throw new Error(`Unknown userId ${userId}`);
    return user;
  }

  return {
    async createDraft(memberId, fields) {
      const { id: requestId } = await saveDraft(getUser(memberId), fields);
      if (fields.type === 'advance') return { requestId, fields };
      const receipt = await upload(getUser(memberId), requestId, await createSmallReceipt());
      return { requestId, fields: { ...fields, attachmentIds: [receipt.id] } };
    },
    async createInviteCode(adminId, roles) {
      return (await getUser(adminId).run('createInvite', { roles })).code;
    },
    async createUser() {
      const user = await createPerson();
      users.push(user);
      return user.id;
    },
    runCommand: ({ actorId, name, input }, operationId) =>
      getUser(actorId).run(name, input, { operationId }),
    waitForState: (assertState) =>
      waitUntil(async () => {
        const state = await readState(orgId);
        assertState(state);
        return state;
      }),
  };
}

test('every invariant holds in a history of all commands on the emulators', async () => {
  const labels = await runHistory(EXAMPLE_HISTORY, await createEmulatorSystem());

  expect(EXPECTED_LABELS.filter((label) => !labels.includes(label))).toEqual([]);
});

test('every invariant holds in 24 random histories on the emulators', async () => {
  // `endOnFailure` disables shrinking, which would create hundreds of organizations.
  const options = { seed: 4, numRuns: 24, maxStepCount: 45, endOnFailure: true };

  const labels = await runHistories(createEmulatorSystem, options);

  expect(labels).toContain('event: paid');
}, 600_000);
