import { deleteField, doc, setLogLevel, updateDoc } from 'firebase/firestore';

import type { Attachment } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';
import { createReceiptPdf } from '@/test/fixtures/receipt-files';
import { US_CAFE } from '@/test/fixtures/receipts';
import { type Company, createAdmin, createCompany } from '@/test/support/company';
import {
  callReadReceipt,
  fetchAttachment,
  uploadAndSubmit,
  uploadToDraft,
} from '@/test/support/receipts';

// The SDK logs every denied write.
setLogLevel('silent');

const PERMISSION_DENIED = { code: 'permission-denied' };

let company: Company;
let draftFile: Attachment;
let submittedFile: Attachment;

beforeAll(async () => {
  company = await createCompany();
  const pdf = await createReceiptPdf(US_CAFE);
  draftFile = await uploadToDraft(company.employee, pdf);
  submittedFile = await uploadAndSubmit(company.employee, pdf);
  await callReadReceipt(company.employee, draftFile);
  await callReadReceipt(company.employee, submittedFile);
});

test('the submitter gets the reading of a draft', async () => {
  expect((await fetchAttachment(company.employee, draftFile)).reading).toEqual(US_CAFE.expected);
});

test.each(['manager', 'finance', 'admin'] as const)(
  'the %s cannot get the reading of a draft',
  async (role) => {
    await expect(fetchAttachment(company[role], draftFile)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  },
);

test.each(['employee', 'manager', 'finance'] as const)(
  'the %s gets the reading of a submitted request',
  async (role) => {
    expect((await fetchAttachment(company[role], submittedFile)).reading).toEqual(US_CAFE.expected);
  },
);

test('a colleague cannot get the reading of a submitted request', async () => {
  const colleague = await company.hire('Lee Mora');
  await expect(fetchAttachment(colleague, submittedFile)).rejects.toMatchObject(PERMISSION_DENIED);
});

test('an admin of another organization cannot get a reading', async () => {
  const outsider = { ...(await createAdmin()), orgId: company.orgId };
  await expect(fetchAttachment(outsider, submittedFile)).rejects.toMatchObject(PERMISSION_DENIED);
});

describe.each(['employee', 'manager', 'admin'] as const)('the %s', (role) => {
  test.each([
    ['change', { 'reading.totalMinor': 999_900 }],
    ['delete', { reading: deleteField() }],
  ])('cannot %s a reading', async (_action, update) => {
    for (const { requestId, id } of [draftFile, submittedFile]) {
      const ref = doc(company[role].firestore, paths.attachments(company.orgId, requestId), id);
      await expect(updateDoc(ref, update)).rejects.toMatchObject(PERMISSION_DENIED);
    }
  });
});
