import { fireEventAsync, screen } from '@testing-library/react-native';

import { createAdmin } from '../support/company';
import { renderApp } from '../support/render-app';

test('the app opens at the link that launched it, and its tabs work', async () => {
  await renderApp(await createAdmin(), '/settings');
  expect(
    await screen.findByRole(/button|tab/, { name: /^Settings/, selected: true }),
  ).toBeVisible();

  // `userEvent.press` holds the tab down, and a slow render meanwhile makes that a long press.
  await fireEventAsync.press(screen.getByRole(/button|tab/, { name: /^Home/ }));
  expect(await screen.findByRole(/button|tab/, { name: /^Home/, selected: true })).toBeVisible();
});
