import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
} from 'firebase/firestore';

import type { Person } from '@/dev/client/person';
import { ROOT } from '@/dev/stack/local-stacks';
import { fromStored, toStored } from '@/domain/instants';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';

import { isPermitted, listPermittedActors, sortActors } from './support/actors';
import { createRequestFixture, type RequestFixture } from './support/requests';
import { COLLECTION_ROWS, listCollectionsWithoutRow } from './table/access-table';

let fixture: RequestFixture;
beforeAll(async () => {
  fixture = await createRequestFixture();
});

test('every collection in domain/paths.ts has a row', () => {
  const collectionPaths = Object.values(paths).map((getPath) => getPath('id', 'advance'));
  const collectionIds = collectionPaths.map((path) => path.replace(/.*\//, ''));

  expect(listCollectionsWithoutRow(collectionIds)).toEqual([]);
});

test('every collection in firestore.rules has a row', () => {
  const rules = readFileSync(`${ROOT}/firestore.rules`, 'utf8');
  const collectionIds = rules.match(/\w+(?=\/\{\w+\} \{$)/gm) ?? [];

  expect(collectionIds).toContain('requests');
  expect(listCollectionsWithoutRow(collectionIds)).toEqual([]);
});

const TITLED_ROWS = COLLECTION_ROWS.map(
  (row) => [[row.collectionId, row.variant].filter(Boolean).join(', '), row] as const,
);

test.each(TITLED_ROWS)('access to %s matches its row', async (_title, row) => {
  const ref = adminDb.doc(await row.getPath(fixture));
  if (!(await ref.get()).exists) await ref.set(row.sampleData ?? {});
  const data = fromStored<{ id?: string; revision?: number }>((await ref.get()).data() ?? {});

  // Writes use the stored data, so that the rules can deny them only because of the actor.
  function writeCopy({ firestore }: Person, id: string, revision: number): Promise<void> {
    const copy = { ...data, ...(data.id && { id }), ...(data.revision && { revision }) };
    return setDoc(doc(firestore, ref.parent.path, id), toStored(copy));
  }
  // Also tries the actor's uid as the document id, since some collections are keyed by uid.
  async function createCopy(person: Person): Promise<void> {
    if (await isPermitted(writeCopy(person, randomUUID(), 1))) return;
    await writeCopy(person, person.id, 1);
  }

  const actual = {
    collectionId: ref.parent.id,
    get: await listPermittedActors(fixture, ({ firestore }) =>
      getDocFromServer(doc(firestore, ref.path)),
    ),
    list: await listPermittedActors(fixture, ({ firestore }) =>
      getDocsFromServer(collection(firestore, ref.parent.path)),
    ),
    create: await listPermittedActors(fixture, createCopy),
    update: await listPermittedActors(fixture, async (person) => {
      const revision: number = (await ref.get()).get('revision') ?? 0;
      await writeCopy(person, ref.id, revision + 1);
    }),
    delete: await listPermittedActors(fixture, ({ firestore }) =>
      deleteDoc(doc(firestore, ref.path)),
    ),
  };

  expect(actual).toEqual({
    collectionId: row.collectionId,
    get: sortActors(row.get),
    list: sortActors(row.list),
    create: sortActors(row.create),
    update: sortActors(row.update),
    delete: sortActors(row.delete),
  });
});
