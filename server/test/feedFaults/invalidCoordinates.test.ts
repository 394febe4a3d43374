import type { transit_realtime } from 'gtfs-realtime-bindings';
import { expect, it } from 'vitest';
import { TEC_POSITION_FEED } from '../../src/operators/tec/tripFeeds';
import { startTestPolling } from '../polling/startTestPolling';
import { encodeFeedMessage } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';

async function pollPosition(position: transit_realtime.IPosition) {
  const polling = await startTestPolling();
  const body = encodeFeedMessage(parseTestTime('10:00'), [
    { vehicle: { trip: { tripId: 'Bus' }, position } },
  ]);
  polling.setResponder(TEC_POSITION_FEED, (response) => response.end(body));
  await polling.pollAllAt('10:00');
  return polling;
}

it.each([
  ['at 0,0', { latitude: 0, longitude: 0 }],
  ['with latitude and longitude swapped', { latitude: 4.01, longitude: 50.85 }],
  ['that is not a number', { latitude: NaN, longitude: NaN }],
])('estimates from the trip update instead of a position %s', async (_, position) => {
  const polling = await pollPosition(position);

  expect(polling.listBuses()).toMatchObject([{ positionSource: 'estimated', lat: 50.85 }]);
});

it('does not count positions at 0,0 as live positions', async () => {
  const polling = await pollPosition({ latitude: 0, longitude: 0 });

  expect(polling.service.getContext().realtime.operatorIdsWithCoordinates).toEqual([]);
});
