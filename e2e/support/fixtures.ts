import { expect, test as baseTest } from '@playwright/test';
import { createNodeEngine } from '../../evaluation/runtime/nodeEngine';
import type { Engine } from '../../src/engine/engine';
import { AppDriver } from './appDriver';

export const LETTER_PATH = 'assets/samples/sample-letter.pdf';
export const LETTER_VALUES = [
  'Maria',
  'Lopez',
  'Alder',
  '45419',
  '531-42-8867',
  '7730418826',
  'Okafor',
  '03/14/2015',
  '555-0142',
  'Priya',
  'Raman',
];

export function findValues(text: string, values: string[]): string[] {
  return values.filter((value) => text.toLowerCase().includes(value.toLowerCase()));
}

/** `app` is a fresh install, on Home. `engine` reads what the app exports. */
export const test = baseTest.extend<{ app: AppDriver }, { engine: Engine }>({
  async app({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new AppDriver(page);
    await page.goto('/');
    await app.pressButtons('Use my own documents');
    await provide(app);
    expect(errors).toEqual([]);
  },
  engine: [async ({}, provide) => provide(await createNodeEngine()), { scope: 'worker' }],
});
