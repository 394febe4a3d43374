/** Usage: npm run screenshots -- [FILTER...] [--variants light,dark,french-320,large-text] [--scale 2] */
import { chromium, type Browser } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getChromiumLaunchOptions } from '../chromium';
import { captureScenario, listScenarioIds, openPhonePage } from './captureScenario';
import { writeContactSheets, type Screenshot } from './contactSheet';
import { REPOSITORY_DIRECTORY, startApiServer, startPreviewServer } from './servers.mjs';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

const { values, positionals: filters } = parseArgs({
  options: { variants: { type: 'string' }, scale: { type: 'string', default: '1' } },
  allowPositionals: true,
});
const variants = VARIANTS.filter(({ name }) => values.variants?.split(',').includes(name) ?? true);

async function captureGroup(browser: Browser, url: string, group: string, ids: string[]): Promise<void> {
  await mkdir(path.join(OUTPUT_DIRECTORY, group), { recursive: true });
  const screenshots: Screenshot[] = [];
  for (const variant of variants) {
    const page = await openPhonePage(browser, variant, Number(values.scale));
    for (const id of ids) {
      const { png, errors } = await captureScenario(page, url, id, variant);
      await writeFile(path.join(OUTPUT_DIRECTORY, `${id}.${variant.name}.png`), png);
      screenshots.push({ caption: `${id} (${variant.name})`, png, widthPoints: variant.viewport.width });
      for (const error of errors) console.error(`${id} (${variant.name}) failed: ${error}`);
      if (errors.length > 0) process.exitCode = 1;
    }
    await page.close();
  }
  const sheetPaths = await writeContactSheets(browser, screenshots, path.join(OUTPUT_DIRECTORY, group));
  console.log(sheetPaths.join('\n'));
}

async function captureScenarios(browser: Browser, url: string): Promise<void> {
  const allIds = await listScenarioIds(browser, url);
  const ids = allIds.filter((id) => filters.length === 0 || filters.some((filter) => id.includes(filter)));
  if (ids.length === 0) throw new Error(`No scenario id contains ${filters.join(' or ')}`);

  for (const group of new Set(ids.map((id) => path.dirname(id)))) {
    const groupIds = ids.filter((id) => path.dirname(id) === group);
    await captureGroup(browser, url, group, groupIds);
  }
}

const { API_BASE_URL, PORT = '3000' } = process.env;
const previewServer = await startPreviewServer();
const browser = await chromium.launch(getChromiumLaunchOptions());
const apiServer = API_BASE_URL === undefined ? await startApiServer(PORT) : null;
try {
  await captureScenarios(browser, previewServer.url);
} finally {
  await Promise.all([browser.close(), previewServer.stop(), apiServer?.stop()]);
}
