import { today } from '@/dev/client/drafts';
import { approve, reject, requestChanges, resubmit, submit } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';

import { InboxPage } from './pages/inbox';
import { getRequestPath, RequestPage } from './pages/request';

test('review: a duplicate receipt warns the reviewer but not the submitter', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const files = [{ name: 'lunch.jpg', bytes: await receiptPhoto() }];
  const original = await submit(employee, { title: 'Lunch', amountMinor: 850 }, files);
  const duplicate = await submit(employee, { title: 'Soup', amountMinor: 800 }, files);
  const expectedWarning = `Same file as in ${original.reference}`;

  const inbox = new InboxPage(await open(manager, '/inbox'));
  await expect(inbox.getRow('Possible duplicate')).toHaveText([/Soup/]);
  const review = await inbox.openRequest('Soup');
  await expect(review.page.getByText(expectedWarning)).toBeVisible();

  const detail = new RequestPage(await open(employee, getRequestPath(duplicate)));
  await expect(detail.getStatus('Pending')).toBeVisible();
  await expect(detail.page.getByText(expectedWarning)).toBeHidden();
});

test('review: a question and its answer appear on both timelines', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const path = getRequestPath(await submit(employee));
  const review = new RequestPage(await open(manager, path));
  const detail = new RequestPage(await open(employee, path));

  await review.addComment('Which client was this?');
  await expect(detail.events.last()).toHaveText(/Omar Diaz.*Which client was this\?/);
  await detail.addComment('Northwind');

  await expect(review.events.last()).toHaveText(/Dana Ito.*Northwind/);
  await expect(review.getButton('Approve')).toBeEnabled();
});

test('review: the submitter sends one reminder a day', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const path = getRequestPath(await submit(employee));
  const review = new RequestPage(await open(manager, path));
  const detail = new RequestPage(await open(employee, path));

  await detail.getButton('Remind').click();

  await expect(review.events.last()).toHaveText(/^Reminder sent · Manager.*Dana Ito/);
  await expect(detail.getButton('Reminded')).toBeDisabled();
});

test('review: an admin reassigns a request with a logged reason', async ({ open }) => {
  const { admin, employee, manager, finance } = await createCompany();
  const request = await submit(employee);
  const managerInbox = new InboxPage(await open(manager, '/inbox'));
  const financeInbox = new InboxPage(await open(finance, '/inbox'));
  await expect(managerInbox.getRow(request.title)).toBeVisible();
  const detail = new RequestPage(await open(admin, getRequestPath(request)));

  await detail.selectMenuItem('Reassign');
  await detail.getDialogButton(/^New approver/).click();
  await detail.getDialogButton(/^Farah Khan/).click();
  await detail.getDialogButton('Reassign').click();
  await expect(detail.alert).toHaveText('A comment is required');
  await detail.dialog.getByRole('textbox', { name: 'Reason' }).fill('Omar was on the trip');
  await detail.getDialogButton('Reassign').click();

  await expect(detail.events.last()).toHaveText(
    /^Reassigned.*Ada Novak.*Moved to Farah Khan.*Omar was on the trip/,
  );
  await expect(financeInbox.getRow(request.title)).toBeVisible();
  await expect(managerInbox.emptyState).toBeVisible();
});

test('review: a resubmitted request shows the reviewer what changed', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee, { amountMinor: 41_200 });
  await resubmit(employee, await requestChanges(manager, request, 'No minibar'), {
    amountMinor: 39_000,
  });

  const page = await open(manager, getRequestPath(request));

  await expect(page.getByRole('group', { name: 'Since it was sent back' })).toHaveText(
    /No minibar.*Amount: \$412\.00 → \$390\.00$/,
  );
});

