import { expect } from '@playwright/test';
import { openStop, test } from './support/previewTest';

test("Offline mode shows a favourite's cached departures", async ({ page, phone }) => {
  const firstTrain = phone.getByRole('button', { name: /^Train \w+, / }).first();
  await openStop(phone, 'Gent-Sint-Pieters');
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
});

test('Offline mode says that the planner needs a connection', async ({ page, phone }) => {
  await page.getByLabel('Offline').check();

  await phone.getByRole('tab', { name: 'Plan' }).click();

  await expect(phone.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
});
