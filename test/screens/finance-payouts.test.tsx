import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { reread } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { createCompany } from '@/test/support/company';
import { submitAndApprove, submitAndPayAdvance } from '@/test/support/finance';
import { renderApp, setOffline } from '@/test/support/render-app';

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

afterEach(() => setOffline(false));

test('the payout sheet records a claim with its offset', async () => {
  const company = await createCompany();
  const advance = await submitAndPayAdvance(company, 40_000);
  const claim = await submitAndApprove(company, {
    title: 'Hotel',
    amountMinor: 55_000,
    advanceId: advance.id,
  });
  await renderApp(company.finance, '/dashboard');

  await pressButton(/Hotel/);
  expect(await screen.findByText('$150.00')).toBeOnTheScreen();
  await userEvent.paste(screen.getByLabelText('Reference'), 'TX-1');
  await pressButton('Mark as paid');

  await screen.findByText('Nothing to pay');
  expect((await reread(company.finance, claim)).payout).toMatchObject({
    amountMinor: 55_000,
    reference: 'TX-1',
    offset: { advanceId: advance.id, amountMinor: 40_000 },
  });
});

test('the payout sheet refuses to pay offline', async () => {
  const company = await createCompany();
  await submitAndApprove(company, { title: 'Hotel' });
  await renderApp(company.finance, '/dashboard');
  await screen.findByText(/Hotel/);

  await setOffline(true);
  await pressButton(/Hotel/);
  await pressButton('Mark as paid');

  expect(await screen.findByText(/offline – try again when connected/)).toBeOnTheScreen();
});

test('Pay many pays the selected requests', async () => {
  const company = await createCompany();
  await submitAndApprove(company, { type: 'advance', amountMinor: 10_000 });
  await submitAndApprove(company, { type: 'advance', amountMinor: 25_000 });
  await renderApp(company.finance, '/finance/pay');

  await pressButton('Select all');
  await pressButton('Continue');
  await pressButton('Mark 2 as paid');

  await screen.findByText('2 of 2 marked as paid');
  expect(await company.finance.list(paths.payouts(company.orgId))).toHaveLength(2);
});

test('the system back action in the review of Pay many keeps the selection', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const company = await createCompany();
  await submitAndApprove(company, { type: 'advance', amountMinor: 10_000 });
  await renderApp(company.finance, '/finance/pay');
  await pressButton('Select all');
  await pressButton('Continue');
  await screen.findByText('Review payouts');

  await act(async () => addListenerSpy.mock.calls.findLast(([, listener]) => listener()));

  expect(await screen.findByText('1 selected · $100.00')).toBeOnTheScreen();
});
