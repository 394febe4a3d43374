import type { StopResponse, TripResponse } from '@transit/core';
import { getStopFocus, getTripFocus, type MapFocus, type MapOverlays } from '../../../features/map';
import type { RideMapContent } from '../../../features/ride';
import type { DepartureFilter } from '../../../storage/records';
import type { MapSelection } from '../../routes/paramLists';
import type { SelectionData } from './useSelectionData';

interface MapContent {
  focus: MapFocus | null;
  overlays: MapOverlays;
}

const NO_CONTENT: MapContent = { focus: null, overlays: {} };

function getStopContent({ stop, members }: StopResponse, filter: DepartureFilter | null): MapContent {
  const markedStop = members.find(({ id }) => filter?.type === 'memberStop' && id === filter.stopId) ?? stop;
  return {
    focus: getStopFocus(markedStop, markedStop === stop ? members : []),
    overlays: { selectedStopId: stop.id, selectedCoordinate: markedStop, memberStops: members },
  };
}

function getTripContent(trip: TripResponse, riderStopSequence: number | undefined): MapContent {
  return { focus: getTripFocus(trip, riderStopSequence), overlays: { trip, riderStopSequence } };
}

function getRideContent({ trip, riderStopSequence, arrivalStop }: RideMapContent): MapContent {
  if (arrivalStop === null) return getTripContent(trip, riderStopSequence);
  return {
    focus: { key: arrivalStop.id, coordinates: [arrivalStop] },
    overlays: { selectedCoordinate: arrivalStop },
  };
}

export function getMapContent(
  selection: MapSelection | undefined,
  { stopQuery, filter, tripQuery, affectedStops, ride }: SelectionData,
): MapContent {
  switch (selection?.type) {
    case 'stop':
      return stopQuery.data ? getStopContent(stopQuery.data, filter) : NO_CONTENT;
    case 'vehicle':
      return tripQuery.data ? getTripContent(tripQuery.data, selection.riderStopSequence) : NO_CONTENT;
    case 'ride':
      return ride ? getRideContent(ride) : NO_CONTENT;
    case 'address':
      return {
        focus: { key: selection.address.name, coordinates: [selection.address] },
        overlays: { selectedCoordinate: selection.address },
      };
    case 'alert':
      return {
        focus: { key: selection.alert.id, coordinates: affectedStops.stops },
        overlays: { highlightedStops: affectedStops.stops },
      };
    default:
      return NO_CONTENT;
  }
}
