import { getBoundsAround, getDistanceMeters } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { listIndexes } from '../../src/arrays/listIndexes';
import { getOperatorId } from '../../src/timetable/publicId';
import { getShapeLocation } from '../../src/timetable/shape';
import { getStopById } from '../timetable/inspectTimetable';
import { loadReferenceTimetable } from './referenceData';

const timetable = await loadReferenceTimetable();
const { stops, trips, patterns } = timetable;
const stopIndexes = listIndexes(stops.count);
const tripIndexes = listIndexes(trips.count);

function isMemberOf(operatorId: string, stopIndex: number) {
  return !stops.isGroup(stopIndex) && stops.getOperatorId(stopIndex) === operatorId;
}

function findStibStopsWithin30Meters(stopIndex: number) {
  const coordinate = stops.getCoordinate(stopIndex);
  return stops
    .findIndexesInBounds(getBoundsAround(coordinate, 30))
    .filter(
      (index) => isMemberOf('stib', index) && getDistanceMeters(coordinate, stops.getCoordinate(index)) <= 30,
    );
}

/** Returns the metres between each stop of the pattern and its location on the shape. */
function measureShapeOffsets(patternIndex: number) {
  const shape = patterns.findShape(patternIndex);
  if (!shape) return [];
  return Array.from({ length: patterns.getStopCount(patternIndex) }, (_, position) =>
    getDistanceMeters(
      stops.getCoordinate(patterns.getStopIndex(patternIndex, position)),
      getShapeLocation(shape, patterns.getShapeDistanceMeters(patternIndex, position)),
    ),
  );
}

describe('the imported timetable', () => {
  it.each([
    ['nmbs', 6397],
    ['stib', 73_322],
    ['delijn', 48_265],
    ['tec', 30_515],
  ])('has every trip of %s', (operatorId, expectedCount) => {
    expect(tripIndexes.filter((index) => getOperatorId(trips.getId(index)) === operatorId).length).toBe(
      expectedCount,
    );
  });

  it.each([
    ['nmbs:8892007_8', 'Gent-Sint-Pieters'],
    ['nmbs:8813003_3', 'Bruxelles-Central / Brussel-Centraal'],
    ['nmbs:8841004_6', 'Liège-Guillemins'],
    ['nmbs:8200100', 'Luxembourg'],
    ['stib:8022', 'Gare Centrale / Centraal Station'],
    ['tec:L1Tguil1', 'Liège Gare des Guillemins (Tram)'],
  ])('names %s "%s"', (stopId, expectedName) => {
    expect(getStopById(timetable, stopId).localName).toBe(expectedName);
  });

  it.each([
    ['is empty', /^$/],
    ['begins with a long word in capitals', /^\p{Lu}{6}/u],
  ])('has no headsign that %s', (_, pattern) => {
    const headsigns = new Set(tripIndexes.map((index) => trips.getHeadsigns(index).headsign));

    expect([...headsigns].filter((headsign) => pattern.test(headsign))).toEqual([]);
  });

  it('has both official names for every De Lijn and TEC stop in a bilingual group', () => {
    const monolingualIndexes = stopIndexes.filter(
      (index) =>
        (isMemberOf('delijn', index) || isMemberOf('tec', index)) &&
        stops.getNames(stops.getGroupIndex(index)).nameFr !== null &&
        stops.getNames(index).nameFr === null,
    );

    expect(monolingualIndexes.map((index) => stops.getId(index))).toEqual([]);
  });

  it('gives Gent-Sint-Pieters, for which NMBS states none, a transfer time of five minutes', () => {
    const fromStopIndex = stops.getIndex('nmbs:8892007_8');
    const toStopIndex = stops.getIndex('nmbs:8892007_12');

    expect(timetable.findMinTransferSec(fromStopIndex, toStopIndex)).toBe(300);
  });

  it('has no route whose colour is white', () => {
    expect(timetable.data.routes.filter(({ color }) => color === '#FFFFFF')).toEqual([]);
  });

  it('has one group for all operators and modes at Brussel-Zuid', () => {
    expect(getStopById(timetable, 'nmbs:S8814001')).toMatchObject({
      operatorIds: ['nmbs', 'stib', 'delijn', 'tec'],
      modes: ['rail', 'metro', 'tram', 'bus'],
    });
  });

  it.each([
    ['Brussel-Centraal', 'stib', 'nmbs:S8813003'],
    ['Brussel-Noord', 'stib', 'nmbs:S8812005'],
    ['Gent-Sint-Pieters', 'delijn', 'nmbs:S8892007'],
    ['Antwerpen-Centraal', 'delijn', 'nmbs:S8821006'],
    ['Leuven', 'delijn', 'nmbs:S8833001'],
    ['Mechelen', 'delijn', 'nmbs:S8822004'],
    ['Namur', 'tec', 'nmbs:S8863008'],
    ['Liège-Guillemins', 'tec', 'nmbs:S8841004'],
    ['Ottignies', 'tec', 'nmbs:S8811601'],
  ])('groups %s with the stops of %s', (_, operatorId, stationId) => {
    expect(getStopById(timetable, stationId).operatorIds).toContain(operatorId);
  });

  it('groups 90% of the De Lijn stops within 30 m of a STIB stop with that stop', () => {
    const sharedStops = stopIndexes.filter(
      (index) => isMemberOf('delijn', index) && findStibStopsWithin30Meters(index).length > 0,
    );

    const groupedStops = sharedStops.filter((index) =>
      findStibStopsWithin30Meters(index).some(
        (other) => stops.getGroupIndex(other) === stops.getGroupIndex(index),
      ),
    );

    expect(groupedStops.length / sharedStops.length).toBeGreaterThan(0.9);
  });

  it('locates 95% of the stops within 50 m of their shape', () => {
    const offsetsMeters = listIndexes(patterns.count).flatMap(measureShapeOffsets);

    expect(offsetsMeters.filter((meters) => meters <= 50).length / offsetsMeters.length).toBeGreaterThan(
      0.95,
    );
  });
});
