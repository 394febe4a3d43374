import { screen } from '@testing-library/react-native';
import { saveMaxFavourites } from '../../dev/fixtures/savedData';
import { buildStop, STOPS } from '../../dev/fixtures/stops';
import { buildDeparture } from '../../dev/fixtures/tripBuilders';
import { skipStops } from '../../dev/fixtures/tripChanges';
import { TRIPS } from '../../dev/fixtures/trips';
import { pressByLabel } from '../userActions';
import { renderSelection, renderStopSheet, renderVehicleSheet } from './renderMap';

describe('the Stop sheet', () => {
  it.each([
    { wheelchairBoarding: true, symbolCount: 1 },
    { wheelchairBoarding: false, symbolCount: 0 },
    { wheelchairBoarding: null, symbolCount: 0 },
  ])(
    'has $symbolCount wheelchair symbols for wheelchairBoarding $wheelchairBoarding',
    async ({ wheelchairBoarding, symbolCount }) => {
      await renderStopSheet({ data: { stops: [{ ...STOPS.central, wheelchairBoarding }], departures: [] } });

      expect(screen.queryAllByLabelText('Wheelchair accessible')).toHaveLength(symbolCount);
    },
  );

  it('names an operator whose live data is down', async () => {
    await renderStopSheet({ data: { departures: [], unavailableOperatorIds: ['nmbs'] } });

    expect(screen.getByText('No live data from NMBS/SNCB. Showing the timetable.')).toBeOnTheScreen();
  });

  it("gives a Brussels headsign in the rider's language", async () => {
    await renderStopSheet({
      data: { departures: [buildDeparture({ headsign: 'Bruxelles-Midi / Brussel-Zuid' })] },
      seedStorage: ({ settings }) => settings.updateValues({ language: 'nl' }),
    });

    expect(screen.getByText('Brussel-Zuid')).toBeOnTheScreen();
  });

  it('labels the filter of a member stop without a platform code with its next stop', async () => {
    const departure = buildDeparture({ stopId: 'stib:south', routeId: TRIPS.tram92.trip.routeId });
    const memberStop = buildStop({
      id: 'stib:south',
      localName: 'Faider',
      parentStationId: STOPS.faider.id,
      nextStopName: 'Janson',
    });

    await renderSelection(
      { type: 'stop', stopId: STOPS.faider.id, filter: { type: 'memberStop', stopId: memberStop.id } },
      { data: { stops: [STOPS.faider, memberStop], departures: [departure] } },
    );

    expect(screen.getByRole('button', { name: 'Towards Janson' })).toBeOnTheScreen();
  });

  it('names the limit when the rider stars a 51st stop', async () => {
    const stop = buildStop({ id: 'stib:extra', localName: 'Extra', lat: 50.5, lon: 5.5 });
    const app = await renderSelection(
      { type: 'stop', stopId: stop.id },
      { data: { stops: [stop] }, seedStorage: saveMaxFavourites },
    );

    await pressByLabel(app, 'Add to favourites');

    expect(screen.getByText('You can keep 50 favourites. Delete one first.')).toBeOnTheScreen();
  });
});

describe('the Vehicle sheet', () => {
  it('strikes out a skipped stop', async () => {
    await renderVehicleSheet(TRIPS.tram92, { data: { trips: [skipStops(TRIPS.tram92, [7])] } });

    expect(screen.getByText('Janson')).toHaveStyle({ textDecorationLine: 'line-through' });
  });
});
