import { expectAccessibleScreen } from './support/accessibility';
import { chooseSearchResult, test } from './support/previewTest';

test('Search has no accessibility violations', async ({ phone }) => {
  await phone.getByRole('button', { name: /^Search for a stop/ }).click();
  await phone.getByRole('searchbox').fill('gent');

  await expectAccessibleScreen(phone.getByRole('heading', { name: 'Stops and stations' }));
});

test('Favourites, its menu and its dialog have no accessibility violations', async ({ phone }) => {
  await phone.getByRole('tab', { name: 'Favourites' }).click();
  await phone.getByRole('button', { name: 'Find a stop' }).click();
  await chooseSearchResult(phone, 'Poelaert');
  await expectAccessibleScreen(phone.getByRole('button', { name: /^(Bus|Tram) \w+, / }));

  await phone.getByRole('button', { name: 'Options for Poelaert' }).click();
  await expectAccessibleScreen(phone.getByRole('button', { name: 'Rename' }));

  await phone.getByRole('button', { name: 'Rename' }).click();
  await expectAccessibleScreen(phone.getByRole('textbox', { name: 'Name' }));
});

test('Disruptions has no accessibility violations', async ({ phone }) => {
  await phone.getByRole('tab', { name: 'Disruptions' }).click();

  await expectAccessibleScreen(phone.getByText('Show on map'));
});

test('Settings and its pages have no accessibility violations', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Settings' }).click();
  await expectAccessibleScreen(phone.getByRole('switch'));

  await phone.getByRole('button', { name: /^Data sources/ }).click();
  await expectAccessibleScreen(phone.getByRole('link', { name: /^TEC/ }));

  await phone.getByRole('button', { name: 'Back' }).click();
  await phone.getByRole('button', { name: /^Privacy/ }).click();
  await expectAccessibleScreen(phone.getByRole('heading', { name: 'Sent to our server' }));
});
