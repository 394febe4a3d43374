import { decodePolyline, type Coordinate, type Language, type Stop, type TripResponse } from '@transit/core';
import type { Feature } from 'geojson';
import type { Theme } from '../../../ui';
import { getCenterLon } from '../camera/focus';
import type { MapFocus } from '../camera/viewport';
import { formatStackedStopName } from '../overlays/features';
import { buildPathStopFeature, buildTransitLineFeatures } from './pathFeatures';
import { splitShape } from './splitShape';

const FOCUSED_STOP_COUNT = 2;
const MAX_TRIP_ZOOM = 15;

type ServedStop = Stop & { stopSequence: number; isDeparted: boolean };

function listServedStops({ stopTimes, stops, lastDepartedStopSequence }: TripResponse): ServedStop[] {
  return stopTimes.flatMap(({ stopId, stopSequence, status }) => {
    const stop = stops.find(({ id }) => id === stopId);
    if (stop === undefined || status === 'skipped') return [];
    return { ...stop, stopSequence, isDeparted: stopSequence <= (lastDepartedStopSequence ?? -Infinity) };
  });
}

/** The part behind the vehicle is grey, as is the whole of a cancelled trip. */
export function buildTripFeatures(
  response: TripResponse,
  riderStopSequence: number | undefined,
  theme: Theme,
  language: Language,
): Feature[] {
  const { trip, shape, vehicle, routes } = response;
  const { muted } = theme.colors;
  const routeColor = routes.find(({ id }) => id === trip.routeId)?.color ?? muted;
  const color = trip.status === 'cancelled' ? muted : routeColor;

  const stops = listServedStops(response);
  const passedCoordinates: Coordinate[] = stops.filter(({ isDeparted }) => isDeparted);
  if (vehicle) passedCoordinates.push(vehicle);
  const { behind, ahead } = splitShape(decodePolyline(shape ?? ''), passedCoordinates);

  const centerLon = getCenterLon(getTripFocus(response, riderStopSequence));
  const stopFeatures = stops.map((stop) => {
    const style = {
      color: stop.isDeparted ? muted : color,
      name: stop.isDeparted ? '' : formatStackedStopName(stop, language),
      isEmphasized: stop.stopSequence === riderStopSequence,
      isEastOfCenter: stop.lon > centerLon,
    };
    return buildPathStopFeature(stop, style, theme);
  });
  return [
    ...buildTransitLineFeatures(behind, muted, theme),
    ...buildTransitLineFeatures(ahead, color, theme),
    ...stopFeatures,
  ];
}

/** Returns the vehicle with the stops up to the rider's, or the one of the two that exists with its next stops. */
function listFocusCoordinates(response: TripResponse, riderStopSequence: number | undefined): Coordinate[] {
  const { vehicle } = response;
  const stops = listServedStops(response);
  const nextStops = stops.filter(({ isDeparted }) => !isDeparted);
  const riderStopIndex = nextStops.findIndex(({ stopSequence }) => stopSequence === riderStopSequence);
  if (riderStopIndex < 0) return vehicle ? [vehicle, ...nextStops.slice(0, FOCUSED_STOP_COUNT)] : stops;
  if (vehicle) return [vehicle, ...nextStops.slice(0, riderStopIndex + 1)];
  return nextStops.slice(riderStopIndex, riderStopIndex + 1 + FOCUSED_STOP_COUNT);
}

export function getTripFocus(response: TripResponse, riderStopSequence: number | undefined): MapFocus {
  return {
    key: `${response.trip.id} ${response.trip.serviceDate}`,
    coordinates: listFocusCoordinates(response, riderStopSequence),
    maxZoom: MAX_TRIP_ZOOM,
  };
}
