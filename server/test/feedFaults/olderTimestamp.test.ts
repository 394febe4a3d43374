import { describe, expect, it } from 'vitest';
import { getDepartures } from '../../src/departures/getDepartures';
import { TEC_ALERT_FEED } from '../../src/operators/tec/alertFeed';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { startTestPolling } from '../polling/startTestPolling';
import { encodeDelay, encodeFeedMessage, TripRelationship } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';

it('ignores a body that is older than the previous one', async () => {
  const polling = await startTestPolling();
  await polling.pollAllAt('10:00');

  polling.setResponder(TEC_TRIP_FEED, (response) =>
    response.end(encodeDelay(parseTestTime('09:59'), 'Bus', 600)),
  );
  await polling.pollAllAt('10:01');

  expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +60');
});

describe('a cancellation from 10:00 that a later feed omits', () => {
  it.each([
    ['stays when that feed is stale', '10:02', 'Bus 10:30 cancelled'],
    ['ends when that feed is current', '10:09', 'Bus 10:30 scheduled'],
  ])('%s', async (_, feedTime, expected) => {
    const polling = await startTestPolling();
    const cancellation = {
      tripUpdate: { trip: { tripId: 'Bus', scheduleRelationship: TripRelationship.CANCELED } },
    };
    polling.setResponder(TEC_TRIP_FEED, (response) =>
      response.end(encodeFeedMessage(parseTestTime('10:00'), [cancellation])),
    );
    await polling.pollAllAt('10:00');

    polling.setResponder(TEC_TRIP_FEED, (response) =>
      response.end(encodeFeedMessage(parseTestTime(feedTime), [])),
    );
    await polling.pollAllAt('10:10');

    expect(polling.listDepartures('tec:B')).toBe(expected);
  });
});

describe('an alert from 08:00 that a later feed omits', () => {
  it.each([
    ['stays when that feed is stale', '08:30', 1],
    ['ends when that feed is current', '09:59', 0],
  ])('%s', async (_, feedTime, expectedAlertCount) => {
    const polling = await startTestPolling();
    const alert = { headerText: { translation: [{ text: 'Grève', language: 'fr' }] } };
    polling.setResponder(TEC_ALERT_FEED, (response) =>
      response.end(encodeFeedMessage(parseTestTime('08:00'), [{ alert }])),
    );
    await polling.pollAllAt('08:00');

    polling.setResponder(TEC_ALERT_FEED, (response) =>
      response.end(encodeFeedMessage(parseTestTime(feedTime), [])),
    );
    await polling.pollAllAt('10:00');

    expect(getDepartures(polling.service.getContext(), 'tec:B').alerts).toHaveLength(expectedAlertCount);
  });
});
