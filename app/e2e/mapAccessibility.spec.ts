import { expectAccessibleScreen } from './support/accessibility';
import { openStop, test } from './support/previewTest';

test('the map and its sheets have no accessibility violations', async ({ phone }) => {
  const departures = phone.getByRole('button', { name: /^(Bus|Metro|Tram|Train) \w+, .*, \d+ min, / });

  await test.step('country', async () => {
    await expectAccessibleScreen(phone.getByRole('button', { name: 'Turn on' }));
  });

  await test.step('Nearby sheet', async () => {
    await phone.getByRole('button', { name: 'Turn on' }).click();
    await expectAccessibleScreen(departures);
  });

  await test.step('Stop sheet', async () => {
    await openStop(phone, 'Poelaert');
    await expectAccessibleScreen(phone.getByRole('radio', { name: 'All' }));
  });

  await test.step('Vehicle sheet', async () => {
    await departures.first().click();
    await expectAccessibleScreen(phone.getByRole('button', { name: 'Follow this ride' }));
  });

  await test.step('ride sheet', async () => {
    await phone.getByRole('button', { name: 'Follow this ride' }).click();
    await phone.getByRole('radio').nth(1).click();
    await phone.getByRole('button', { name: 'Continue' }).click();
    await expectAccessibleScreen(phone.getByRole('button', { name: 'End' }));
  });
});
