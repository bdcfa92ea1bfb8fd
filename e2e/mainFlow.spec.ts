import { expect } from '@playwright/test';
import { recognizePdf } from '../test/pdfContents';
import { findValues, LETTER_PATH, LETTER_VALUES, test } from './support/fixtures';

test('the relay receives exactly the preview, and the answer has the real names', async ({
  app,
  page,
}) => {
  await app.buyPersonalPlan();
  await app.reviewFile(LETTER_PATH);
  await app.pressButtons('Approve', 'Ask AI');
  await app.typeText('Ask a question', 'What is the refund of Maria Lopez?');
  await expect(page.getByTestId('protected-question')).toHaveText(
    'What is the refund of [NAME_1]?',
  );
  const previewText = await app.getPreviewText();

  const sending = page.waitForRequest(
    (request) => request.url().endsWith('/ask') && request.method() === 'POST',
  );
  await app.pressButtons('Send');
  const request = await sending;

  expect(request.postDataJSON()).toEqual({
    installId: expect.any(String),
    text: previewText,
    question: 'What is the refund of [NAME_1]?',
  });
  expect(findValues(previewText, [...LETTER_VALUES, '$2,238.00'])).toEqual(['$2,238.00']);
  await expect(page.getByTestId('answer')).toContainText('Maria Lopez');
});

test('the pixels of the exported PDF show the amounts and no covered value', async ({
  app,
  engine,
}) => {
  await app.reviewFile(LETTER_PATH);

  const { bytes } = await app.exportFile('Approve', 'Export redacted');

  expect(findValues(await recognizePdf(engine, bytes), [...LETTER_VALUES, '2,238.00'])).toEqual([
    '2,238.00',
  ]);
});

test('a review decision survives a kill', async ({ app, page }) => {
  await app.reviewFile(LETTER_PATH);
  await app.pressButtons('531-42-8867, Redacted');
  await app.getControl('Redact 531-42-8867', 'switch').click();
  await app.pressButtons('Back', 'Back');

  await page.reload();

  await app.pressButtons('Continue your batch', 'Review');
  await expect(app.getControl('531-42-8867, Shown')).toBeAttached();
});
