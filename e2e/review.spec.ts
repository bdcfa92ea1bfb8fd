import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { readPdfPages, recognizePdf } from '../test/pdfContents';
import { findValues, LETTER_PATH, test } from './support/fixtures';

const LONG_PRESS_MS = 800;

async function getWordBox(app, engine, text) {
  const [{ textLayer }] = await readPdfPages(engine, await readFile(LETTER_PATH));
  return app.getScreenBox(textLayer.find((word) => word.text === text).box);
}

async function getWordCenter(app, engine, text) {
  const { x, y, w, h } = await getWordBox(app, engine, text);
  return { x: x + w / 2, y: y + h / 2 };
}

/** Approves, then checks which of the values are in the exported pixels and in the outgoing text. */
async function expectOutputs(app, engine, { covered, visible }) {
  const { bytes } = await app.exportFile('Approve', 'Export redacted');
  await app.pressButtons('Ask AI');
  expect(findValues(await recognizePdf(engine, bytes), [...covered, ...visible])).toEqual(visible);
  expect(findValues(await app.getPreviewText(), [...covered, ...visible])).toEqual(visible);
}

for (const isZoomed of [false, true]) {
  test.describe(isZoomed ? 'on a zoomed and panned page' : 'on a page that fits', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.reviewFile(LETTER_PATH);
      if (!isZoomed) return;
      const getFrame = () => page.getByTestId('page-frame').boundingBox();
      await app.pressButtons('Zoom in or out');
      await expect.poll(async () => (await getFrame()).width).toBeGreaterThan(930);
      // Selecting a word in the text pane pans the page to it.
      await app.pressButtons('wrong,', 'Done');
      await expect.poll(async () => (await getFrame()).x).toBeLessThan(-100);
    });

    test('a drawn box covers the word under it', async ({ app, engine }) => {
      await app.pressButtons('Draw a box');
      const { x, y, w, h } = await getWordBox(app, engine, 'anything');

      await app.dragPointer({ x, y }, { x: x + w, y: y + h });

      await expectOutputs(app, engine, { covered: ['anything'], visible: ['wrong'] });
    });

    test('a span that is dragged over words covers them', async ({ app, engine }) => {
      const start = await getWordCenter(app, engine, 'anything');
      const end = await getWordCenter(app, engine, 'wrong,');

      await app.dragPointer(start, end, LONG_PRESS_MS);
      await app.pressButtons('Cover');

      await expectOutputs(app, engine, { covered: ['anything', 'wrong'], visible: ['call you'] });
    });
  });
}

test('"Cover all" covers every match of a search', async ({ app, engine }) => {
  await app.reviewFile(LETTER_PATH);
  await app.pressButtons('Search');
  await app.typeText('Word or number', 'refund');

  await app.pressButtons('Cover all', 'Back');

  await expectOutputs(app, engine, { covered: ['refund'], visible: ['2,238.00'] });
});

test('the lists in Settings decide what starts covered', async ({ app, engine, page }) => {
  await app.selectTab('Settings');
  for (const [listName, value] of [
    ['Always cover', 'federal'],
    ['Never cover', 'Priya Raman'],
  ]) {
    await app.pressButtons(listName, 'Add a value');
    await app.typeText('Value', value);
    await app.pressButtons('Save');
    await expect(page.getByText(value)).toBeVisible();
    await app.pressButtons('Back');
  }
  await app.selectTab('Home');

  await app.reviewFile(LETTER_PATH);

  await expectOutputs(app, engine, { covered: ['federal', 'Lopez'], visible: ['Priya Raman'] });
});

test('a review can be completed with the keyboard alone', async ({ app, engine }) => {
  await app.reviewFile(LETTER_PATH);

  for (const name of ['federal', 'Cover', 'Done', 'Private values'])
    await app.getControl(name).press('Enter');
  await app.getControl('Redact Daniel Okafor', 'switch').press('Enter');
  await app.getControl('Back').press('Enter');

  await expectOutputs(app, engine, { covered: ['federal'], visible: ['Okafor'] });
});
