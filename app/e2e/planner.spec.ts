import { expect, type FrameLocator } from '@playwright/test';
import { expectAccessibleScreen } from './support/accessibility';
import { chooseSearchResult, test } from './support/previewTest';

function getResultCards(phone: FrameLocator) {
  return phone.getByRole('button', { name: /^\d\d:\d\d – / });
}

/** Plans from the preview's position, the Grand-Place in Brussels. */
async function planTo(phone: FrameLocator, destination: string): Promise<void> {
  await phone.getByRole('tab', { name: 'Plan' }).click();
  await phone.getByRole('button', { name: 'Where to?' }).click();
  await chooseSearchResult(phone, destination);
  await expect(getResultCards(phone).first()).toBeVisible();
}

test('search finds a station by its misspelled French name', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Stop, station or address' }).click();

  await phone.getByRole('searchbox').fill('gand st piere');
  await phone.getByRole('button', { name: /^Gent-Sint-Pieters, Gand-Saint-Pierre/ }).click();

  await expect(phone.getByRole('heading', { name: 'Gent-Sint-Pieters' })).toBeVisible();
});

test('a journey to an address ends at that address', async ({ phone }) => {
  await planTo(phone, 'Meir 1');

  await getResultCards(phone).first().click();

  await expect(phone.getByRole('group', { name: /^\d\d:\d\d, / }).last()).toContainText('Meir 1');
});

test('an itinerary explains its transfer and what happens if it is missed', async ({ phone }) => {
  await planTo(phone, 'Herrmann-Debroux');
  await phone.getByRole('button', { name: 'From: My location' }).click();
  await chooseSearchResult(phone, 'Gent-Sint-Pieters');

  await phone
    .getByRole('button', { name: /(Feasible|Tight).*Train .*Metro 5/ })
    .first()
    .click();

  await expect(phone.getByText(/\d+ min to change/).first()).toBeVisible();
  await expect(phone.getByText(/^If you miss it: .* at \d\d:\d\d/).first()).toBeVisible();
});

test('arrive-by results end before the time chosen on the wheels', async ({ phone }) => {
  await planTo(phone, 'Antwerpen-Centraal');

  await phone.getByRole('button', { name: 'Leave now' }).click();
  await phone.getByRole('radio', { name: 'Arrive by' }).click();
  await phone.getByRole('radio', { name: 'Tomorrow' }).click();
  await phone.getByRole('radiogroup', { name: 'Hour' }).getByText('09').click();
  await phone.getByRole('radiogroup', { name: 'Minute' }).getByText('00').click();
  await phone.getByRole('button', { name: 'Show journeys' }).click();

  await expect(phone.getByRole('button', { name: 'Arrive tomorrow 09:00' })).toBeVisible();
  await expect(getResultCards(phone).last()).toHaveAccessibleName(/ – (0[78]:\d\d|09:00),.*Tomorrow/);
});

test('last connections say when to leave by', async ({ phone }) => {
  await planTo(phone, 'Antwerpen-Centraal');

  await phone.getByRole('checkbox', { name: 'Last connections' }).click();

  await expect(phone.getByText(/^Leave by (2[23]|0[0-3]):\d\d$/)).toBeVisible();
});

test('the results have no accessibility violations', async ({ phone }) => {
  await planTo(phone, 'Antwerpen-Centraal');

  await expectAccessibleScreen(getResultCards(phone));
});

test('an itinerary has no accessibility violations', async ({ phone }) => {
  await planTo(phone, 'Antwerpen-Centraal');
  const shareButton = phone.getByRole('button', { name: 'Share this journey' });

  await getResultCards(phone).first().click();
  await expect(shareButton).toBeInViewport();

  await expectAccessibleScreen(shareButton);
});
