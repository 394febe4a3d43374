import type { Browser, Page } from '@playwright/test';
import type { Variant } from './variants';

const SCENARIO_TIMEOUT_MS = 90_000;

export interface Capture {
  png: Buffer;
  errors: string[];
}

/** Reads the scenario ids, such as `stop/delays`, from the list on the preview page. */
export async function listScenarioIds(browser: Browser, previewUrl: string): Promise<string[]> {
  const page = await browser.newPage({ baseURL: previewUrl });
  page.on('pageerror', (error) => console.error(error));
  await page.goto('/');
  const links = page.locator('a[data-scenario-id]');
  await links.first().waitFor({ state: 'attached' });
  const ids = await links.evaluateAll((elements) =>
    elements.map(({ dataset }) => String(dataset.scenarioId)),
  );
  await page.close();
  return ids;
}

export function openPhonePage(
  browser: Browser,
  { viewport, colorScheme }: Variant,
  deviceScaleFactor: number,
): Promise<Page> {
  return browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor,
    isMobile: true,
    timezoneId: 'Europe/Brussels',
    reducedMotion: 'reduce',
  });
}

export async function captureScenario(
  page: Page,
  previewUrl: string,
  scenarioId: string,
  { language, fontScale }: Variant,
): Promise<Capture> {
  const errors: string[] = [];
  const recordError = (error: Error): void => void errors.push(error.message);
  page.on('pageerror', recordError);
  await page.goto(
    `${previewUrl}phone.html?scenario=${scenarioId}&language=${language}&fontScale=${fontScale}`,
  );
  await page
    .locator('body[data-scenario-finished]')
    .waitFor({ timeout: SCENARIO_TIMEOUT_MS })
    .catch(recordError);
  page.off('pageerror', recordError);
  return { png: await page.screenshot(), errors };
}
