import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { recognizePdf } from '../test/pdfContents';
import { findValues, test } from './support/fixtures';

test('two scanned and cropped documents are exported as one ZIP of redacted PDFs', async ({
  app,
  engine,
}) => {
  await app.pressButtons('Scan', 'Take photo', 'Keep page');
  await app.pressButtons(
    'New document',
    'Take photo',
    'Keep page',
    'Finish document',
    'Redact all',
  );
  await expect(app.getControl('Review')).toBeVisible();

  const { name, bytes } = await app.exportFile('More', 'Export redacted', 'Approve and continue');

  const entries = unzipSync(bytes);
  expect([name, ...Object.keys(entries)]).toEqual([
    'redacted.zip',
    'redacted-1.pdf',
    'redacted-2.pdf',
  ]);
  const claimText = await recognizePdf(engine, entries['redacted-1.pdf']);
  expect(findValues(claimText, ['Whitcombe', 'Adeyemi', '555-0177', '1,140.00'])).toEqual([
    '1,140.00',
  ]);
  const invoiceText = await recognizePdf(engine, entries['redacted-2.pdf']);
  expect(findValues(invoiceText, ['Haddad', 'Juniper', '138.00'])).toEqual(['138.00']);
});

test('a quick drag reorders the documents', async ({ app, page }) => {
  await app.pressButtons('Scan', 'Take photo', 'Keep page', 'New document');
  await app.pressButtons('Take photo', 'Keep page', 'Finish document');
  const handle = page.getByTestId('drag-handle').last();
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;

  await app.dragPointer({ x: x + 20, y: y + 80 }, { x: x + 20, y: y - 120 }, 400);

  await expect(page.getByTestId('reorderable-row')).toContainText(['Scan 2', 'Scan 1']);
});
