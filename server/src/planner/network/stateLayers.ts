import { listIndexes } from '../../arrays/listIndexes';
import { countTripRows, readLiveTrip, readTripSummary } from '../../realtime/liveTrips/liveTripTable';
import { isContinuous, readThroughTrip } from '../../realtime/liveTrips/throughTrip';
import { isTimetableTrip } from '../../realtime/liveTrips/tripKey';
import type { TripContext } from '../../realtime/liveTrips/tripLookup';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import { buildLiveLayer } from './liveLayer';
import type { ScheduledLayers } from './scheduledLayer';
import { findThroughTrips } from './throughTrips';
import type { TripLayer } from './tripLayer';
import type { RouterStops } from './virtualStops';

/** Builds the layer of updated, added and duplicated trips. */
export function buildUpdatedLayer({ timetable, realtime }: TripContext, routerStops: RouterStops): TripLayer {
  const tripReaders = realtime.tripTables.flatMap((table) =>
    listIndexes(countTripRows(table))
      .filter((tripRow) => readTripSummary(timetable, table, tripRow).status !== 'cancelled')
      .map((tripRow) => () => [readLiveTrip(timetable, table, tripRow)]),
  );
  return buildLiveLayer(timetable, routerStops, tripReaders);
}

/** To the router a through trip is one more trip, so an in-seat transfer adds no ride. */
export function buildThroughLayer(
  context: TripContext,
  routerStops: RouterStops,
  serviceDay: ServiceDay,
): TripLayer {
  const tripReaders = findThroughTrips(context.timetable, serviceDay)
    .map((instances) => () => readThroughTrip(context, instances))
    .filter((readTrips) => isContinuous(readTrips()));
  return buildLiveLayer(context.timetable, routerStops, tripReaders);
}

function excludeTrips(tripLayer: TripLayer, excludedTripFlags: Uint8Array): TripLayer {
  return { ...tripLayer, layer: { ...tripLayer.layer, excludedTripFlags } };
}

/** Returns the scheduled layers without the trips that the updated layer replaces. */
export function excludeUpdatedTrips(
  { timetable, realtime }: TripContext,
  { mainLayer, virtualStopLayer, virtualStopTripIndexes }: ScheduledLayers,
  { dayIndex }: ServiceDay,
): TripLayer[] {
  const excludedTripFlags = new Uint8Array(timetable.trips.count);
  for (const table of realtime.tripTables) {
    for (let tripRow = 0; tripRow < countTripRows(table); tripRow++) {
      const trip = readTripSummary(timetable, table, tripRow);
      if (isTimetableTrip(trip) && trip.serviceDay.dayIndex === dayIndex)
        excludedTripFlags[trip.tripIndex] = 1;
    }
  }
  const virtualStopFlags = Uint8Array.from(
    virtualStopTripIndexes,
    (tripIndex) => excludedTripFlags[tripIndex],
  );
  return [excludeTrips(mainLayer, excludedTripFlags), excludeTrips(virtualStopLayer, virtualStopFlags)];
}
