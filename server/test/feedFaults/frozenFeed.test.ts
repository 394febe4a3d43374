import { describe, expect, it } from 'vitest';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { startTestPolling } from '../polling/startTestPolling';
import { encodeDelay, encodeFeedMessage } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';

async function startFrozenFeed(timestampSec: number) {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, (response) => response.end(encodeDelay(timestampSec, 'Bus', 60)));
  await polling.pollAllAt('10:00');
  return polling;
}

describe.each([
  ['timestamp', parseTestTime('10:00')],
  ['body, with a zero timestamp,', 0],
])('a feed whose %s stays the same for over 5 minutes', (_, timestampSec) => {
  it('takes only its own operator down', async () => {
    const polling = await startFrozenFeed(timestampSec);

    await polling.pollAllAt('10:05:01');

    expect(polling.getDownOperatorIds()).toEqual(['tec']);
  });

  it('is replaced by scheduled times', async () => {
    const polling = await startFrozenFeed(timestampSec);

    await polling.pollAllAt('10:05:01');

    expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 scheduled');
  });
});

it('recovers when a body with a zero timestamp changes', async () => {
  const polling = await startFrozenFeed(0);
  await polling.pollAllAt('10:06');

  polling.setResponder(TEC_TRIP_FEED, (response) => response.end(encodeDelay(0, 'Bus', 90)));
  await polling.pollAllAt('10:07');

  expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +90');
});

it('does not count an unchanged empty body without a timestamp as frozen while no trip runs', async () => {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, (response) => response.end(encodeFeedMessage(0, [])));
  await polling.pollAllAt('10:00');

  await polling.pollAllAt('23:00');

  expect(polling.getDownOperatorIds()).toEqual([]);
});

it('keeps a feed that froze during service down after the last trip', async () => {
  const polling = await startFrozenFeed(0);
  await polling.pollAllAt('10:06');

  await polling.pollAllAt('23:00');

  expect(polling.getDownOperatorIds()).toEqual(['tec']);
});
