import type { Browser } from '@playwright/test';

const COLUMN_COUNT = 5;
const COLUMN_WIDTH_PIXELS = 400;
const SCREENSHOTS_PER_SHEET = 10;

export interface Screenshot {
  caption: string;
  png: Buffer;
  widthPoints: number;
}

function renderFigure({ caption, png, widthPoints }: Screenshot): string {
  return `<figure style="width: ${COLUMN_WIDTH_PIXELS}px; margin: 6px 0; text-align: center">
    <figcaption style="margin-bottom: 4px">${caption}</figcaption>
    <img width="${widthPoints}" src="data:image/png;base64,${png.toString('base64')}" style="border-radius: 28px">
  </figure>`;
}

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const paths: string[] = [];
  for (let start = 0; start < screenshots.length; start += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots.slice(start, start + SCREENSHOTS_PER_SHEET).map(renderFigure);
    const path = `${pathPrefix}-${paths.length + 1}.png`;
    const width = Math.min(figures.length, COLUMN_COUNT) * COLUMN_WIDTH_PIXELS;
    await page.setViewportSize({ width, height: 1 });
    await page.setContent(
      `<body style="margin: 0; display: flex; flex-wrap: wrap; background: #c9ccd1; font: 15px sans-serif">
        ${figures.join('')}
      </body>`,
    );
    await page.screenshot({ path, fullPage: true });
    paths.push(path);
  }
  await page.close();
  return paths;
}
