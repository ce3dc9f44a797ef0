import { createFields, mediaUrl, saveDraft } from '@/dev/client/drafts';
import { requestChanges, reread, resubmit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { invoicePdf } from '@/test/fixtures/pdfs';
import { adminDb } from '@/test/support/admin';
import { type Company, createAdmin, createCompany } from '@/test/support/company';

import { filesOf, outcomeOf } from './media-client';

let company: Company;
/** Each takes one chunk. */
let bill: Buffer;
let otherBill: Buffer;

beforeAll(async () => {
  [company, bill, otherBill] = await Promise.all([createCompany(), invoicePdf(1), invoicePdf(2)]);
});

async function draftWithBill(owner = company.employee) {
  const draft = await saveDraft(owner);
  const files = filesOf(owner, draft);
  expect(await files.put('bill', bill)).toBe('ok');

  async function submit() {
    await owner.run('submit', {
      requestId: draft.id,
      fields: createFields({ attachmentIds: ['bill'] }),
    });
    return reread(owner, draft);
  }
  return { draft, files, submit };
}

describe('who may', () => {
  test("a draft's files are its submitter's alone", async () => {
    const { draft, files } = await draftWithBill();
    const outsider = { ...(await createAdmin()), orgId: company.orgId };

    for (const [person, reason] of [
      [company.manager, 'notFound'],
      [company.admin, 'notFound'],
      [outsider, 'notMember'],
    ] as const) {
      const { get, put, remove } = filesOf(person, draft);
      expect([await get('bill'), await put('more', bill), await remove('bill')]).toEqual([
        reason,
        reason,
        reason,
      ]);
    }
    const url = mediaUrl(company.employee, draft.id, 'bill');
    expect(await outcomeOf(await fetch(url))).toBe('signedOut');
    expect(await outcomeOf(await fetch(url, { headers: { Authorization: 'Bearer x' } }))).toBe(
      'signedOut',
    );
    expect(await files.recordedIds()).toEqual(['bill']);
  });

  test('not even the submitter reaches the bytes through Firestore', async () => {
    const { files } = await draftWithBill();
    await expect(company.employee.list(`${files.request.path}/fileChunks`)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('those who may read a request see its submitted files, and change none', async () => {
    const { draft, files, submit } = await draftWithBill();
    await files.put('left-out', otherBill);
    await submit();

    for (const reader of [company.manager, company.finance, company.admin]) {
      const { get, put, remove } = filesOf(reader, draft);
      expect([await get('bill'), await get('left-out')]).toEqual(['ok', 'fileNotFound']);
      expect([await put('more', bill), await remove('left-out')]).toEqual([
        'notAllowed',
        'notAllowed',
      ]);
    }
    expect(await filesOf(await company.hire('Lee Mora'), draft).get('bill')).toBe('notFound');
  });

  test.each([
    ['deactivated', { active: false }],
    ['signedOut', { signInsValidFrom: Date.now() / 1000 + 3600 }],
  ])('a token stops working at once when its member is %s', async (reason, change) => {
    const person = await company.hire('Jo Berg');
    const { files } = await draftWithBill(person);
    await adminDb.collection(paths.members(person.orgId)).doc(person.id).update(change);

    expect(await files.get('bill')).toBe(reason);
  });
});

describe('sealing', () => {
  test('a submitted file outlives every later change to its request', async () => {
    const { draft, files, submit } = await draftWithBill();
    const pending = await submit();
    expect(await files.put('better', otherBill)).toBe('filesClosed');

    const sentBack = await requestChanges(company.manager, pending);
    expect(await files.put('bill', otherBill)).toBe('fileSealed');
    expect(await files.remove('bill')).toBe('fileSealed');
    expect(await files.put('better', otherBill)).toBe('ok');
    await resubmit(company.employee, sentBack, { attachmentIds: ['better'] });

    const { download } = filesOf(company.manager, draft);
    expect((await download('bill')).bytes).toEqual(bill);
    expect((await download('better')).bytes).toEqual(otherBill);
    expect(await files.chunkCount()).toBe(2);
  });

  test('of a submit and a removal at once, exactly one succeeds', async () => {
    const { files, submit } = await draftWithBill();
    const [submitted, removed] = await Promise.all([
      submit().then(
        () => true,
        () => false,
      ),
      files.remove('bill'),
    ]);

    expect([removed, await files.get('bill'), await files.chunkCount()]).toEqual(
      submitted ? ['fileSealed', 'ok', 1] : ['ok', 'fileNotFound', 0],
    );
  });
});

describe('repeats and races', () => {
  test('a repeated upload changes nothing, and other bytes cannot take its id', async () => {
    const { files, submit } = await draftWithBill();
    expect(await Promise.all([files.put('b', bill), files.put('b', bill)])).toEqual(['ok', 'ok']);
    expect(await files.put('b', otherBill)).toBe('fileIdUsed');
    await submit();

    expect(await files.put('bill', bill)).toBe('ok');
    expect((await files.download('b')).bytes).toEqual(bill);
    expect(await files.chunkCount()).toBe(2);
  });

  test('of twelve files at once ten are kept, and removing one makes room', async () => {
    const files = filesOf(company.employee, await saveDraft(company.employee));
    const outcomes = await Promise.all([...'abcdefghijkl'].map((id) => files.put(id, bill)));

    expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual([
      'tooManyFiles',
      'tooManyFiles',
    ]);
    expect(await files.chunkCount()).toBe(10);
    const [first = ''] = await files.recordedIds();
    expect([
      await files.remove(first),
      await files.remove(first),
      await files.put('m', bill),
    ]).toEqual(['ok', 'ok', 'ok']);
    expect(await files.chunkCount()).toBe(10);
  });

  test('an upload that arrives after its removal is not kept', async () => {
    const { files } = await draftWithBill();
    expect([await files.remove('slow'), await files.put('slow', bill)]).toEqual([
      'ok',
      'fileIdUsed',
    ]);
    expect(await files.chunkCount()).toBe(1);
  });

  test('a retry clears away what a crashed upload left', async () => {
    const { files } = await draftWithBill();
    await files.request.collection('fileChunks').add({ attachmentId: 'b', uploadId: 'crashed' });

    expect(await files.put('b', bill)).toBe('ok');
    expect(await files.chunkCount()).toBe(2);
  });

  test('deleting a draft leaves no bytes, even of an upload under way', async () => {
    const { draft, files } = await draftWithBill();
    await Promise.all([
      files.put('late', bill),
      company.employee.run('deleteDraft', { requestId: draft.id }),
    ]);

    expect(await files.request.listCollections()).toEqual([]);
  });
});
