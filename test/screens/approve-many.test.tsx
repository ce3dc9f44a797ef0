import { screen, userEvent } from '@testing-library/react-native';

import { submitAdvances } from '@/test/fixtures/advances';
import { createCompany } from '@/test/support/company';
import { renderApp, setOffline } from '@/test/support/render-app';

beforeEach(async () => {
  const { employee, manager } = await createCompany();
  await submitAdvances(employee, 3);
  await renderApp(manager, '/inbox');
  await userEvent.press(await screen.findByRole('button', { name: 'Select' }));
  await userEvent.press(screen.getByRole('button', { name: 'Select all' }));
});

afterEach(() => setOffline(false));

test('an unchecked request is left in the Inbox', async () => {
  await userEvent.press(screen.getByRole('checkbox', { name: /Trip 2/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Approve 2' }));
  await userEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('1 to review · $2.00')).toBeOnTheScreen();
});

test('approving offline shows the offline message and keeps the selection', async () => {
  await setOffline(true);

  await userEvent.press(screen.getByRole('button', { name: 'Approve 3' }));
  await userEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(await screen.findByText("You're offline – try again when connected.")).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});
