import { getDistanceMeters, type Coordinate } from '@transit/core';
import { buildTimetableData } from '../../src/importer/build/buildTimetableData';
import { Timetable } from '../../src/timetable/timetable';
import { createTextFeeds } from './createTextFeeds';
import { parseTimetableText, type TextTimetable } from './parseTimetableText';

function findMunicipality({ stops }: TextTimetable, coordinate: Coordinate): string | null {
  const nearestStop = [...stops.values()].reduce((nearest, stop) =>
    getDistanceMeters(stop, coordinate) < getDistanceMeters(nearest, coordinate) ? stop : nearest,
  );
  return nearestStop.options.municipality ?? null;
}

/**
 * Builds a timetable from text, through the importer's build step. Only a `trip` table is required.
 *
 *     trip  A      B            X        C1      operator=nmbs route=IC
 *     T1    10:00  10:05/10:07  (10:09)  10:15   number=1507 block=7
 *     T2    23:50  -            (23:59)  24:05:30
 *     stop  C1     50.84,4.36   station=C platform=1 name="Bruxelles-Central / Brussel-Centraal"
 *     stop  D      C1+300m
 *     transfer C C 300
 *     shape S1     A 50.9,4.02 B
 *
 * Cells: `10:05/10:07` arrives and departs, `(10:09)` is a passing point, `-` is not on the trip,
 * `10:00b` allows only boarding and `10:00a` only alighting. A loop repeats a stop in the header.
 *
 * Options of a table or one trip: `operator` (default delijn), `route` (R1, R2, … by table), `line` (the route's
 * short name), `mode` (rail for nmbs, else bus), `color`, `dates` (comma-separated; default 2026-03-24),
 * `headsign` (default the last stop), `number`, `block`, `linkedTrip` (`transfer_type` 4), `direction`, `wheelchair`,
 * `sequences` (default 1,2,3,…) and `shape` (a `shape` line or `none`; default straight from stop to stop).
 *
 * A `stop` line has an optional position (`lat,lon`, or metres east of another stop). By default stops lie 0.05°
 * (3.5 km) apart eastwards from 50.85,4 in order of appearance, and the platforms of a station coincide.
 * Its options: `name`, `locality` (the prefix of `name`), `aliases` (`fr:Courtrai,de:Kortrijk`), `municipality`,
 * `station`, `platform`, `wheelchair`, and `operator` for a stop that no trip serves.
 *
 * A `transfer` line names two stops or stations, and seconds or `forbidden`. The options `fromTrip`, `toTrip`,
 * `fromRoute` and `toRoute` limit it; such lines go from the most to the least specific.
 *
 * Ids are `delijn:A`, `delijn:T1` and `delijn:R1`; the group of stop A is `delijn:A~group`, that of a rail station `nmbs:C`.
 */
export function buildTimetable(text: string): Timetable {
  const textTimetable = parseTimetableText(text);
  const feeds = createTextFeeds(textTimetable);
  return new Timetable(
    buildTimetableData(feeds, (coordinate) => findMunicipality(textTimetable, coordinate)),
  );
}
