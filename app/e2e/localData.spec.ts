import { expect, type FrameLocator } from '@playwright/test';
import { swipeLeft } from './support/gestures';
import { chooseSearchResult, openStop, test } from './support/previewTest';

const STOP_NAME = 'Gent-Sint-Pieters';

function getStopCard(phone: FrameLocator) {
  return phone.getByRole('button', { name: STOP_NAME, exact: true });
}

async function addFavouriteStop(phone: FrameLocator): Promise<void> {
  await openStop(phone, STOP_NAME);
  await phone.getByRole('button', { name: 'Add to favourites' }).click();
  await phone.getByRole('button', { name: 'Close' }).click();
}

async function saveRoute(phone: FrameLocator): Promise<void> {
  await phone.getByRole('tab', { name: 'Plan' }).click();
  await phone.getByRole('button', { name: 'Where to?' }).click();
  await chooseSearchResult(phone, 'Antwerpen-Centraal');
  await phone.getByRole('button', { name: 'Save this route' }).click();
}

async function deleteStopBySwipe(phone: FrameLocator): Promise<void> {
  await swipeLeft(getStopCard(phone));
  await phone.getByText('Delete', { exact: true }).click();
}

test('Add and delete a favourite', async ({ page, phone }) => {
  await addFavouriteStop(phone);
  await phone.getByRole('tab', { name: 'Favourites' }).click();
  await expect(getStopCard(phone)).toBeVisible();

  await deleteStopBySwipe(phone);
  await page.getByRole('button', { name: 'Restart app' }).click();
  await phone.getByRole('tab', { name: 'Favourites' }).click();

  await expect(phone.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
});

test('Undo after a swipe restores a card that opens its stop', async ({ phone }) => {
  await addFavouriteStop(phone);
  await phone.getByRole('tab', { name: 'Favourites' }).click();
  await deleteStopBySwipe(phone);

  await phone.getByRole('button', { name: 'Undo' }).click();
  await getStopCard(phone).click();

  await expect(phone.getByRole('heading', { name: STOP_NAME })).toBeVisible();
});

test('Delete all local data', async ({ phone }) => {
  await addFavouriteStop(phone);
  await saveRoute(phone);
  await phone.getByRole('tab', { name: 'Favourites' }).click();
  await expect(phone.getByRole('button', { name: /^\d\d:\d\d – .*Train/ })).toHaveCount(1);

  await phone.getByRole('tab', { name: 'Map' }).click();
  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: 'Delete all local data' }).click();
  await phone.getByRole('button', { name: 'Delete everything' }).click();
  await expect(phone.getByText('All local data deleted')).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).click();

  await phone.getByRole('tab', { name: 'Favourites' }).click();
  await expect(phone.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
  await phone.getByRole('button', { name: 'Find a stop' }).click();
  await expect(phone.getByRole('heading', { name: 'Search all of Belgium' })).toBeVisible();
});
