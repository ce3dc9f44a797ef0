import { approve, pay, submit } from '@/dev/client/requests';
import { invoicePdf } from '@/test/fixtures/pdfs';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';

import { getRequestPath, RequestPage } from './pages/request';

test('finance: the printed record has the fields, the timeline and every receipt page', async ({
  open,
}) => {
  const { employee, manager, finance } = await createCompany();
  const request = await submit(employee, { title: '<b>Hotel</b> & Café' }, [
    { name: 'lunch.jpg', bytes: await receiptPhoto() },
    { name: 'hotel.pdf', bytes: await invoicePdf(2) },
  ]);
  await pay(finance, await approve(manager, request, 'Fine by me'), { reference: 'TX-4471' });
  const page = await open(finance, getRequestPath(request));
  // Headless Chromium has no print dialog, so record the call instead.
  await page.addInitScript(() => {
    window.print = () => document.body.setAttribute('data-printed', 'true');
  });

  await new RequestPage(page).selectMenuItem('Save as PDF');

  const record = page.frameLocator('iframe').locator('body[data-printed]');
  await expect(record.locator('h1')).toHaveText('<b>Hotel</b> & Café');
  await expect(record).toContainText(/Dana Ito.*TX-4471.*Submitted.*Fine by me.*Paid/s);
  const loadedStates = await record
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth > 0));
  expect(loadedStates).toEqual([true, true, true]);
});
