import { gzipSync } from 'node:zlib';
import { getEpochSec, type Clock } from '@transit/core';
import type { FastifyInstance } from 'fastify';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { getPortalFeedPath, type OperatorId } from '../../src/operators/portal';
import {
  buildDeLijnAlertEntities,
  buildNmbsAlertEntities,
  buildTecAlertEntities,
} from './formats/alertEntities';
import { formatLocalId, formatPortalId } from './formats/feedIds';
import {
  buildTripUpdateEntities,
  DELIJN_API_FORMAT,
  DELIJN_PORTAL_FORMAT,
  NMBS_FORMAT,
  TEC_FORMAT,
  type TripUpdateFormat,
} from './formats/tripUpdateEntities';
import { buildVehicleEntities } from './formats/vehicleEntities';
import { simulateTrips } from './simulation/simulateTrips';
import type { Simulation } from './simulation/simulation';

export const DELIJN_API_PATH = '/gtfs/v3/realtime';

const { FeedMessage } = bindings.transit_realtime;

type EntityBuilder = (simulation: Simulation, nowSec: number) => transit_realtime.IFeedEntity[];

function createTripUpdateBuilder(operatorId: OperatorId, format: TripUpdateFormat): EntityBuilder {
  return (simulation, nowSec) =>
    buildTripUpdateEntities(simulation, simulateTrips(simulation, operatorId, nowSec), format, nowSec);
}

const buildTecVehicleEntities: EntityBuilder = (simulation, nowSec) =>
  buildVehicleEntities(simulation, simulateTrips(simulation, 'tec', nowSec), formatPortalId, nowSec);

const buildDeLijnApiEntities: EntityBuilder = (simulation, nowSec) => {
  const trips = simulateTrips(simulation, 'delijn', nowSec);
  return [
    ...buildTripUpdateEntities(simulation, trips, DELIJN_API_FORMAT, nowSec),
    ...buildVehicleEntities(simulation, trips, formatLocalId, nowSec),
  ];
};

const ENTITY_BUILDERS_BY_PATH: Record<string, EntityBuilder> = {
  [getPortalFeedPath('nmbs', 'rt/trip-update')]: createTripUpdateBuilder('nmbs', NMBS_FORMAT),
  [getPortalFeedPath('delijn', 'rt/trip-update')]: createTripUpdateBuilder('delijn', DELIJN_PORTAL_FORMAT),
  [getPortalFeedPath('tec', 'rt/trip-update')]: createTripUpdateBuilder('tec', TEC_FORMAT),
  [getPortalFeedPath('tec', 'rt/vehicle-position')]: buildTecVehicleEntities,
  [getPortalFeedPath('nmbs', 'rt/alert')]: buildNmbsAlertEntities,
  [getPortalFeedPath('delijn', 'rt/alert')]: buildDeLijnAlertEntities,
  [getPortalFeedPath('tec', 'rt/alert')]: buildTecAlertEntities,
};

export function registerGtfsRealtimeRoutes(
  server: FastifyInstance,
  simulation: Simulation,
  clock: Clock,
): void {
  const buildMessage = (buildEntities: EntityBuilder): transit_realtime.FeedMessage => {
    const nowSec = getEpochSec(clock);
    return FeedMessage.create({
      header: { gtfsRealtimeVersion: '2.0', timestamp: nowSec },
      entity: buildEntities(simulation, nowSec),
    });
  };

  for (const [feedPath, buildEntities] of Object.entries(ENTITY_BUILDERS_BY_PATH)) {
    server.get<{ Querystring: { format?: string } }>(feedPath, (request) => {
      const message = buildMessage(buildEntities);
      return request.query.format === 'protobuf' ? FeedMessage.encode(message).finish() : message.toJSON();
    });
  }

  // De Lijn compresses the body without a Content-Encoding header.
  server.get(DELIJN_API_PATH, () =>
    gzipSync(FeedMessage.encode(buildMessage(buildDeLijnApiEntities)).finish()),
  );
}
