import { expect } from '@playwright/test';
import { test } from './support/fixtures';

for (const [specialist, path, expectedText] of [
  ['Insurance', 'dev/samples/claim-photo.jpg', /\[CLAIMANT_1\][^]*Rear bumper/],
  ['Veterinary', 'dev/samples/veterinary-photo.jpg', /Beagle[^]*\[PET_1\] is in good health/],
] as const) {
  test(`the ${specialist} specialist downloads from the relay, and covers its fields`, async ({
    app,
  }) => {
    await app.getControl(specialist, 'radio').click();
    await app.pressButtons('Download');
    await app.selectTab('Settings');
    await expect(app.getControl(`Delete ${specialist}`)).toBeAttached();
    await app.selectTab('Home');

    await app.reviewFile(path);
    await app.pressButtons('Approve', 'Ask AI');

    expect(await app.getPreviewText()).toMatch(expectedText);
  });
}
