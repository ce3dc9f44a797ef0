import { act, screen, userEvent, within } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

import { reread, submit, withdraw } from '@/dev/client/requests';
import type { SubmittedRequest } from '@/domain/requests/request';
import { type Company, createCompany } from '@/test/support/company';
import { renderApp, setOffline } from '@/test/support/render-app';

let company: Company;
let request: SubmittedRequest;

beforeEach(async () => {
  company = await createCompany();
  request = await submit(company.employee, { type: 'advance', title: 'Trade fair' });
});

afterEach(() => setOffline(false));

async function pressButton(
  name: string | RegExp,
  scope: ReturnType<typeof within> = screen,
): Promise<void> {
  await userEvent.press(await scope.findByRole('button', { name, disabled: false }));
}

/** iOS shows a native action sheet, so its callback is invoked directly. */
async function selectMenuItem(label: string): Promise<void> {
  if (Platform.OS === 'ios') {
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementationOnce(({ options }, onSelect) => onSelect(options.indexOf(label)));
  }
  await pressButton('More actions');
  if (Platform.OS === 'android') await pressButton(label);
}

test('approving from the Inbox returns to the Inbox', async () => {
  await renderApp(company.manager, '/inbox');

  await pressButton(/Trade fair/);
  await pressButton('Approve');

  expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen();
  expect((await reread(company.employee, request)).status).toBe('approved');
});

test('requesting changes with an empty comment shows an error at the field', async () => {
  await renderApp(company.manager, `/requests/${request.id}`);
  await pressButton('Request changes');
  const dialog = within(screen.getByLabelText('What should change?'));

  await pressButton('Request changes', dialog);

  expect(await dialog.findByText('A comment is required')).toBeOnTheScreen();
});

test('rejecting with a comment returns to the Inbox without a discard prompt', async () => {
  await renderApp(company.manager, `/requests/${request.id}`);
  await pressButton('Reject');
  const dialog = within(screen.getByLabelText('Reject this request?'));

  await userEvent.paste(dialog.getByLabelText('Comment'), 'Cancelled event');
  await pressButton('Reject', dialog);

  expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen();
  expect((await reread(company.employee, request)).status).toBe('rejected');
});

test('an open dialog keeps its comment when the request is updated', async () => {
  await renderApp(company.manager, `/requests/${request.id}`);
  await pressButton('Reject');
  await userEvent.paste(screen.getByLabelText('Comment'), 'Cancelled event');

  await act(() => withdraw(company.employee, request));

  await screen.findByText('Ended at stage 1 of 1');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Cancelled event');
});

test('approving offline shows the offline message', async () => {
  await renderApp(company.manager, `/requests/${request.id}`);
  await screen.findByText('Submitted');
  await setOffline(true);

  await pressButton('Approve');

  expect(await screen.findByText("You're offline – try again when connected.")).toBeOnTheScreen();
});

test('a request opens from the copy in the list when its listener has no data', async () => {
  await renderApp(company.manager, '/inbox');
  await screen.findByText('Trade fair');
  await setOffline(true);

  await pressButton(/Trade fair/);

  expect(await screen.findByText('Stage 1 of 1 · Manager')).toBeOnTheScreen();
});

test('an admin reassigns a request from the menu', async () => {
  await renderApp(company.admin, `/requests/${request.id}`);

  await selectMenuItem('Reassign');
  await pressButton('New approver');
  await pressButton(/Farah Khan/);
  await userEvent.paste(screen.getByLabelText('Reason'), 'Omar is on the trip');
  await pressButton('Reassign');

  expect(await screen.findByText('Moved to Farah Khan')).toBeOnTheScreen();
});
