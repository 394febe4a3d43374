import { expect, type APIRequestContext } from '@playwright/test';
import type { DeparturesResponse, Stop, StopsResponse } from '@transit/core';
import { chooseSearchResult, test } from './support/previewTest';

const CENTRAL_BRUSSELS_BBOX = '4.34,50.83,4.39,50.86';
const MIN_DELAY_SEC = 120;

async function getStopWithDelay(api: APIRequestContext): Promise<Stop> {
  const { stops }: StopsResponse = await (
    await api.get(`/stops?bbox=${CENTRAL_BRUSSELS_BBOX}&modes=tram`)
  ).json();
  for (const stop of stops.filter(({ modes }) => !modes.includes('rail'))) {
    const response = await api.get(`/stops/${encodeURIComponent(stop.id)}/departures?limit=6`);
    const { departures }: DeparturesResponse = await response.json();
    // The first three departures can pass while the test runs.
    if (departures.slice(3).some(({ delaySec }) => (delaySec ?? 0) >= MIN_DELAY_SEC)) return stop;
  }
  throw new Error(`No tram stop in ${CENTRAL_BRUSSELS_BBOX} has a delayed departure`);
}

test('a rider zooms from Belgium to a Brussels stop, opens a delayed vehicle and plans a journey', async ({
  api,
  map,
  page,
  phone,
}, testInfo) => {
  const saveScreenshot = (name: string) => page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  const stop = await getStopWithDelay(api);
  const delayedDeparture = phone.getByRole('button', { name: / → .*\+\d+ min/ }).first();

  await test.step('the country shows stations and trains', async () => {
    await expect.poll(() => map.getDrawnIds('station-discs')).not.toEqual([]);
    await expect.poll(() => map.getDrawnIds('vehicle-circles')).not.toEqual([]);
    await saveScreenshot('1-country');
  });

  await test.step('a Brussels street shows its stop', async () => {
    await map.zoomIn(stop, 15);
    await expect.poll(() => map.getDrawnIds('stop-discs')).toContain(stop.id);
    await saveScreenshot('2-street');
  });

  await test.step('the stop lists a delayed departure', async () => {
    await map.pressCoordinate(stop);
    await expect(phone.getByRole('heading', { name: stop.localName })).toBeVisible();
    await expect(delayedDeparture).toContainText(/\+\d+ min/);
    await saveScreenshot('3-stop');
  });

  await test.step('the departure opens its vehicle and route', async () => {
    await delayedDeparture.click();
    await expect(phone.getByText(/^(reported|calculated|no) position$/)).toBeVisible();
    await expect.poll(async () => (await map.getDrawnIds('trip-lines')).length).toBeGreaterThan(0);
    await saveScreenshot('4-vehicle');
  });

  await test.step('Gent-Sint-Pieters to Schuman goes by train and metro', async () => {
    await phone.getByRole('tab', { name: 'Plan' }).click();
    await phone.getByRole('button', { name: /^(From:|Where from)/ }).click();
    await chooseSearchResult(phone, 'Gent-Sint-Pieters');
    await phone.getByRole('button', { name: 'Where to?' }).click();
    await chooseSearchResult(phone, 'Schuman');
    await expect(phone.getByRole('button', { name: /Train .*Metro [15]/ }).first()).toBeVisible();
    await saveScreenshot('5-journey');
  });
});
