import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

export class ViewerPage {
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  openFile(name: string, index = 0) {
    return this.page
      .getByRole('button', { name: `${name}, open`, exact: true })
      .nth(index)
      .click();
  }

  getButton(name: string) {
    return this.dialog.getByRole('button', { name, exact: true });
  }

  /** Waits until the browser has decoded the photo. */
  async getPhoto() {
    const photo = this.dialog.locator('img');
    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
    return photo;
  }

  /** Returns the photo's size on screen, after zoom and rotation. */
  async measurePhoto() {
    const { width = 0, height = 0 } = (await (await this.getPhoto()).boundingBox()) ?? {};
    return { width: Math.round(width), height: Math.round(height) };
  }

  async capturePhoto() {
    return (await this.getPhoto()).screenshot();
  }

  /** A page's canvas exists only once it has been rendered. */
  getPdfPage(text: string) {
    return this.dialog.locator('canvas', { hasText: text });
  }

  async enterPassword(password: string) {
    await this.dialog.getByLabel('PDF password', { exact: true }).fill(password);
    await this.getButton('Unlock').click();
  }

  async saveFile() {
    const pendingDownload = this.page.waitForEvent('download');
    await this.getButton('Save or share').click();
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
