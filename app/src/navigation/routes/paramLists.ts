import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Alert, Coordinate, Route, Stop } from '@transit/core';
import type { Journey, JourneyForm } from '../../features/planner';
import type { SearchPurpose } from '../../features/search';
import type { DepartureFilter, StopSummary } from '../../storage/records';

export type MapSelection =
  | { type: 'stop'; stopId: string; filter?: DepartureFilter | null }
  | { type: 'vehicle'; tripId: string; serviceDate: string }
  | { type: 'place'; place: { name: string } & Coordinate }
  | { type: 'alert'; alert: Alert; stops: Stop[]; routes: Route[] }
  | { type: 'ride' };

export type PlanStackParamList = {
  Planner: JourneyForm | undefined;
  Itinerary: { itineraryId: string; journey: Journey };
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
  Search: { purpose: SearchPurpose };
  Settings: undefined;
  DataSources: undefined;
  Privacy: undefined;
};
