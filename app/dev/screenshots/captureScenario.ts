import type { Browser } from '@playwright/test';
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

export async function captureScenario(
  browser: Browser,
  previewUrl: string,
  scenarioId: string,
  { colorScheme, language, fontScale, viewport }: Variant,
): Promise<Capture> {
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    isMobile: true,
    reducedMotion: 'reduce',
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') console.warn(`${scenarioId}: ${message.text()}`);
  });

  await page.goto(`/phone.html?scenario=${scenarioId}&language=${language}&fontScale=${fontScale}`);
  await page
    .locator('body[data-scenario-finished]')
    .waitFor({ timeout: SCENARIO_TIMEOUT_MS })
    .catch(() => errors.push(`Not finished after ${SCENARIO_TIMEOUT_MS} ms`));
  const png = await page.screenshot();
  await page.close();
  return { png, errors };
}
