import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { submit } from '@/dev/client/requests';
import { createAdmin, createCompany } from '@/test/support/company';
import { renderApp } from '@/test/support/render-app';

const TABLET = { width: 1366, height: 1024, scale: 2, fontScale: 1 };
const HALF_TABLET = { ...TABLET, width: 507 };

test('a tablet shows the side bar, the Inbox and the selected request together', async () => {
  const { manager, employee } = await createCompany();
  const request = await submit(employee, { type: 'advance', title: 'Site survey' });
  Dimensions.set({ window: TABLET, screen: TABLET });
  await renderApp(manager);

  await userEvent.press(await screen.findByRole('button', { name: 'Inbox, 1' }));
  await userEvent.press(await screen.findByRole('button', { name: /Site survey/ }));

  expect(await screen.findByRole('heading', { name: request.reference })).toBeVisible();
  expect(screen.getByRole('button', { name: /Site survey/, selected: true })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Inbox, 1', selected: true })).toBeVisible();
});

test('narrowing the window hides the list and keeps the unsaved edits of the detail', async () => {
  const admin = await createAdmin();
  Dimensions.set({ window: TABLET, screen: TABLET });
  await renderApp(admin, `/admin/members?selected=${admin.id}`);
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Finance/ }));

  await act(async () => Dimensions.set({ window: HALF_TABLET, screen: TABLET }));

  expect(screen.queryByRole('heading', { name: 'Members' })).toBeNull();
  expect(screen.getByRole('checkbox', { name: /^Finance/ })).toBeChecked();
});
