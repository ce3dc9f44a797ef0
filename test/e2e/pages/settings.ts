import type { Locator, Page } from '@playwright/test';

/** Matches the tab whatever its badge. With a badge, its name is for example "Activity, 2". */
export function getTab(page: Page, label: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${label}`) });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export class SettingsPage {
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  /** Matches a button or row whose name starts with `label`. */
  getButton(label: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${label}`) });
  }

  getDialogButton(name: string): Locator {
    return this.dialog.getByRole('button', { name, exact: true });
  }
}
