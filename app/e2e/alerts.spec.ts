import { expect, type APIRequestContext } from '@playwright/test';
import type { AlertsResponse } from '@transit/core';
import { test } from './support/previewTest';

/** Finds an NMBS alert for a station that has a French alias but no official French name. */
async function getAlertWithLocalStation(api: APIRequestContext) {
  const { alerts, stops }: AlertsResponse = await (await api.get('/alerts?operatorId=nmbs')).json();
  const stations = stops.filter(
    ({ nameFr, aliases }) => nameFr === null && aliases.some(({ language }) => language === 'fr'),
  );
  for (const alert of alerts) {
    const station = stations.find(({ id }) => alert.stopIds.includes(id));
    if (station) return { alert, station };
  }
  throw new Error('No NMBS alert names a station with a French alias');
}

test('Language switch', async ({ api, phone }) => {
  const { alert, station } = await getAlertWithLocalStation(api);

  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: /^Language/ }).click();
  await phone.getByRole('radio', { name: 'Français' }).click();
  await phone.getByRole('button', { name: 'Retour' }).click();
  await phone.getByRole('tab', { name: 'Perturbations' }).click();
  await phone.getByRole('radio', { name: 'NMBS/SNCB' }).click();
  await phone.getByRole('button', { name: alert.header.fr }).first().click();

  await expect(phone.getByRole('heading', { name: alert.header.fr })).toBeVisible();
  await expect(phone.getByRole('button', { name: station.localName, exact: true })).toBeVisible();
});

test('an alert highlights its stations on the map', async ({ api, map, phone }) => {
  const { alert, station } = await getAlertWithLocalStation(api);

  await phone.getByRole('tab', { name: 'Disruptions' }).click();
  await phone.getByRole('radio', { name: 'NMBS/SNCB' }).click();
  await phone.getByRole('button', { name: alert.header.en }).first().click();

  await expect.poll(() => map.getDrawnIds('highlighted-stop-discs')).toContain(station.id);
});
