import { expect } from '@playwright/test';
import { getAccessibilityViolations } from './support/accessibility';
import { chooseSearchResult, test } from './support/previewTest';

test('the map and its sheets have no accessibility violations', async ({ page, phone }) => {
  const departures = phone.getByRole('button', { name: /^(Bus|Metro|Tram|Train) \w+, .*, \d+ min, / });

  await test.step('country', async () => {
    await expect(phone.getByRole('button', { name: 'Turn on' })).toBeVisible();
    expect.soft(await getAccessibilityViolations(page)).toEqual([]);
  });

  await test.step('Nearby sheet', async () => {
    await phone.getByRole('button', { name: 'Turn on' }).click();
    await expect(departures.first()).toBeVisible();
    expect.soft(await getAccessibilityViolations(page)).toEqual([]);
  });

  await test.step('Stop sheet', async () => {
    await phone.getByRole('button', { name: /^Search for a stop/ }).click();
    await chooseSearchResult(phone, 'Poelaert');
    await expect(phone.getByRole('radio', { name: 'All' })).toBeVisible();
    expect.soft(await getAccessibilityViolations(page)).toEqual([]);
  });

  await test.step('Vehicle sheet', async () => {
    await departures.first().click();
    await expect(phone.getByRole('button', { name: 'Follow this ride' })).toBeVisible();
    expect.soft(await getAccessibilityViolations(page)).toEqual([]);
  });

  await test.step('ride sheet', async () => {
    await phone.getByRole('button', { name: 'Follow this ride' }).click();
    await phone.getByRole('radio').nth(1).click();
    await phone.getByRole('button', { name: 'Continue' }).click();
    await expect(phone.getByRole('button', { name: 'End' })).toBeVisible();
    expect.soft(await getAccessibilityViolations(page)).toEqual([]);
  });
});
