import type { Locality } from '../places/addressData';
import type { LocalityFinder } from '../places/localityFinder';
import type { GtfsFeed } from './gtfs/gtfsFeed';
import type { LabelledFeed } from './names/labelFeed';
import type { RailStations } from './names/railStations';

/** What the other sources know about names. Without those sources the collections are empty. */
export interface NamingContext {
  railStations: RailStations;
  localities: readonly Locality[];
  /** Returns the locality of the nearest address. */
  findLocality: LocalityFinder;
}

/** What is particular to one operator's GTFS archive, `gtfs/<operatorId>.zip`. */
export interface TimetableAdapter {
  operatorId: string;
  /** Returns the part of a stop, route or trip id that its public id contains. */
  getLocalId: (feedId: string) => string;
  /** Names the feed's stops and headsigns, and corrects its departures from the standard. */
  adaptFeed: (feed: GtfsFeed, context: NamingContext) => LabelledFeed;
}
