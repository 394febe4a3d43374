/** What the rider stores on the phone. */
import type { Coordinate, Language, Stop, TransitMode } from '@transit/core';
import type { Appearance } from '../services/appServices';

/** Enough of a stop to show it offline and to find it again when its id changes. */
export type StopSummary = Pick<
  Stop,
  | 'id'
  | 'localName'
  | 'nameNl'
  | 'nameFr'
  | 'nameEn'
  | 'municipality'
  | 'lat'
  | 'lon'
  | 'modes'
  | 'operatorIds'
>;

export type PlaceEndpoint =
  | { type: 'stop'; stop: StopSummary }
  | ({ type: 'address'; name: string; municipality: string | null } & Coordinate);

/** `currentLocation` has no coordinates, so that the position is never stored. */
export type JourneyEndpoint = { type: 'currentLocation' } | PlaceEndpoint;

/** A line is an operator and a short name, because De Lijn and NMBS have several route ids per line. */
export type DepartureFilter =
  | { type: 'mode'; mode: TransitMode }
  | { type: 'route'; operatorId: string; shortName: string }
  | { type: 'memberStop'; stopId: string };

export interface LabelledRecord {
  id: string;
  label: string;
  /** Epoch milliseconds. */
  createdAt: number;
  sortIndex: number;
}

export interface FavouriteStop extends LabelledRecord {
  stop: StopSummary;
  filter: DepartureFilter | null;
}

export interface SavedRoute extends LabelledRecord {
  origin: JourneyEndpoint;
  destination: JourneyEndpoint;
}

export interface RideFollow {
  id: string;
  tripId: string;
  alightStopId: string;
  state: 'idle' | 'following' | 'approaching' | 'alerted' | 'arrived' | 'lost' | 'ended';
  /** Epoch milliseconds, like `startedAt`. */
  notifiedAt: number | null;
  startedAt: number;
  /** JSON from which the ride's state machine resumes. */
  context: unknown;
}

export interface Settings {
  language: 'system' | Language;
  appearance: Appearance;
  dimEstimated: boolean;
  walkSpeedMps: number;
  isArrivalReminderEnabled: boolean;
  /** Epoch milliseconds of the last complete check of the stop cache. */
  lastStaticRefresh: number | null;
}
