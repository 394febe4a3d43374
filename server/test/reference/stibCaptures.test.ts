import { BELGIUM_BOUNDS, formatClockTime, parseIsoTime } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { groupBy } from '../../src/arrays/groupBy';
import { getDepartures } from '../../src/departures/getDepartures';
import { getPointId, getStibNetwork } from '../../src/operators/stib/live/network';
import { parseVehiclePositions } from '../../src/operators/stib/live/vehiclePositions';
import { parseWaitingTimes } from '../../src/operators/stib/live/waitingTimes';
import { listUpdatedTrips } from '../../src/realtime/liveTrips/tripLookup';
import { getTrip } from '../../src/trips/getTrip';
import { getVehicles } from '../../src/vehicles/getVehicles';
import { applyStibPolls, encodeStibPage } from '../realtime/stibFeed';
import { readCapture } from './readCapture';
import { loadReferenceTimetable } from './referenceData';

const VEHICLE_COUNT_OUTSIDE_TERMINI = 684;

const timetable = await loadReferenceTimetable();
const { lines, stopIndexesByPointId } = getStibNetwork(timetable);

interface CapturedArrival {
  lineId: string;
  pointId: string;
  expectedArrivalTime: string;
  destination?: object;
  message?: object;
}

function parseResults(page: Buffer): Record<string, string>[] {
  return JSON.parse(page.toString()).results;
}

function getShare<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return items.filter(isCounted).length / items.length;
}

/** The capture is flattened, so this restores the wire format. */
function readPositionsPage(): Uint8Array {
  const vehicles: { lineId: string }[] = JSON.parse(
    readCapture('stib/vehicle-positions-flattened-2026-04-28.json').toString(),
  );
  return encodeStibPage(
    [...groupBy(vehicles, ({ lineId }) => lineId)].map(([lineid, lineVehicles]) => ({
      lineid,
      vehiclepositions: JSON.stringify(lineVehicles),
    })),
  );
}

describe('the STIB capture of Tuesday 28 April, moved to Tuesday 31 March', () => {
  const positions = readPositionsPage();
  const waitingTimes = Buffer.from(
    readCapture('stib/waiting-times-2026-04-28.json.gz').toString().replaceAll('2026-04-28', '2026-03-31'),
  );
  const context = applyStibPolls(timetable, { time: '2026-03-31 17:24:40', positions, waitingTimes });

  function isListedWithinMinute({ lineId, pointId, expectedArrivalTime }: CapturedArrival): boolean {
    return (stopIndexesByPointId.get(getPointId(pointId)) ?? [])
      .flatMap((stopIndex) => getDepartures(context, timetable.stops.getId(stopIndex)).departures)
      .filter(({ status, routeId }) => status === 'live' && lines.get(lineId)?.routeIds.includes(routeId))
      .map(({ scheduledTime, delaySec }) => parseIsoTime(scheduledTime) + Number(delaySec))
      .some((liveSec) => Math.abs(liveSec - parseIsoTime(expectedArrivalTime)) <= 60);
  }

  it('has 822 vehicles', () => {
    expect(parseVehiclePositions([positions])).toHaveLength(822);
  });

  it('draws at least 85% of the vehicles that are not at a terminus from their own position', () => {
    const drawnVehicles = getVehicles(context, { bbox: BELGIUM_BOUNDS }).vehicles.filter(
      ({ tripId, serviceDate }) => getTrip(context, tripId, { serviceDate }).progressSource === 'reported',
    );

    console.info({ drawnVehicleCount: drawnVehicles.length });
    expect(drawnVehicles.length / VEHICLE_COUNT_OUTSIDE_TERMINI).toBeGreaterThanOrEqual(0.85);
  });

  it('lists at least 90% of the live waiting times at their stop within 60 s', () => {
    const liveArrivals = parseResults(waitingTimes)
      .flatMap((row): CapturedArrival[] =>
        JSON.parse(row.passingtimes).map((entry: object) => ({ ...entry, pointId: row.pointid })),
      )
      .filter(({ destination, message }) => destination && !message);

    const listedShare = getShare(liveArrivals, isListedWithinMinute);

    console.info({ liveArrivalCount: liveArrivals.length, listedShare });
    expect(listedShare).toBeGreaterThanOrEqual(0.9);
  });

  it('cancels no trip', () => {
    expect([...listUpdatedTrips(context)].map(({ status }) => status)).not.toContain('cancelled');
  });

  it('shows no live departure of line 66 at a stop from which it is diverted', () => {
    const statuses = getDepartures(context, 'stib:2173')
      .departures.filter(({ routeId }) => lines.get('66')?.routeIds.includes(routeId))
      .map(({ status }) => status);

    expect(new Set(statuses)).toEqual(new Set(['skipped', 'scheduled']));
  });
});

describe('the STIB waiting times of October', () => {
  it('give only the last departures that are still to come, at 00:40', () => {
    const rows = parseWaitingTimes([readCapture('stib/waiting-times-2026-10.json')]);

    const times = rows
      .filter(({ pointId }) => pointId === '8302')
      .map(({ lineId, waitingTimes }) => [
        lineId,
        waitingTimes.map(({ expectedSec }) => formatClockTime(expectedSec)),
      ]);
    expect(times).toEqual([['6', ['00:42']]]);
  });

  it('give nothing at 03:00, when they still show the last departure', () => {
    expect(parseWaitingTimes([readCapture('stib/waiting-times-night-2026-10.json')])).toEqual([]);
  });
});

describe.each(['2026-04-28', '2026-10'])(
  'the STIB network datasets of %s, against the timetable of March',
  (date) => {
    const lineRows = parseResults(readCapture(`stib/stops-by-line-${date}.json`));

    function isServedByLine({ lineId, stopId }: { lineId: string; stopId: string }): boolean {
      const patterns = [...(lines.get(lineId)?.patterns.values() ?? [])];
      return patterns.some(({ positionsByPointId }) => positionsByPointId.has(getPointId(stopId)));
    }

    it('have stop ids of which at least 95% resolve', () => {
      const stopRows = parseResults(readCapture(`stib/stop-details-${date}.json.gz`));

      expect(getShare(stopRows, ({ id }) => stopIndexesByPointId.has(getPointId(id)))).toBeGreaterThanOrEqual(
        0.95,
      );
    });

    it('have line ids of which at least 95% resolve', () => {
      expect(getShare(lineRows, ({ lineid }) => lines.has(lineid))).toBeGreaterThanOrEqual(0.95);
    });

    it('list stops of which at least 90% are on that line', () => {
      const lineStops = lineRows.flatMap((row) =>
        JSON.parse(row.points).map(({ id }: { id: string }) => ({ lineId: row.lineid, stopId: id })),
      );

      expect(getShare(lineStops, isServedByLine)).toBeGreaterThanOrEqual(0.9);
    });
  },
);
