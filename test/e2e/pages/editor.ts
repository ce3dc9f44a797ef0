import { expect, type Page } from '@playwright/test';

import { openActionMenu } from '@/dev/views/action-menu';

interface Typed {
  type?: 'reimbursement' | 'advance';
  amount?: string;
  title?: string;
  /** As it is shown, such as "Travel". */
  category?: string;
  expenseDate?: string;
  neededBy?: string;
  description?: string;
  originalAmount?: string;
  tax?: string;
}

export interface FileToPick {
  name: string;
  buffer: Buffer;
}

const LABELS = {
  amount: /^Amount/,
  title: /^Title$/,
  category: /^Category$/,
  expenseDate: /^Expense date$/,
  neededBy: /^Needed by$/,
  description: /^Description$/,
  originalAmount: /^Original amount/,
  tax: /^Tax included/,
  advance: /^Paid from an advance$/,
};

export class EditorPage {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Only what shows: screens further back in the stack stay in the page, hidden. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  field(name: keyof typeof LABELS) {
    return this.page.getByLabel(LABELS[name]).filter({ visible: true });
  }

  file(name: string) {
    return this.button(`${name}, open`);
  }

  async fill({ type, category, ...typed }: Typed) {
    if (type) await this.page.getByRole('radio', { name: type }).click();
    if (category) await this.field('category').selectOption({ label: category });
    for (const [name, value] of Object.entries(typed)) {
      await this.field(name as keyof typeof typed).fill(value);
    }
  }

  async openPicker(source = 'Choose a file') {
    // Registered first, because Playwright enables the interception asynchronously.
    const chooser = this.page.waitForEvent('filechooser');
    await openActionMenu(this.button(/^Add (receipt|document)/));
    await this.button(source).click();
    return chooser;
  }

  /** Picks the files, whether or not they will be accepted. */
  async pick(files: FileToPick[], source?: string) {
    const mimeType = source === 'Take a photo' ? 'image/jpeg' : 'application/octet-stream';
    await (await this.openPicker(source)).setFiles(files.map((file) => ({ mimeType, ...file })));
  }

  /** Presses Scan on Home and returns `buffer` as the camera's photo. */
  async scanPhoto(buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Scan').click();
    await (await chooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
  }

  async attach(...files: FileToPick[]) {
    const tiles = this.button(/^Remove ./);
    await expect(this.field('title')).toBeVisible();
    const before = await tiles.count();
    await this.pick(files);
    await expect(tiles).toHaveCount(before + files.length);
  }

  async remove(name: string) {
    await this.button(`Remove ${name}`).click();
    await this.button('Remove').click();
  }

  submit() {
    return this.button(/^(Submit|Resubmit)$/).click();
  }

  saveDraft() {
    return this.button(/^Save (draft|for later)$/).click();
  }

  async deleteDraft() {
    await this.button('Delete draft').click();
    await this.button('Delete').click();
  }
}
