import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Alert, Coordinate, Route, Stop } from '@transit/core';
import type { DepartureFilter, JourneyEndpoint, StopSummary } from '../../storage/records';

export type MapSelection =
  | { type: 'stop'; stopId: string; filter?: DepartureFilter | null }
  | { type: 'vehicle'; tripId: string; serviceDate: string }
  | { type: 'place'; place: { name: string } & Coordinate }
  | { type: 'alert'; alert: Alert; stops: Stop[]; routes: Route[] }
  | { type: 'ride' };

export interface PlannerParams {
  origin?: JourneyEndpoint;
  destination?: JourneyEndpoint;
  /** Undefined means "leave now". */
  time?: { type: 'departAt' | 'arriveBy'; timeSec: number } | { type: 'lastConnections' };
}

export type PlanStackParamList = {
  Planner: PlannerParams | undefined;
  Itinerary: { itineraryId: string; origin: JourneyEndpoint; destination: JourneyEndpoint };
};

export type TabParamList = {
  Map: { selection?: MapSelection } | undefined;
  Plan: NavigatorScreenParams<PlanStackParamList> | undefined;
  /** `chosenStop` is the result of a search with the purpose `favourite`. */
  Favourites: { chosenStop?: StopSummary } | undefined;
  Disruptions: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { purpose: 'map' | 'origin' | 'destination' | 'favourite' };
  Settings: undefined;
  DataSources: undefined;
  Privacy: undefined;
};
