import { randomUUID } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore';

import { saveDraft } from '@/dev/client/drafts';
import { DEFAULT_PREFERENCES } from '@/domain/accounts/preferences';
import { toStored } from '@/domain/instants';
import { paths } from '@/domain/paths';
import { SUBMITTED_STATUSES } from '@/domain/requests/request';

import { isPermitted, listPermittedActors, MEMBERS } from './support/actors';
import { createRequestFixture, type RequestFixture } from './support/requests';

let fixture: RequestFixture;
beforeAll(async () => {
  fixture = await createRequestFixture();
});

function writeDraft<Data extends { id: string }>(
  draft: Data,
  { firestore } = fixture.owner,
): Promise<void> {
  return setDoc(doc(firestore, paths.requests(fixture.orgId), draft.id), toStored(draft));
}

/** Applies `overrides` to a valid draft, and tries it as a new document and as an update. */
async function tryDraftWrites(overrides: object): Promise<{ create: boolean; update: boolean }> {
  const draft = await saveDraft(fixture.owner);
  return {
    create: await isPermitted(writeDraft({ ...draft, id: randomUUID(), ...overrides })),
    update: await isPermitted(writeDraft({ ...draft, revision: 2, ...overrides })),
  };
}

const DENIED = { create: false, update: false };

describe('a draft', () => {
  test('can be created by every active member, as its submitter', async () => {
    const actual = await listPermittedActors(fixture, (person) =>
      writeDraft({ ...fixture.draft, id: randomUUID(), submitterId: person.id }, person),
    );
    expect(actual).toEqual(MEMBERS);
  });

  test('can be incomplete', async () => {
    const empty = { title: '', category: '', amountMinor: null, amountText: '', expenseDate: null };
    expect(await tryDraftWrites(empty)).toEqual({ create: true, update: true });
  });

  test.each(SUBMITTED_STATUSES)('cannot be synced with the status %s', async (status) => {
    expect(await tryDraftWrites({ status })).toEqual(DENIED);
  });

  test('cannot set any field that the server adds', async () => {
    const serverFields = Object.entries(fixture.paid).filter(([key]) => !(key in fixture.draft));
    expect(Object.fromEntries(serverFields)).toHaveProperty('currentApproverIds');

    for (const [key, value] of serverFields) {
      expect({ key, ...(await tryDraftWrites({ [key]: value })) }).toEqual({ key, ...DENIED });
    }
  });

  test('cannot omit a field', async () => {
    const { id: _id, ...fields } = fixture.draft;
    for (const omittedKey of Object.keys(fields)) {
      const entries = Object.entries(fields).filter(([key]) => key !== omittedKey);
      const draft = { ...Object.fromEntries(entries), id: randomUUID() };
      expect([omittedKey, await isPermitted(writeDraft(draft))]).toEqual([omittedKey, false]);
    }
  });

  test('cannot have a field of the wrong type', async () => {
    const { id: _id, ...fields } = fixture.draft;
    for (const key of Object.keys(fields)) {
      const actual = await tryDraftWrites({ [key]: { nested: true } });
      expect({ key, ...actual }).toEqual({ key, ...DENIED });
    }
  });

  test.each([
    ['another submitterId', { submitterId: 'someone-else' }],
    ['another orgId', { orgId: 'another-organization' }],
    ['another currency', { currency: 'KWD' }],
    ['a fractional amountMinor', { amountMinor: 10.5 }],
    ['a non-consecutive revision', { revision: 7 }],
    ['a title of 1,001 characters', { title: 'x'.repeat(1001) }],
    ['a description of 20,001 characters', { description: 'x'.repeat(20_001) }],
    ['a malformed expenseDate', { expenseDate: 'yesterday' }],
    ['11 attachmentIds', { attachmentIds: [...'abcdefghijk'] }],
    ['a path as an attachment id', { attachmentIds: ['../other/file'] }],
    ['an object as an attachment id', { attachmentIds: [{ nested: true }] }],
    ['an id that idSchema rejects', { id: 'two words' }],
  ])('cannot have %s', async (_description, overrides) => {
    expect(await tryDraftWrites(overrides)).toEqual(DENIED);
  });

  test('cannot be overwritten by another member as their own', async () => {
    const { owner, admin } = fixture;
    const draft = { ...(await saveDraft(owner)), revision: 2, submitterId: admin.id };
    expect(await isPermitted(writeDraft(draft, admin))).toBe(false);
  });

  test.each(['pending', 'changesRequested', 'paid'] as const)(
    'cannot overwrite a %s request',
    async (requestName) => {
      const { id, revision } = fixture[requestName];
      const draft = { ...fixture.draft, id, revision: revision + 1 };
      expect(await isPermitted(writeDraft(draft))).toBe(false);
    },
  );

  test('cannot reuse the id of a deleted draft', async () => {
    const draft = await saveDraft(fixture.owner);
    await fixture.owner.run('deleteDraft', { requestId: draft.id });

    const actual = await listPermittedActors(fixture, (person) =>
      writeDraft({ ...draft, submitterId: person.id }, person),
    );
    expect(actual).toEqual([]);
  });
});

test.each([
  [DEFAULT_PREFERENCES, true],
  [{ theme: 'neon' }, false],
  [{ mailEnabled: 'no' }, false],
  [{ activityReadAt: 'today' }, false],
  [{ theme: 'dark', roles: ['admin'] }, false],
])('writing the preferences %j is permitted: %s', async (preferences, expected) => {
  const { firestore, id } = fixture.owner;
  const write = setDoc(doc(firestore, paths.preferences(), id), toStored(preferences));
  expect(await isPermitted(write)).toBe(expected);
});
