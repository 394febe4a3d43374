import { BELGIUM_BOUNDS, type Coordinate } from '@transit/core';
import type { MapFocus } from './viewport';
import { MEMBER_STOP_ZOOM, MIN_ZOOM } from './zoomLevels';

const MAX_STOP_FOCUS_ZOOM = 16.5;

export const COUNTRY_FOCUS: MapFocus = {
  key: 'country',
  coordinates: [
    { lat: BELGIUM_BOUNDS.south, lon: BELGIUM_BOUNDS.west },
    { lat: BELGIUM_BOUNDS.north, lon: BELGIUM_BOUNDS.east },
  ],
  minZoom: MIN_ZOOM,
  marginPoints: 8,
};

/** Centres on `stop`, as close as its `memberStops` allow. */
export function getStopFocus(
  stop: Coordinate & { id: string },
  memberStops: readonly Coordinate[],
): MapFocus {
  const mirroredStops = memberStops.map(({ lat, lon }) => ({
    lat: 2 * stop.lat - lat,
    lon: 2 * stop.lon - lon,
  }));
  return {
    key: stop.id,
    coordinates: [stop, ...memberStops, ...mirroredStops],
    minZoom: MEMBER_STOP_ZOOM,
    maxZoom: MAX_STOP_FOCUS_ZOOM,
    marginPoints: 28,
  };
}

export function getCenterLon({ coordinates }: MapFocus): number {
  const lons = coordinates.map(({ lon }) => lon);
  return (Math.min(...lons) + Math.max(...lons)) / 2;
}
