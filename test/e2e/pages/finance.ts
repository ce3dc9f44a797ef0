import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { type CsvRow, parseCsv } from '@/test/support/csv';

const REFERENCE_PATTERN = /[AR]-[A-Z0-9]{6} ·/;

/** The Dashboard and the screens that open from it. */
export class FinancePage {
  /** The rows of the visible request list. */
  readonly requestRows: Locator;
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.requestRows = page.getByRole('button', { name: REFERENCE_PATTERN });
    this.dialog = page.getByRole('dialog');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getGroup(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  getChartRow(chartTitle: string, label: string): Locator {
    return this.page.getByRole('list', { name: chartTitle }).getByRole('button', { name: label });
  }

  getFilterTag(label: string): Locator {
    return this.getButton(`${label}, remove filter`);
  }

  async filterByOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.getButton('Filters').click();
    await this.dialog.getByLabel(fieldLabel).selectOption({ label: optionLabel });
    await this.getButton('Apply').click();
  }

  async filterByMember(fieldLabel: string, memberName: string): Promise<void> {
    await this.getButton('Filters').click();
    await this.getButton(fieldLabel).click();
    await this.page
      .getByRole('dialog', { name: fieldLabel })
      .getByRole('button', { name: memberName })
      .click();
    await this.getButton('Apply').click();
  }

  async filterByDay(fieldLabel: string, day: string): Promise<void> {
    await this.getButton('Filters').click();
    await this.dialog.getByLabel(fieldLabel).fill(day);
    await this.getButton('Apply').click();
  }

  async downloadCsv(buttonName: string): Promise<CsvRow[]> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.getButton(buttonName).click(),
    ]);
    return parseCsv(await readFile(await download.path(), 'utf8'));
  }
}
