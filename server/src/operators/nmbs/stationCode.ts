import type { FeedStop } from '../../importer/gtfs/gtfsFeed';

/** `S8892007` is a station, `8892007_8` its platform 8, and `8892007` a call at an unknown platform. */
export function findStationCode(stop: FeedStop): string | undefined {
  return /^S?(\d{7})(_|$)/.exec(stop.id)?.[1];
}
