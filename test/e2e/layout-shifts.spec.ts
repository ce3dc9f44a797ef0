import { openView } from '@/dev/views/view';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';
import { submitAndApprove, submitAndPayAdvance } from '@/test/support/finance';
import { recordMovedControls } from '@/test/support/layout-shifts';

// A tap is lost if its control moves between the press and the release.
for (const [screenName, user, path, expectedText] of [
  ['Home', 'employee', '/', 'Hotel'],
  ['a new admin’s Home', 'admin', '/', 'No requests yet'],
  ['a request', 'employee', '/requests/:approved', 'Add a comment'],
  ['the Dashboard', 'finance', '/dashboard', 'Money out'],
] as const) {
  test(`no control moves while ${screenName} loads`, async ({ open }) => {
    const company = await createCompany();
    await submitAndPayAdvance(company, 80_000);
    await submitAndApprove(company, { title: 'Hotel' });
    const page = await open(company[user], 'about:blank');
    const movedControls = await recordMovedControls(page);

    await openView(page, { path, expectedText }, company);
    await page.evaluate(() => new Promise(requestAnimationFrame));

    expect([...movedControls]).toEqual([]);
  });
}
