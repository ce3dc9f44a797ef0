import type { CommandName } from '@/domain/commands';
import { MINUTE_MS } from '@/domain/days';

import type { Choices } from './generators/choices';
import type { HistoryStep } from './generators/history';

// Indexes into INITIAL_MEMBERS.
const BRUNO = 1;
const CHEN = 2;
const DANA = 3;
const EMEKA = 4;

const DEFAULT_CHOICES: Choices = {
  actorIndex: 0,
  targetIndex: 0,
  secondIndex: 0,
  amountMinor: 80_000,
  type: 'advance',
  roles: ['approver'],
  stages: [{ approverIndexes: [], minAmountMinor: null }],
  dayCount: 0,
  elapsedMs: MINUTE_MS,
  isAnyActor: false,
  isAnyStatus: false,
  isStale: false,
  isEdgeCase: false,
  isRetried: false,
};

const STEPS: [CommandName, Partial<Choices>?][] = [
  ['submit', { actorIndex: DANA, amountMinor: 500_000 }],
  ['approve', { isStale: true }],
  ['approve'],
  ['pay'],
  ['recordReturn'],
  ['correctPayout', { dayCount: 35 }],

  ['submit', { type: 'reimbursement' }],
  ['addComment'],
  ['sendReminder'],
  ['requestChanges'],
  ['resubmit'],
  ['setAbsence', { targetIndex: BRUNO, dayCount: 35 }],
  ['approveMany'],
  ['payMany'],
  ['exportCsvPage'],

  ['submit'],
  ['reassignRequest', { secondIndex: CHEN }],
  ['reject'],

  ['submit'],
  ['setActive', { targetIndex: BRUNO }],
  ['withdraw'],

  ['createOrganization'],
  ['deleteDraft'],
  ['renameOrganization'],
  ['saveCategory'],
  ['saveWorkflow'],
  ['setRoles', { targetIndex: EMEKA }],
  ['setManager', { targetIndex: EMEKA }],
  ['setDisplayName'],
  ['createInvite'],
  ['revokeInvite'],
  ['lookUpInvitees'],
  ['importInvites'],
  ['joinOrganization'],
  ['leaveOrganization', { actorIndex: 1 }],
  ['deleteAccount', { actorIndex: 1 }],
];

/** A history in which every command is accepted, so that coverage does not depend on the seed. */
export const EXAMPLE_HISTORY: HistoryStep[] = STEPS.map(([name, overrides]) => ({
  name,
  choices: { ...DEFAULT_CHOICES, ...overrides },
}));
