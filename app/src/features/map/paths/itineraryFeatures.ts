import {
  decodePolyline,
  type Coordinate,
  type Itinerary,
  type ItineraryResponse,
  type Language,
  type Leg,
  type LonLat,
} from '@transit/core';
import type { Feature } from 'geojson';
import type { Theme } from '../../../ui';
import { getCenterLon } from '../camera/focus';
import type { MapFocus } from '../camera/viewport';
import { formatStackedStopName } from '../overlays/features';
import { buildPathStopFeature, buildTransitLineFeatures, buildWalkLineFeatures } from './pathFeatures';

export type MappedItinerary = Pick<ItineraryResponse, 'itinerary' | 'routes' | 'stops'>;

const ITINERARY_MARGIN_POINTS = 32;

function getLegPositions({ geometry, from, to }: Leg): LonLat[] {
  return geometry ? decodePolyline(geometry) : [from, to].map(({ lat, lon }) => [lon, lat]);
}

export function buildItineraryFeatures(
  { itinerary, routes, stops }: MappedItinerary,
  theme: Theme,
  language: Language,
): Feature[] {
  // The two member stops of a transfer usually share a name, which is written once.
  const writtenNames = new Set<string>();
  const centerLon = getCenterLon(getItineraryFocus(itinerary));

  function buildEndFeature(coordinate: Coordinate, stopId: string | null, color: string): Feature {
    const stop = stops.find(({ id }) => id === stopId);
    const name = stop ? formatStackedStopName(stop, language) : '';
    const style = {
      color,
      isEmphasized: true,
      name: writtenNames.has(name) ? '' : name,
      isEastOfCenter: coordinate.lon > centerLon,
    };
    writtenNames.add(name);
    return buildPathStopFeature(coordinate, style, theme);
  }

  return itinerary.legs.flatMap((leg, index) => {
    if (leg.mode === 'walk') {
      const { text } = theme.colors;
      return [
        ...buildWalkLineFeatures(getLegPositions(leg)),
        ...(index === 0 ? [buildEndFeature(leg.from, leg.fromStopId, text)] : []),
        ...(index === itinerary.legs.length - 1 ? [buildEndFeature(leg.to, leg.toStopId, text)] : []),
      ];
    }
    const color = routes.find(({ id }) => id === leg.routeId)?.color ?? theme.colors.muted;
    return [
      ...buildTransitLineFeatures(getLegPositions(leg), color, theme),
      buildEndFeature(leg.from, leg.fromStopId, color),
      buildEndFeature(leg.to, leg.toStopId, color),
    ];
  });
}

export function getItineraryFocus({ id, legs }: Itinerary): MapFocus {
  const coordinates = legs.flatMap(getLegPositions).map(([lon, lat]) => ({ lat, lon }));
  return { key: id, coordinates, marginPoints: ITINERARY_MARGIN_POINTS };
}
