import { test as baseTest, expect, type APIRequestContext, type FrameLocator } from '@playwright/test';
import { API_BASE_URL } from './urls';
import { PhoneMap } from './phoneMap';

interface PreviewFixtures {
  /** The app. The controls beside it are on `page`. */
  phone: FrameLocator;
  map: PhoneMap;
  api: APIRequestContext;
}

/** Opens the preview on a fresh install, and fails the test on any uncaught error in the page. */
export const test = baseTest.extend<PreviewFixtures>({
  phone: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await use(page.frameLocator('iframe'));
    expect(errors).toEqual([]);
  },
  map: ({ page, phone }, use) => use(new PhoneMap(page, phone)),
  api: async ({ playwright }, use) => {
    const api = await playwright.request.newContext({ baseURL: API_BASE_URL });
    await use(api);
    await api.dispose();
  },
});

/** Types `name` on the Search screen and chooses the first result whose title ends in it. */
export async function chooseSearchResult(phone: FrameLocator, name: string): Promise<void> {
  await phone.getByRole('searchbox').fill(name);
  await phone
    .getByRole('button', { name: new RegExp(`^[^,]*${name},`) })
    .first()
    .click();
}

/** Opens the Stop sheet of `name` from the map's search bar. */
export async function openStop(phone: FrameLocator, name: string): Promise<void> {
  await phone.getByRole('button', { name: /^Search for a stop/ }).click();
  await chooseSearchResult(phone, name);
}
