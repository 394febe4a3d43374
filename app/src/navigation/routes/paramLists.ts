import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Alert, Route, Stop } from '@transit/core';
import type { Journey, JourneyForm } from '../../features/planner';
import type { SearchPurpose } from '../../features/search';
import type { DepartureFilter, PlaceEndpoint, StopSummary } from '../../storage/records';

/** Without `filter`, a favourite stop opens with the filter that it remembers. */
export type StopSelection = { type: 'stop'; stopId: string; filter?: DepartureFilter | null };

export type MapSelection =
  | StopSelection
  /** `previous` and `riderStopSequence` give the stop from whose departures the vehicle was opened. */
  | {
      type: 'vehicle';
      tripId: string;
      serviceDate: string;
      previous?: StopSelection;
      riderStopSequence?: number;
    }
  | { type: 'address'; address: Extract<PlaceEndpoint, { type: 'address' }> }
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
