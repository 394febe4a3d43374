import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE_PIXELS = 150;
const SWIPE_STEP_COUNT = 10;

/** Sends the touch events of a swipe from the centre of `target`. Playwright itself can only tap. */
export async function swipeLeft(target: Locator): Promise<void> {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  const getTouchPoints = (step: number) => [
    { x: x + width / 2 - (SWIPE_DISTANCE_PIXELS * step) / SWIPE_STEP_COUNT, y: y + height / 2 },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(step) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
