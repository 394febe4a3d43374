/** Usage: npm run screenshots -- [FILTER...] [--variants light,dark,french-320,large-text] [--scale 2] */
import { chromium, type Browser } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getChromiumLaunchOptions } from '../chromium';
import { captureScenario, listScenarioIds, openPhonePage, type Capture } from './captureScenario';
import { writeContactSheets } from './contactSheet';
import { REPOSITORY_DIRECTORY, startApiServer, startPreviewServer } from './servers.mjs';
import { VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

const { values, positionals: filters } = parseArgs({
  options: { variants: { type: 'string' }, scale: { type: 'string', default: '1' } },
  allowPositionals: true,
});
const variants = VARIANTS.filter(({ name }) => values.variants?.split(',').includes(name) ?? true);
if (variants.length === 0) throw new Error(`--variants "${values.variants}" names no variant`);

async function captureVariant(
  browser: Browser,
  previewUrl: string,
  scenarioIds: string[],
  variant: Variant,
): Promise<Capture[]> {
  const page = await openPhonePage(browser, previewUrl, variant, Number(values.scale));
  const captures: Capture[] = [];
  for (const scenarioId of scenarioIds) {
    const capture = await captureScenario(page, scenarioId, variant);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${scenarioId}.${variant.name}.png`), capture.png);
    for (const error of capture.errors) console.error(`${capture.caption} failed: ${error}`);
    captures.push(capture);
  }
  await page.context().close();
  return captures;
}

async function captureGroup(
  browser: Browser,
  previewUrl: string,
  group: string,
  scenarioIds: string[],
): Promise<Capture[]> {
  const groupDirectory = path.join(OUTPUT_DIRECTORY, group);
  await mkdir(groupDirectory, { recursive: true });
  const capturesByVariant = await Promise.all(
    variants.map((variant) => captureVariant(browser, previewUrl, scenarioIds, variant)),
  );
  const captures = capturesByVariant.flat();
  console.log((await writeContactSheets(browser, captures, groupDirectory)).join('\n'));
  return captures;
}

async function captureScenarios(browser: Browser, previewUrl: string): Promise<Capture[]> {
  const allIds = await listScenarioIds(browser, previewUrl);
  const ids = allIds.filter((id) => filters.length === 0 || filters.some((filter) => id.includes(filter)));
  if (ids.length === 0) throw new Error(`No scenario id contains ${filters.join(' or ')}`);

  const captures: Capture[] = [];
  for (const group of new Set(ids.map((id) => path.dirname(id)))) {
    const groupIds = ids.filter((id) => path.dirname(id) === group);
    captures.push(...(await captureGroup(browser, previewUrl, group, groupIds)));
  }
  return captures;
}

const { API_BASE_URL, PORT = '3000' } = process.env;
const previewServer = await startPreviewServer();
const browser = await chromium.launch(getChromiumLaunchOptions());
const apiServer = API_BASE_URL === undefined ? await startApiServer(PORT) : null;
try {
  const captures = await captureScenarios(browser, previewServer.url);
  const failedCount = captures.filter(({ errors }) => errors.length > 0).length;
  console.log(`${captures.length} screenshots, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
} finally {
  await Promise.all([browser.close(), previewServer.stop(), apiServer?.stop()]);
}
