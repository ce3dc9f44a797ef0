import { randomUUID } from 'node:crypto';
import { today } from '@/dev/client/drafts';
import { approve, pay, reject, reread, submit } from '@/dev/client/requests';
import { invoicePdf } from '@/test/fixtures/pdfs';
import { expect, test } from '@/test/support/browser';
import { type Company, createAdmin, createCompany } from '@/test/support/company';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';

const REQUEST_ID = randomUUID();
const NEW_REQUEST_PATH = `/requests/${REQUEST_ID}/edit`;

async function createOpenAdvance({ employee, manager, finance }: Company) {
  const advance = await submit(employee, {
    type: 'advance',
    title: 'Trade fair',
    amountMinor: 40_000,
  });
  return pay(finance, await approve(manager, advance));
}

async function fillValidReimbursement(editor: EditorPage): Promise<void> {
  await editor.fill({ amount: '550', title: 'Hotel' });
  await editor.attach({ name: 'bill.pdf', buffer: await invoicePdf() });
}

test('the editor names the reviewers for the typed amount', async ({ open }) => {
  const { employee } = await createCompany({ financeFromMinor: 500_000 });
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));

  await editor.fill({ amount: '800' });
  await expect(editor.text('Goes to Omar Diaz (Manager)')).toBeVisible();
  await editor.fill({ amount: '5000' });
  await expect(editor.text('Goes to Omar Diaz (Manager), then Farah Khan (Finance)')).toBeVisible();
});

test('the editor names the delegate of an absent reviewer', async ({ open }) => {
  const { employee, manager, finance } = await createCompany();
  await manager.run('setAbsence', {
    memberId: manager.id,
    absence: { delegateId: finance.id, until: today() },
  });
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));

  await expect(editor.text('Goes to Omar Diaz or Farah Khan (Manager)')).toBeVisible();
});

test('the editor warns if nobody can review', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));

  await expect(editor.text(/someone else has to be an approver/)).toBeVisible();
});

test('a rejected request is copied to a draft with its own files', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await reject(manager, await submit(employee, { title: 'Hotel' }));
  const editor = new EditorPage(await open(employee, `/requests/${request.id}`));

  await editor.button(/^Copy to/).click();
  await expect(editor.field('amount')).toHaveValue('1,250.00');
  await editor.fill({ title: 'Hotel, corrected' });
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Hotel', status: 'rejected', fileNames: ['receipt.jpg'] },
    { title: 'Hotel, corrected', status: 'pending', fileNames: ['receipt.jpg'] },
  ]);
});

test('Home shows an advance as open once it is paid', async ({ open }) => {
  const company = await createCompany();
  const home = new EditorPage(await open(company.employee));

  await createOpenAdvance(company);

  await expect(home.button(/^Trade fair To settle since .* \$400\.00$/)).toBeVisible();
  await expect(home.text('Advance to settle')).toBeVisible();
});

test('a reimbursement names an open advance', async ({ open }) => {
  const company = await createCompany();
  const advance = await createOpenAdvance(company);
  const editor = new EditorPage(await open(company.employee, NEW_REQUEST_PATH));
  await fillValidReimbursement(editor);

  await editor.field('advance').selectOption({ label: `Trade fair · ${advance.reference}` });
  await expect(editor.text(/^Up to \$400\.00 is settled/)).toBeVisible();
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await reread(company.employee, { id: REQUEST_ID })).toMatchObject({
    advanceId: advance.id,
  });
});

test('the collapsed foreign currency and tax fields are typed and submitted', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));
  await fillValidReimbursement(editor);

  await editor.button('Foreign currency').click();
  await editor.button(/^Paid in/).click();
  await editor.page.getByLabel(/^Search/).fill('yen');
  await editor.button(/^JPY/).click();
  await editor.button('Tax').click();
  await editor.fill({ originalAmount: '82,000', tax: '50' });
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await reread(employee, { id: REQUEST_ID })).toMatchObject({
    originalCurrency: 'JPY',
    originalAmountMinor: 82_000,
    taxMinor: 5000,
  });
});
