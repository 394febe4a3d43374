import { describe, expect, it } from 'vitest';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import type { PollFault } from '../../src/realtime/polling/pollError';
import { TEST_PORTAL_KEY, type TestPollerOptions } from '../polling/createTestPoller';
import type { Responder } from '../polling/feedServer';
import { startTestPolling } from '../polling/startTestPolling';

interface FailedPoll extends TestPollerOptions {
  /** Answers the requests for TEC's trip updates. */
  responder: Responder;
  expectedFault: PollFault;
}

/** Declares the tests that hold for every kind of failed poll. */
export function describeFailedPoll(name: string, { responder, expectedFault, ...options }: FailedPoll): void {
  /** Polls successfully at 10:00, then with the fault at `time`. */
  async function pollWithFaultAt(time: string) {
    const polling = await startTestPolling(options);
    await polling.pollAllAt('10:00');
    polling.setResponder(TEC_TRIP_FEED, responder);
    await polling.pollAllAt(time);
    return polling;
  }

  describe(name, () => {
    it('keeps the previous delays while they are current', async () => {
      const polling = await pollWithFaultAt('10:01');

      expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +60');
    });

    it('takes only its own operator down once those are stale', async () => {
      const polling = await pollWithFaultAt('10:06');

      expect(polling.getDownOperatorIds()).toEqual(['tec']);
    });

    it('shows scheduled times instead of stale delays', async () => {
      const polling = await pollWithFaultAt('10:06');

      expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 scheduled');
    });

    it('keeps the delays of other operators', async () => {
      const polling = await pollWithFaultAt('10:06');

      expect(polling.listDepartures('nmbs:E')).toBe('Train 10:30 +120');
    });

    it('recovers within one poll interval', async () => {
      const polling = await pollWithFaultAt('10:06');

      polling.respondWithBusDelay(180);
      await polling.pollFor(60);

      expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +180');
    });

    it(`is logged as ${expectedFault}`, async () => {
      const { logLines } = await pollWithFaultAt('10:01');

      expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
        { endpointId: 'tec.tripUpdates', fault: expectedFault },
      ]);
    });

    it('is logged without the key, the query string or the body', async () => {
      const { logLines } = await pollWithFaultAt('10:01');

      expect(logLines[0]).not.toMatch(new RegExp(`${TEST_PORTAL_KEY}|format=|Bus|html`));
    });
  });
}
