import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildFeedAlert } from '../../test/realtime/buildFeedAlert';
import { buildQueryContext } from '../../test/realtime/buildQueryContext';
import { parseTestTime } from '../../test/testTime';
import { getAlerts } from './getAlerts';

const timetable = `
  trip  A      B
  T1    10:00  10:05`;

/** The descriptions are hashes, so that they compress worse than any prose. */
function buildAlerts({
  alertCount,
  descriptionByteCount = 10,
}: {
  alertCount: number;
  descriptionByteCount?: number;
}) {
  return Array.from({ length: alertCount }, (_, index) => {
    const text = createHash('shake128', { outputLength: descriptionByteCount })
      .update(String(index))
      .digest('base64');
    return buildFeedAlert({
      id: `delijn:${index}`,
      informedEntities: [{ routeId: 'delijn:R1' }],
      description: { nl: text },
    });
  });
}

describe('pages of alerts', () => {
  it('hold every alert once', () => {
    const alerts = buildAlerts({ alertCount: 70 });
    const context = buildQueryContext({ timetable, alerts });

    const firstPage = getAlerts(context, {});
    const secondPage = getAlerts(context, { cursor: firstPage.nextCursor ?? undefined });

    const listedIds = [...firstPage.alerts, ...secondPage.alerts].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(alerts.map(({ id }) => id).sort());
  });

  it('reach a planned alert after all current ones', () => {
    const [firstAlert, ...currentAlerts] = buildAlerts({ alertCount: 51 });
    const plannedAlert = {
      ...firstAlert,
      activePeriods: [{ activeFrom: parseTestTime('16:00'), activeTo: null }],
    };
    const context = buildQueryContext({ timetable, now: '09:55', alerts: [plannedAlert, ...currentAlerts] });

    const secondPage = getAlerts(context, { cursor: getAlerts(context, {}).nextCursor ?? undefined });

    expect(secondPage.alerts).toMatchObject([{ id: plannedAlert.id }]);
  });

  it('end without a cursor', () => {
    const context = buildQueryContext({ timetable, alerts: buildAlerts({ alertCount: 50 }) });

    expect(getAlerts(context, {}).nextCursor).toBeNull();
  });

  it('continue at the same alert after a poll has removed an earlier one', () => {
    const alerts = buildAlerts({ alertCount: 70 });
    const context = buildQueryContext({ timetable, alerts });
    const firstPage = getAlerts(context, {});
    const query = { cursor: firstPage.nextCursor ?? undefined };

    const laterContext = buildQueryContext({
      timetable,
      alerts: alerts.filter(({ id }) => id !== firstPage.alerts[0].id),
    });

    expect(getAlerts(laterContext, query).alerts).toEqual(getAlerts(context, query).alerts);
  });

  it.each([
    { alertCount: 11_000, descriptionByteCount: 600 },
    { alertCount: 100, descriptionByteCount: 10_000 },
  ])('stay under 100 kB compressed with %j', (size) => {
    const page = getAlerts(buildQueryContext({ timetable, alerts: buildAlerts(size) }), {});

    expect(gzipSync(JSON.stringify(page)).byteLength).toBeLessThan(100_000);
  });

  it.each(['abc', '-1', '1e9', '9'.repeat(17)])('refuse the cursor %j', (cursor) => {
    expect(() => getAlerts(buildQueryContext({ timetable }), { cursor })).toThrow('cursor: expected');
  });
});
