import type { Locator, Page } from '@playwright/test';

import { RequestPage } from './request';

export class InboxPage {
  readonly heading: Locator;
  readonly emptyState: Locator;

  constructor(readonly page: Page) {
    this.heading = page.getByRole('heading', { name: 'Inbox', exact: true });
    this.emptyState = page.getByText('Nothing to review.', { exact: true });
  }

  /** `text` is any part of the row's text, such as the request's title. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text });
  }

  /** A row while the Inbox is in selection mode. */
  getCheckbox(text: string): Locator {
    return this.page.getByRole('checkbox', { name: text });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async showList(name: 'Waiting for me' | 'Reviewed'): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async openRequest(text: string): Promise<RequestPage> {
    await this.getRow(text).click();
    return new RequestPage(this.page);
  }
}
