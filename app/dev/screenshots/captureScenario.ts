import type { Browser, Page } from '@playwright/test';
import { auditAccessibility } from './accessibilityAudit';
import type { Screenshot } from './contactSheet';
import type { Variant } from './variants';

const SCENARIO_TIMEOUT_MS = 90_000;

export interface Capture extends Screenshot {
  /** Page errors, failed scenario steps and accessibility violations. */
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

export async function openPhonePage(
  browser: Browser,
  previewUrl: string,
  { viewport, colorScheme }: Variant,
  deviceScaleFactor: number,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport,
    colorScheme,
    deviceScaleFactor,
    isMobile: true,
    timezoneId: 'Europe/Brussels',
    reducedMotion: 'reduce',
  });
  return context.newPage();
}

export async function captureScenario(
  page: Page,
  scenarioId: string,
  { name, language, fontScale, viewport }: Variant,
): Promise<Capture> {
  const errors: string[] = [];
  const recordError = (error: Error): void => void errors.push(error.message);
  page.on('pageerror', recordError);
  await page.goto(`/phone.html?scenario=${scenarioId}&language=${language}&fontScale=${fontScale}`);
  await page
    .locator('body[data-scenario-finished]')
    .waitFor({ timeout: SCENARIO_TIMEOUT_MS })
    .catch(recordError);
  page.off('pageerror', recordError);
  const png = await page.screenshot();
  errors.push(...(await auditAccessibility(page)));
  return { caption: `${scenarioId} (${name})`, png, widthPoints: viewport.width, errors };
}
