import { BELGIUM_BOUNDS, isInBounds } from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { LiveStop } from '../../timetable/liveStopTable';
import { WHEELCHAIR_ACCESS_BY_CODE } from '../../timetable/timetableData';
import { findPublicId, type IdMapper } from './readTripDescriptor';

/** A translation without a language is the text on the sign. */
function findLocalText(text: transit_realtime.ITranslatedString | null | undefined): string | undefined {
  const translations = text?.translation ?? [];
  return (translations.find(({ language }) => !language) ?? translations.at(0))?.text.trim() || undefined;
}

/** Returns nothing for a stop without an id, a name or a position in Belgium. */
export function readStop(stop: transit_realtime.IStop, getPublicId: IdMapper): LiveStop | undefined {
  const id = findPublicId(stop.stopId, getPublicId);
  const name = findLocalText(stop.stopName);
  const coordinate = { lat: stop.stopLat ?? 0, lon: stop.stopLon ?? 0 };
  if (id === undefined || name === undefined || !isInBounds(coordinate, BELGIUM_BOUNDS)) return undefined;
  return {
    id,
    name,
    ...coordinate,
    parentStationId: findPublicId(stop.parentStation, getPublicId),
    platformCode: findLocalText(stop.platformCode) ?? null,
    wheelchairBoarding: WHEELCHAIR_ACCESS_BY_CODE.at(stop.wheelchairBoarding ?? 0) ?? null,
  };
}
