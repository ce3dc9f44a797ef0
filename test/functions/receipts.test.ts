import { reread } from '@/dev/client/requests';
import { READING_RATE_LIMIT } from '@/domain/receipts/reading';
import { lockedPdf } from '@/test/fixtures/pdfs';
import { heicPhoto, receiptPhoto } from '@/test/fixtures/photos';
import {
  createReceiptPdf,
  createReceiptPhoto,
  createScannedPdf,
} from '@/test/fixtures/receipt-files';
import {
  GERMAN_INVOICE,
  INDIAN_RESTAURANT,
  US_CAFE,
  US_RESTAURANT_WITH_TIP,
} from '@/test/fixtures/receipts';
import { adminDb } from '@/test/support/admin';
import { type Company, createAdmin, createCompany } from '@/test/support/company';
import {
  callReadReceipt,
  fetchAttachment,
  uploadAndSubmit,
  uploadToDraft,
} from '@/test/support/receipts';

const BLANK_READING = {
  currency: null,
  totalMinor: null,
  taxMinor: null,
  date: null,
  merchant: null,
};

let company: Company;
/** It has a text layer, so reading it needs no OCR. */
let cafePdf: Buffer;

beforeAll(async () => {
  [company, cafePdf] = await Promise.all([createCompany(), createReceiptPdf(US_CAFE)]);
});

async function uploadAndRead(bytes: Buffer) {
  return callReadReceipt(company.employee, await uploadToDraft(company.employee, bytes));
}

describe('file types', () => {
  test.each([
    ['an American slip with a tip', 7, US_RESTAURANT_WITH_TIP],
    ['an Indian GST bill', 94, INDIAN_RESTAURANT],
    ['a German invoice', 175, GERMAN_INVOICE],
    ['an American cafe receipt', 268, US_CAFE],
  ])('reads a shadowed photo of %s rotated by %d°', async (_title, rotationDegrees, receipt) => {
    const photo = await createReceiptPhoto(receipt, { rotationDegrees, hasShadow: true });
    expect(await uploadAndRead(photo)).toEqual(receipt.expected);
  });

  test('reads a HEIC', async () => {
    expect(await uploadAndRead(await heicPhoto())).toMatchObject({ totalMinor: 850 });
  });

  test('reads the text layer of a PDF', async () => {
    expect(await uploadAndRead(await createReceiptPdf(GERMAN_INVOICE))).toEqual(
      GERMAN_INVOICE.expected,
    );
  });

  test('reads a scanned PDF by OCR', async () => {
    const scannedPdf = await createScannedPdf(await createReceiptPhoto(US_CAFE));
    expect(await uploadAndRead(scannedPdf)).toEqual(US_CAFE.expected);
  });

  test('returns blanks for a password-protected PDF', async () => {
    expect(await uploadAndRead(await lockedPdf())).toEqual(BLANK_READING);
  });

  test('returns blanks for a photo without text', async () => {
    expect(await uploadAndRead(await receiptPhoto([]))).toEqual(BLANK_READING);
  });
});

describe('storage', () => {
  test('adds the reading to the attachment and changes no other field', async () => {
    const attachment = await uploadAndSubmit(company.employee, cafePdf);
    await callReadReceipt(company.employee, attachment);
    expect(await fetchAttachment(company.employee, attachment)).toEqual({
      ...attachment,
      reading: US_CAFE.expected,
    });
  });

  test('a reading made after submission warns of a claim above the receipt', async () => {
    const attachment = await uploadAndSubmit(company.employee, cafePdf);
    await callReadReceipt(company.employee, attachment);
    const { warnings } = await reread(company.manager, { id: attachment.requestId });
    expect(warnings).toContainEqual({ kind: 'aboveReceiptTotal', receiptTotalMinor: 1845 });
  });

  test('a second call with another locale returns the first reading', async () => {
    const admin = await createAdmin({ currency: 'PHP' });
    const attachment = await uploadToDraft(admin, await createReceiptPdf({ text: '03/04/2026' }));
    await callReadReceipt(admin, attachment, 'en-PH');
    expect(await callReadReceipt(admin, attachment, 'en-GB')).toMatchObject({ date: '2026-03-04' });
  });
});

describe('access', () => {
  test('an approver may have a submitted file read', async () => {
    const attachment = await uploadAndSubmit(company.employee, cafePdf);
    expect(await callReadReceipt(company.manager, attachment)).toEqual(US_CAFE.expected);
  });

  test.each(['manager', 'finance', 'admin'] as const)(
    'refuses the file of a draft to the %s',
    async (role) => {
      const attachment = await uploadToDraft(company.employee, cafePdf);
      await expect(callReadReceipt(company[role], attachment)).rejects.toThrow('notFound');
    },
  );

  test('refuses a stored reading to a colleague', async () => {
    const attachment = await uploadAndSubmit(company.employee, cafePdf);
    await callReadReceipt(company.employee, attachment);
    await expect(callReadReceipt(await company.hire('Lee Mora'), attachment)).rejects.toThrow(
      'notFound',
    );
  });

  test('refuses a member of another organization', async () => {
    const attachment = await uploadAndSubmit(company.employee, cafePdf);
    await expect(callReadReceipt(await createAdmin(), attachment)).rejects.toThrow('notMember');
  });

  test('refuses a signed-out caller', async () => {
    const admin = await createAdmin();
    const attachment = await uploadToDraft(admin, cafePdf);
    await admin.auth.signOut();
    await expect(callReadReceipt(admin, attachment)).rejects.toThrow('signedOut');
  });

  test.each([
    ['storagePath', 'a/../b', 'en-US'],
    ['locale', 'a/b/c', 'not a locale'],
  ])('refuses a malformed %s', async (_field, storagePath, locale) => {
    await expect(callReadReceipt(company.employee, { storagePath }, locale)).rejects.toThrow(
      'invalidInput',
    );
  });
});

describe('rate limit', () => {
  /** Returns a new member who has made the last call that the limit allows. */
  async function exhaustQuota() {
    const person = await company.hire('Jo Berg');
    const uses = [{ at: Date.now(), count: READING_RATE_LIMIT.max - 1 }];
    await adminDb.doc(`rateLimits/${READING_RATE_LIMIT.name}-${person.id}`).set({ uses });
    const attachment = await uploadToDraft(person, cafePdf);
    await callReadReceipt(person, attachment);
    return { person, attachment };
  }

  test('refuses a new reading over the limit', async () => {
    const { person } = await exhaustQuota();
    await expect(callReadReceipt(person, await uploadToDraft(person, cafePdf))).rejects.toThrow(
      'tooManyAttempts',
    );
  });

  test('still returns a stored reading', async () => {
    const { person, attachment } = await exhaustQuota();
    expect(await callReadReceipt(person, attachment)).toEqual(US_CAFE.expected);
  });

  test('does not affect other members', async () => {
    await exhaustQuota();
    expect(await uploadAndRead(cafePdf)).toEqual(US_CAFE.expected);
  });
});
