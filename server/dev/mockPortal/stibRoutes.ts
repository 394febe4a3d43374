import { getEpochSec, type Clock } from '@transit/core';
import type { FastifyInstance } from 'fastify';
import { buildNoticeRows, buildPositionRows, buildWaitingTimeRows, type StibRow } from './formats/stibRows';
import { simulateTrips } from './simulation/simulateTrips';
import type { Simulation } from './simulation/simulation';

const MAX_PAGE_SIZE = 1000;

/** A dataset changes at this interval, so that the pages of one poll usually belong together. */
const REFRESH_INTERVAL_SEC = 10;

interface Dataset {
  name: string;
  /** The portal spells this field differently from dataset to dataset. */
  totalField: 'total_count' | 'totalCount';
  buildRows: (timeSec: number) => StibRow[];
}

function registerDataset(
  server: FastifyInstance,
  { name, totalField, buildRows }: Dataset,
  clock: Clock,
): void {
  let cache: { timeSec: number; rows: StibRow[] } | undefined;

  server.get<{ Querystring: { limit?: string; offset?: string } }>(
    `/api/datasets/stibmivb/rt/${name}`,
    ({ query }) => {
      const timeSec = Math.floor(getEpochSec(clock) / REFRESH_INTERVAL_SEC) * REFRESH_INTERVAL_SEC;
      if (cache?.timeSec !== timeSec) cache = { timeSec, rows: buildRows(timeSec) };

      const offset = Number(query.offset ?? 0);
      const limit = Math.min(Number(query.limit ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
      return { results: cache.rows.slice(offset, offset + limit), [totalField]: cache.rows.length };
    },
  );
}

export function registerStibRoutes(server: FastifyInstance, simulation: Simulation, clock: Clock): void {
  const { timetable } = simulation;
  const datasets: Dataset[] = [
    {
      name: 'VehiclePositions',
      totalField: 'total_count',
      buildRows: (timeSec) =>
        buildPositionRows(timetable, simulateTrips(simulation, 'stib', timeSec), timeSec),
    },
    {
      name: 'WaitingTimes',
      totalField: 'total_count',
      buildRows: (timeSec) =>
        buildWaitingTimeRows(timetable, simulateTrips(simulation, 'stib', timeSec), timeSec),
    },
    {
      name: 'TravellersInformation',
      totalField: 'totalCount',
      buildRows: (timeSec) => buildNoticeRows(simulation, timeSec),
    },
  ];
  for (const dataset of datasets) registerDataset(server, dataset, clock);
}
