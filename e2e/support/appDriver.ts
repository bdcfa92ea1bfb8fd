import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Box, Point } from '../../src/types/geometry';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app by the roles and labels that a screen reader announces. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** A sheet comes after the screen under it, so the last match is the one on top. */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async selectTab(name: string) {
    await this.getControl(name, 'tab').click();
  }

  async typeText(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  /** Starts and ends on Home. */
  async buyPersonalPlan() {
    await this.pressButtons('Free plan', 'Buy Personal');
    await expect(this.page.getByText('Your plan is active.')).toBeVisible();
    await this.pressButtons('Back');
  }

  /** Goes from Home to Review. */
  async reviewFile(path: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Import', 'Browse files');
    await (await fileChooser).setFiles(path);
    await this.pressButtons('Redact all', 'Review');
    await expect(this.page.getByTestId('page-frame')).toBeVisible();
  }

  async getPreviewText() {
    const sections = this.page.getByTestId('protected-section');
    await expect(sections.first()).toBeVisible();
    return (await sections.allTextContents()).join('\n\n');
  }

  /** The browser stand-in for the share sheet is a download. */
  async exportFile(...buttonNames: string[]) {
    const downloading = this.page.waitForEvent('download');
    await this.pressButtons(...buttonNames);
    const download = await downloading;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Converts `box` from page fractions to screen pixels, once the page has stopped moving. */
  async getScreenBox({ x, y, w, h }: Box): Promise<Box> {
    const frame = (await this.page.getByTestId('page-frame').elementHandle())!;
    await frame.waitForElementState('stable');
    const { x: left, y: top, width, height } = (await frame.boundingBox())!;
    return { x: left + x * width, y: top + y * height, w: w * width, h: h * height };
  }

  async dragPointer(start: Point, end: Point, holdMs = 0) {
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdMs);
    await this.page.mouse.move(end.x, end.y, { steps: 12 });
    await this.page.mouse.up();
  }
}
