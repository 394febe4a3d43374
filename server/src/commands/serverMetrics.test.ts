import { describe, expect, it } from 'vitest';
import { startTestPolling } from '../../test/polling/startTestPolling';
import { createMetricsRegistry } from './serverMetrics';

describe('createMetricsRegistry', () => {
  it.each([
    ['the age of a feed', /^feed_age_seconds{operator="nmbs",kind="tripUpdates"} 0$/m],
    ['the match rate', /^trip_update_match_ratio{operator="nmbs"} 1$/m],
    ['the quota use', /^feed_quota_used_ratio{api="portal"} 0\.000\d+$/m],
    ['the days of timetable left', /^timetable_days_left{operator="tec"} 0$/m],
    ['the requests by outcome', /^feed_requests_total{endpoint="tec.tripUpdates",outcome="applied"} 1$/m],
  ])('exposes %s', async (_, expectedLine) => {
    const { pollAllAt, poller, service } = await startTestPolling();
    await pollAllAt('10:00');

    const registry = createMetricsRegistry(() => service, poller);

    expect(await registry.metrics()).toMatch(expectedLine);
  });
});
