import { adminAuth, adminDb } from '../support/admin';

import { randomUUID } from 'node:crypto';

import { saveDraft, today, upload } from '@/dev/client/drafts';
import { approve, submit } from '@/dev/client/requests';
import { drawReceipt } from '@/dev/demo/receipt';
import { MAX_SIGN_IN_AGE_MS } from '@/domain/accounts/account';
import type { Attachment } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { deleteAccount } from '@/functions/src/accounts/delete-account';

import { type Company, createCompany, createPerson } from '../support/company';

async function hasDocument(path: string, id: string): Promise<boolean> {
  return (await adminDb.collection(path).doc(id).get()).exists;
}

describe('after an employee deletes their account', () => {
  let company: Company;
  let request: SubmittedRequest;
  let draftFile: Attachment;

  beforeAll(async () => {
    company = await createCompany();
    const { employee } = company;
    request = await submit(employee);
    await company.manager.run('addComment', { requestId: request.id, comment: 'Which client?' });
    const draft = await saveDraft(employee);
    const receipt = { merchant: 'Cafe', day: today(), currency: 'USD', items: { Lunch: 1200 } };
    draftFile = await upload(employee, draft.id, {
      name: 'a.jpg',
      bytes: await drawReceipt(receipt),
    });
    await adminDb.doc(`preferences/${employee.id}`).set({ theme: 'dark' });
    await employee.run('deleteAccount', {});
  });

  test('the Auth user is deleted', async () => {
    const lookup = adminAuth.getUser(company.employee.id);
    await expect(lookup).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('the member document keeps the name but not the address', async () => {
    const { orgId, admin, employee } = company;
    const member = await admin.read(paths.members(orgId), employee.id);
    expect(member).toMatchObject({ displayName: 'Dana Ito', email: '', active: false });
    expect(JSON.stringify(member)).not.toContain(employee.email.split('@')[0]);
  });

  test('drafts are deleted', async () => {
    expect(await hasDocument(paths.requests(company.orgId), draftFile.requestId)).toBe(false);
  });

  test('the files of drafts are deleted', async () => {
    const attachments = paths.attachments(company.orgId, draftFile.requestId);
    expect(await adminDb.collection(attachments).listDocuments()).toEqual([]);
  });

  test('activity entries are deleted', async () => {
    const activity = adminDb.collection(paths.activity(company.orgId, company.employee.id));
    expect((await activity.where('kind', '==', 'commented').get()).size).toBe(0);
  });

  test('preferences are deleted', async () => {
    expect(await hasDocument(paths.preferences(), company.employee.id)).toBe(false);
  });

  test('a submitted request can still be approved', async () => {
    const approved = await approve(company.manager, request);
    expect(approved).toMatchObject({ status: 'approved', submitterName: 'Dana Ito' });
  });

  test('an unexpired ID token is rejected', async () => {
    const input = { name: 'Other', currency: 'USD', displayName: 'Dana Ito' };
    await expect(company.employee.run('createOrganization', input)).rejects.toThrow('signedOut');
  });

  test('a repeated deleteAccount succeeds', async () => {
    await expect(company.employee.run('deleteAccount', {})).resolves.toBeNull();
  });
});

test('an account without an organization can be deleted', async () => {
  const person = await createPerson();
  await person.run('deleteAccount', {});
  await expect(adminAuth.getUser(person.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('the last admin cannot delete their account while other members remain', async () => {
  const { admin } = await createCompany();
  await expect(admin.run('deleteAccount', {})).rejects.toThrow('lastAdmin');
});

test('a sign-in older than MAX_SIGN_IN_AGE_MS is rejected', async () => {
  const { id, email } = await createPerson();
  const now = Date.now();
  const caller = { uid: id, email, authTime: (now - MAX_SIGN_IN_AGE_MS) / 1000 - 1 };
  const clock = { now, today: today(), utcOffsetMinutes: 0 };
  const deletion = deleteAccount({}, { ...clock, caller, orgId: null, operationId: randomUUID() });
  await expect(deletion).rejects.toThrow('passwordNeeded');
});