test('review: the Inbox lists the oldest request first, and its tab shows the count', async ({
  open,
}) => {
  const { employee, manager } = await createCompany();
  await submit(employee, { title: 'Older', amountMinor: 1_000 });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  await expect(inbox.page.getByLabel('Inbox, 1')).toBeVisible();

  await submit(employee, { title: 'Newer', amountMinor: 2_000 });

  await expect(inbox.getRow('Dana Ito')).toHaveText([/Older/, /Newer/]);
  await expect(inbox.page.getByLabel('Inbox, 2')).toBeVisible();
});

test('review: an advance that is needed tomorrow is marked in the Inbox', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const { title } = await submit(employee, { type: 'advance', neededBy: addDays(today(), 1) });

  const inbox = new InboxPage(await open(manager, '/inbox'));

  await expect(inbox.getRow(title)).toContainText('Advance · needed tomorrow');
});

test('review: the Reviewed list shows only the requests that I decided', async ({ open }) => {
  const { employee, manager } = await createCompany();
  await approve(manager, await submit(employee, { title: 'Hotel' }));
  await reject(manager, await submit(employee, { title: 'Minibar' }));
  await submit(employee, { title: 'Taxi' });
  const inbox = new InboxPage(await open(manager, '/inbox'));

  await inbox.showList('Reviewed');

  await expect(inbox.getRow('Dana Ito')).toHaveText([/Minibar.*Rejected/, /Hotel.*Approved/]);
});

test('review: a covered request leaves the Inbox of the delegate when the absence ends', async ({
  open,
}) => {
  const { employee, manager, finance } = await createCompany();
  const absence = { delegateId: finance.id, until: addDays(today(), 1) };
  await manager.run('setAbsence', { memberId: manager.id, absence });
  const { title, delegations } = await submit(employee);
  const inbox = new InboxPage(await open(finance, '/inbox'));
  await expect(inbox.getRow(title)).toContainText('For Omar Diaz');

  await inbox.page.clock.setFixedTime(Math.max(...delegations.map(({ endsAt }) => endsAt)));
  await inbox.page.reload();

  await expect(inbox.emptyState).toBeVisible();
});

test('review: a foreign amount is shown with its implied rate and the tax', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee, {
    amountMinor: 41_200,
    originalAmountMinor: 38_000,
    originalCurrency: 'EUR',
    taxMinor: 2_695,
  });

  const page = await open(manager, getRequestPath(request));

  await expect(page.getByRole('main')).toContainText(
    /Original amount€380\.00Implied rate1 EUR = 1\.0842 USDTax included\$26\.95/,
  );
});

test('review: a wide screen shows the Inbox, the request and its receipt together', async ({
  open,
}) => {
  const { employee, manager } = await createCompany();
  const { title } = await submit(employee);
  const inbox = new InboxPage(
    await open(manager, '/inbox', { viewport: { width: 1280, height: 800 } }),
  );

  const review = await inbox.openRequest(title);

  await expect(review.summary).toBeInViewport();
  await expect(review.page.getByRole('img', { name: 'receipt.jpg' })).toBeInViewport();
  await expect(inbox.getRow(title)).toBeInViewport();
});

test('review: an amount above the category limit shows the limit', async ({ open }) => {
  const { admin, employee, manager } = await createCompany();
  const travel = { id: 'travel', name: 'Travel', ledgerCode: '', archived: false };
  await admin.run('saveCategory', { ...travel, limitMinor: 10_000 });
  await submit(employee, { category: 'travel', amountMinor: 10_001 });

  const review = await new InboxPage(await open(manager, '/inbox')).openRequest('Over the limit');

  await expect(review.page.getByText('Over this category’s limit of $100.00')).toBeVisible();
});

test('review: the note of an approval appears on the timeline', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const path = getRequestPath(await submit(employee));
  const detail = new RequestPage(await open(employee, path));
  const review = new RequestPage(await open(manager, path));

  await review.selectMenuItem('Approve with a note');
  await review.submitDialog('Approve', 'Fine by me');

  await expect(detail.events.last()).toHaveText(/^Approved · Manager.*Fine by me/);
});
