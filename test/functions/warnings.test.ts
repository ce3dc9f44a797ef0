import { type FileToUpload, saveDraft, upload } from '@/dev/client/drafts';
import {
  approve,
  pay,
  reject,
  requestChanges,
  resubmit,
  submit,
  withdraw,
} from '@/dev/client/requests';
import { receiptPhoto } from '@/test/fixtures/photos';
import { type Company, createCompany } from '@/test/support/company';

let company: Company;
let file: FileToUpload;

beforeEach(async () => {
  company = await createCompany();
  file = { name: 'lunch.jpg', bytes: await receiptPhoto() };
});

describe('duplicates', () => {
  test('a file in the pending request of a colleague warns with only its reference', async () => {
    const { reference } = await submit(company.manager, {}, [file]);

    const { warnings } = await submit(company.employee, {}, [{ ...file, name: 'renamed.jpg' }]);

    expect(warnings).toEqual([{ kind: 'duplicateFile', reference }]);
  });

  test('a file in a paid request warns', async () => {
    const { employee, manager, finance } = company;
    const { reference } = await pay(
      finance,
      await approve(manager, await submit(employee, {}, [file])),
    );

    const { warnings } = await submit(employee, { amountMinor: 100 }, [file]);

    expect(warnings).toEqual([{ kind: 'duplicateFile', reference }]);
  });

  test('the same person, date and amount warns', async () => {
    const { reference } = await submit(company.employee, { title: 'Taxi' });

    const { warnings } = await submit(company.employee, { title: 'Cab' });

    expect(warnings).toEqual([{ kind: 'duplicateExpense', reference }]);
  });

  test('a rejected request is not a duplicate', async () => {
    await reject(company.manager, await submit(company.employee, {}, [file]));

    expect((await submit(company.employee, {}, [file])).warnings).toEqual([]);
  });

  test('a withdrawn request is not a duplicate', async () => {
    await withdraw(company.employee, await submit(company.employee, {}, [file]));

    expect((await submit(company.employee, {}, [file])).warnings).toEqual([]);
  });

  test('a draft is not a duplicate', async () => {
    await upload(company.employee, (await saveDraft(company.employee)).id, file);

    expect((await submit(company.employee, {}, [file])).warnings).toEqual([]);
  });

  test('a resubmitted request is not a duplicate of itself', async () => {
    const returned = await requestChanges(
      company.manager,
      await submit(company.employee, {}, [file]),
    );

    expect((await resubmit(company.employee, returned)).warnings).toEqual([]);
  });
});

describe('category limit', () => {
  const limitMinor = 10_000;

  beforeEach(async () => {
    const travel = { id: 'travel', name: 'Travel', ledgerCode: '', archived: false };
    await company.admin.run('saveCategory', { ...travel, limitMinor });
  });

  test('an amount above the limit warns', async () => {
    const { warnings } = await submit(company.employee, { amountMinor: limitMinor + 1 }, [file]);

    expect(warnings).toEqual([{ kind: 'aboveCategoryLimit', limitMinor }]);
  });

  test('resubmitting at the limit removes the warning', async () => {
    const request = await submit(company.employee, { amountMinor: limitMinor + 1 }, [file]);
    const returned = await requestChanges(company.manager, request);

    const { warnings } = await resubmit(company.employee, returned, { amountMinor: limitMinor });

    expect(warnings).toEqual([]);
  });

  test('a warning does not block the approval', async () => {
    const request = await submit(company.employee, { amountMinor: limitMinor + 1 }, [file]);

    expect((await approve(company.manager, request)).status).toBe('approved');
  });
});
