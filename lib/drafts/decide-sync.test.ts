import { createForm } from '@/domain/requests/draft';
import { createPendingRequest } from '@/test/fixtures/domain';

import { decideSync } from './decide-sync';
import { createDraftDocument, type LocalDraft } from './local-draft';

const submitted = { ...createPendingRequest(), revision: 2 };

const synced: LocalDraft = {
  id: submitted.id,
  uid: submitted.submitterId,
  orgId: submitted.orgId,
  currency: 'USD',
  form: createForm(submitted, 'en-US'),
  locale: 'en-US',
  untouchedDefaults: {},
  files: [],
  removedIds: [],
  createdAt: 1,
  updatedAt: 1,
  baseRevision: 1,
  edited: false,
  pushes: [],
  sentBack: false,
  deleted: false,
  spareId: 'spare',
};
const edited: LocalDraft = {
  ...synced,
  form: { ...synced.form, tax: '5' },
  edited: true,
  updatedAt: 2,
};
const deleted: LocalDraft = { ...synced, deleted: true };

const unchanged = createDraftDocument(synced, 0);
const editedElsewhere = { ...unchanged, title: 'Train', revision: 2, updatedAt: 3 };

const LOCAL_STATES = { synced, edited, deleted };
const SERVER_STATES = { unchanged, edited: editedElsewhere, submitted, deleted: null };

test.each([
  ['synced', 'unchanged', 'keep'],
  ['synced', 'edited', 'pull'],
  ['synced', 'submitted', 'drop'],
  ['synced', 'deleted', 'drop'],
  ['edited', 'unchanged', 'push'],
  ['edited', 'edited', 'keepBoth'],
  ['edited', 'submitted', 'keepBoth'],
  ['edited', 'deleted', 'keepBoth'],
  ['deleted', 'unchanged', 'delete'],
  ['deleted', 'edited', 'drop'],
  ['deleted', 'submitted', 'drop'],
  ['deleted', 'deleted', 'drop'],
] as const)('local %s and server %s gives %s', (local, server, expected) => {
  expect(decideSync(LOCAL_STATES[local], SERVER_STATES[server])).toBe(expected);
});

test('a push whose response was lost is not a conflict', () => {
  const server = createDraftDocument(edited);
  const editedAgain = { ...edited, form: { ...edited.form, tax: '6' }, pushes: [server.updatedAt] };
  expect(decideSync(editedAgain, server)).toBe('push');
});

test('an edit that differs from the submission only in formatting is dropped', () => {
  const form = { ...synced.form, title: ' Taxi ', amount: '100', originalCurrency: 'EUR' };
  expect(decideSync({ ...edited, form }, submitted)).toBe('drop');
});

test('an edit to a returned request is not pushed', () => {
  const returned = { ...submitted, status: 'changes_requested' as const };
  expect(decideSync({ ...edited, sentBack: true, baseRevision: 2 }, returned)).toBe('keep');
});
