import { countDaysBetween, getBelgianDate } from '@transit/core';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import type { FeedPoller } from '../realtime/polling/feedPoller';
import type { RealtimeService } from '../realtime/service/realtimeService';
import { getUnmatchedShares } from './unmatchedShares';

type Sample = [labels: Record<string, string>, value: number];

/** Every label value comes from a fixed set, never from a request. */
export function createMetricsRegistry(getService: () => RealtimeService, poller: FeedPoller): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name: string, help: string, labelNames: string[], getSamples: () => Sample[]): void {
    new Gauge({
      name,
      help,
      labelNames,
      registers: [registry],
      collect(): void {
        this.reset();
        for (const [labels, value] of getSamples()) this.set(labels, value);
      },
    });
  }

  registerGauge(
    'feed_age_seconds',
    'Age of a live feed; +Inf before its first response',
    ['operator', 'kind'],
    () =>
      getService()
        .getContext()
        .realtime.feedStatuses.filter(({ status }) => status !== 'disabled')
        .map(({ operatorId, kind, ageSec }) => [{ operator: operatorId, kind }, ageSec ?? Infinity]),
  );
  registerGauge(
    'trip_update_match_ratio',
    'Share of the latest trip updates, or STIB vehicles, that match a trip',
    ['operator'],
    () =>
      [...getUnmatchedShares(getService())].map(([operator, unmatchedShare]) => [
        { operator },
        1 - unmatchedShare,
      ]),
  );
  registerGauge('feed_quota_used_ratio', 'Requests in the last 24 hours over the daily quota', ['api'], () =>
    poller
      .getCounters()
      .quotas.map(({ apiId, usedCount, dailyQuota }) => [{ api: apiId }, usedCount / dailyQuota]),
  );
  registerGauge('timetable_days_left', 'Days from today to the last service date', ['operator'], () => {
    const { timetable, nowSec } = getService().getContext();
    return timetable.datasets.map(({ operatorId, lastServiceDate }) => [
      { operator: operatorId },
      countDaysBetween(getBelgianDate(nowSec), lastServiceDate),
    ]);
  });
  new Counter({
    name: 'feed_requests_total',
    help: 'Live feed requests by outcome',
    labelNames: ['endpoint', 'outcome'],
    registers: [registry],
    collect(): void {
      this.reset();
      for (const { endpointId, outcome, count } of poller.getCounters().requests)
        this.inc({ endpoint: endpointId, outcome }, count);
    },
  });
  return registry;
}
