import { expect, type FrameLocator, type Page } from '@playwright/test';
import type { TripResponse } from '@transit/core';
import { openStop, test } from './support/previewTest';

const MAX_RIDE_DURATION_MIN = 90;

const RIDES = [
  { feed: 'GTFS Realtime', operatorId: 'delijn', stopName: 'Korenmarkt' },
  { feed: 'STIB', operatorId: 'stib', stopName: 'Poelaert' },
];

function isTripRequest(url: string): boolean {
  return new URL(url).pathname.startsWith('/trips/');
}

function parseStopOption(text: string) {
  const [, hours, minutes, name] = /^(\d\d):(\d\d)(.+)$/.exec(text) ?? [];
  return { name, arrivalMin: Number(hours) * 60 + Number(minutes) };
}

/** Follows a live departure from `stopName`, and returns the name of the stop before the alighting stop. */
async function followDeparture(page: Page, phone: FrameLocator, stopName: string): Promise<string> {
  await openStop(phone, stopName);
  await phone
    .getByRole('button', { name: /^Tram \w+, .*(On time|\+\d+ min)/ })
    .first()
    .click();
  await phone.getByRole('button', { name: 'Follow this ride' }).click();
  await expect(phone.getByRole('radio').first()).toBeVisible();

  // One step of the clock must not skip the whole last segment.
  const options = (await phone.getByRole('radio').allTextContents()).map(parseStopOption);
  const previousIndex = options.findIndex(
    ({ arrivalMin }, index) => options[index + 1].arrivalMin - arrivalMin >= 2,
  );
  await phone
    .getByRole('radio')
    .nth(previousIndex + 1)
    .click();
  await phone.getByRole('button', { name: 'Continue' }).click();
  return options[previousIndex].name;
}

/** Returns the trip as the app receives it after that minute. */
async function advanceOneMinute(page: Page): Promise<TripResponse> {
  const clockResponse = page.waitForResponse(/\/dev\/clock\/advance/);
  const tripResponse = clockResponse.then(() =>
    page.waitForResponse((response) => isTripRequest(response.url())),
  );
  await page.getByRole('button', { name: '+1 minute' }).click();
  return (await tripResponse).json();
}

function hasDeparted(
  { stops, stopTimes, lastDepartedStopSequence }: TripResponse,
  stopName: string,
): boolean {
  const stopIds = stops.filter(({ localName }) => localName === stopName).map(({ id }) => id);
  return stopTimes.some(
    ({ stopId, stopSequence }) =>
      stopIds.includes(stopId) && stopSequence <= (lastDepartedStopSequence ?? -1),
  );
}

async function advanceUntil(
  page: Page,
  isDone: (trip: TripResponse) => boolean | Promise<boolean>,
): Promise<TripResponse> {
  for (let minute = 0; minute < MAX_RIDE_DURATION_MIN; minute++) {
    const trip = await advanceOneMinute(page);
    if (await isDone(trip)) return trip;
  }
  throw new Error(`isDone was still false after ${MAX_RIDE_DURATION_MIN} minutes`);
}

for (const { feed, operatorId, stopName } of RIDES) {
  test(`Alert one stop before alighting, on a ${feed} trip`, async ({ page, phone }, testInfo) => {
    const notifications = page.getByRole('list', { name: 'Sent notifications' }).getByRole('listitem');
    const previousStopName = await followDeparture(page, phone, stopName);
    await expect(phone.getByRole('button', { name: 'End' })).toBeVisible();
    await page.screenshot({ path: testInfo.outputPath('1-following.png') });

    const trip = await advanceUntil(page, (response) => hasDeparted(response, previousStopName));

    expect(trip).toMatchObject({ routes: [{ operatorId }], progressSource: 'reported' });
    await expect(phone.getByText('Get off at the next stop')).toBeVisible();
    await expect(notifications).toHaveText([/^Get off at the next stop/]);
    await page.screenshot({ path: testInfo.outputPath('2-alerted.png') });

    await advanceUntil(page, () => phone.getByText('You have arrived').isVisible());

    await expect(notifications).toHaveCount(1);
  });
}
