import { expect } from '@playwright/test';
import { chooseSearchResult, test } from './support/previewTest';

test('Offline mode', async ({ page, phone }) => {
  const firstTrain = phone.getByRole('button', { name: /^Train \w+, / }).first();
  await phone.getByRole('button', { name: /^Search for a stop/ }).click();
  await chooseSearchResult(phone, 'Gent-Sint-Pieters');
  await phone.getByRole('button', { name: 'Add to favourites' }).click();
  await phone.getByRole('radio', { name: 'Train' }).click();
  await expect(firstTrain).toBeVisible();

  await page.getByLabel('Offline').check();
  await page.getByRole('button', { name: 'Restart app' }).click();
  await phone.getByRole('tab', { name: 'Favourites' }).click();
  await phone
    .getByRole('button', { name: /^Gent-Sint-Pieters/ })
    .first()
    .click();

  // A role locator skips the same banner on the inactive Favourites tab.
  const sheetBanner = phone.getByRole('button', { name: 'Retry' }).locator('..');
  await expect(sheetBanner).toContainText(/Offline · as of \d\d:\d\d/);
  await expect(firstTrain).toBeVisible();

  await phone.getByRole('tab', { name: 'Plan' }).click();

  await expect(phone.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
});
