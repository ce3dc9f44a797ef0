import { InMemoryOrganization } from './in-memory/organization';
import { runCommand } from './in-memory/run-command';
import { ACCEPTED_LABELS, runHistories } from './run-histories';
import type { System } from './system';

const INVITE_CODE = 'ABCD2345';

const EXPECTED_LABELS = [
  ...ACCEPTED_LABELS,
  'event: approved by a delegate',
  'event: offset',
  'event: rerouted',
  'state: unrouted',
  'submit: noApprover',
  'approve: alreadyUpdated',
  'approve: notAllowed',
  'requestChanges: submitterGone',
  'resubmit: raiseTooHigh',
  'reassignRequest: approverIneligible',
  'pay: notAllowed',
  'pay: ownPayout',
  'pay: payoutAboveApproved',
  'pay: payoutNotApprovedAmount',
  'pay: offsetChanged',
  'recordReturn: returnAboveBalance',
  'setRoles: lastAdmin',
];

async function createInMemorySystem(): Promise<System> {
  const organization = new InMemoryOrganization();
  return {
    createDraft: async (memberId, fields) => organization.createDraft(memberId, fields),
    async createInviteCode(_adminId, roles) {
      organization.rolesByInviteCode.set(INVITE_CODE, roles);
      return INVITE_CODE;
    },
    createUser: async () => `user-${organization.members.length}`,
    advanceClock(elapsedMs) {
      organization.now += elapsedMs;
    },
    runCommand: async (command, operationId) => runCommand(organization, command, operationId),
    async waitForState(assertState) {
      const state = organization.getState();
      assertState(state);
      return state;
    },
  };
}

test('every invariant holds in 2,000 random histories on the domain', async () => {
  const options = { seed: 4, numRuns: 2000, maxStepCount: 110 };

  const labels = await runHistories(createInMemorySystem, options);

  expect(EXPECTED_LABELS.filter((label) => !labels.has(label))).toEqual([]);
}, 600_000);
