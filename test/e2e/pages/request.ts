import type { Locator, Page } from '@playwright/test';

import { openActionMenu } from '@/dev/views/action-menu';

export function getRequestPath({ id }: { id: string }): string {
  return `/requests/${id}`;
}

/** Request Detail, including the review actions. */
export class RequestPage {
  /** The amount, status, title and current stage. */
  readonly summary: Locator;
  /** One item per log event, oldest first. */
  readonly events: Locator;
  /** The current stage and the stages after it. */
  readonly upcomingSteps: Locator;
  readonly dialog: Locator;
  readonly alert: Locator;

  constructor(readonly page: Page) {
    this.summary = page.getByRole('group', { name: 'Summary' });
    this.events = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
    this.upcomingSteps = page.getByRole('list', { name: 'Still to come' }).getByRole('listitem');
    this.dialog = page.getByRole('dialog');
    this.alert = page.getByRole('alert');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getDialogButton(name: string | RegExp): Locator {
    return this.dialog.getByRole('button', { name, exact: true });
  }

  /** Matches the status chip only while its text is `label`. */
  getStatus(label: string): Locator {
    return this.summary.getByText(label, { exact: true });
  }

  async approveRequest(): Promise<void> {
    await this.getButton('Approve').click();
  }

  async rejectRequest(comment: string): Promise<void> {
    await this.getButton('Reject').click();
    await this.submitDialog('Reject', comment);
  }

  async requestChanges(comment: string): Promise<void> {
    await this.getButton('Request changes').click();
    await this.submitDialog('Request changes', comment);
  }

  async addComment(comment: string): Promise<void> {
    await this.getButton('Add a comment').click();
    await this.submitDialog('Send', comment);
  }

  async selectMenuItem(name: string): Promise<void> {
    await openActionMenu(this.getButton('More actions'));
    await this.getButton(name).click();
  }

  async submitDialog(buttonName: string, comment: string): Promise<void> {
    await this.dialog.getByRole('textbox', { name: 'Comment' }).fill(comment);
    await this.getDialogButton(buttonName).click();
  }
}
