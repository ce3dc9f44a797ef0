import { screen, userEvent } from '@testing-library/react-native';

import { submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { createAdmin, createCompany } from '@/test/support/company';
import { renderApp } from '@/test/support/render-app';

async function pressButton(name: string | RegExp): Promise<void> {
  // A dialog renders after the screen that it covers, so the last match is the topmost.
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons.at(-1)!);
}

test('saves a workflow with an added stage', async () => {
  const admin = await createAdmin();
  await renderApp(admin, '/admin/workflows');

  await pressButton('Add stage');
  await userEvent.paste(screen.getByLabelText('Stage name'), 'Director');
  await userEvent.paste(screen.getByLabelText('Minimum amount (USD)'), '5000');
  await pressButton('Add member');
  await pressButton(/Ada Novak/);
  await pressButton('Done');
  await screen.findByText('Ada Novak · from $5,000.00');
  await pressButton('Save workflow');

  expect(await screen.findByText('Workflow saved')).toBeOnTheScreen();
  expect((await admin.read(paths.workflows(admin.orgId), 'reimbursement')).stages).toMatchObject([
    { name: 'Manager' },
    { name: 'Director', approverIds: [admin.id], minAmountMinor: 500_000 },
  ]);
});

test('deactivates a member after confirming the number of approvals to reroute', async () => {
  const { admin, manager, employee } = await createCompany();
  await submit(employee, { type: 'advance' });
  await renderApp(admin, `/admin/members/${manager.id}`);

  await pressButton('Deactivate');
  expect(await screen.findByText(/1 pending approval will move to the admins/)).toBeOnTheScreen();
  await pressButton('Deactivate');

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

test('asks for confirmation before leaving unsaved member edits', async () => {
  const admin = await createAdmin();
  await renderApp(admin, `/admin/members/${admin.id}`);
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Finance/ }));

  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Keep editing');

  expect(screen.getByRole('checkbox', { name: /^Finance/ })).toBeChecked();
});

test('saves a category limit', async () => {
  await renderApp(await createAdmin(), '/admin/organization');

  await pressButton('Meals');
  await userEvent.paste(screen.getByLabelText('Limit (USD)'), '75');
  await pressButton('Save');

  expect(await screen.findByText('Limit $75.00')).toBeOnTheScreen();
});
