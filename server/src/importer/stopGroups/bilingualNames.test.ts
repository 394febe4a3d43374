import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getStopById, inspectTrip } from '../../../test/timetable/inspectTimetable';
import { buildPlaceData } from '../../places/buildPlaceData';
import { searchPlaces } from '../../places/searchPlaces';

describe('a De Lijn member stop in Brussels', () => {
  const timetable = buildTimetable(`
    stop  S         name="La Roue / Het Rad"
    stop  A  S+20m  name="Anderlecht Het Rad"  locality=Anderlecht  platform=2
    stop  B         name="Anderlecht Grondel"  locality=Anderlecht
    trip  B      A      S      Z
    T1    10:00  10:05  -      -
    T2    -      -      10:00  10:30  operator=stib`);

  it('takes both official names from its group', () => {
    expect(getStopById(timetable, 'delijn:A')).toMatchObject({
      localName: 'La Roue / Het Rad',
      nameFr: 'La Roue',
      nameNl: 'Het Rad',
    });
  });

  it('keeps its platform code', () => {
    expect(getStopById(timetable, 'delijn:A').platformCode).toBe('2');
  });

  it('gives both names to the stop before it', () => {
    expect(getStopById(timetable, 'delijn:B')).toMatchObject({
      nextStopNameFr: 'La Roue',
      nextStopNameNl: 'Het Rad',
    });
  });

  it("is still found by De Lijn's name", () => {
    const { places } = searchPlaces(timetable, buildPlaceData(timetable, null), { q: 'Anderlecht Het Rad' });

    expect(places[0]).toMatchObject({ name: 'La Roue / Het Rad', matchedAlias: 'Anderlecht Het Rad' });
  });

  it('keeps its one name when its group has no other', () => {
    expect(getStopById(timetable, 'delijn:B')).toMatchObject({
      localName: 'Anderlecht Grondel',
      nameFr: null,
    });
  });
});

describe('the group of a station with one name', () => {
  const timetable = buildTimetable(`
    stop  P         station=S  name=Etterbeek
    stop  S  P+50m  name="Etterbeek Gare / Etterbeek Station"
    stop  A  P+60m  name="Elsene Etterbeek Station"  locality=Elsene
    trip  P      S      A      Z
    T1    10:00  -      -      10:30  operator=nmbs
    T2    -      10:00  -      10:30  operator=stib
    T3    -      -      10:00  10:30`);

  it("gives a De Lijn stop the names of STIB's stop", () => {
    expect(getStopById(timetable, 'delijn:A').nameFr).toBe('Etterbeek Gare');
  });

  it("keeps the station's name for its platform", () => {
    expect(getStopById(timetable, 'nmbs:P').localName).toBe('Etterbeek');
  });
});

describe('the headsign of a De Lijn trip to Brussels', () => {
  it.each([
    ['Anderlecht Het Rad', 'Anderlecht', 'La Roue / Het Rad', 'La Roue / Het Rad'],
    ['Brussel Beurs', 'Brussel', 'Bourse / Beurs', 'Bruxelles Bourse / Brussel Beurs'],
    ['Brussel Noord', 'Brussel', 'Bruxelles-Nord / Brussel-Noord', 'Bruxelles-Nord / Brussel-Noord'],
  ])('turns "%s" (%s, grouped with "%s") into "%s"', (headsign, locality, officialName, expectedHeadsign) => {
    const timetable = buildTimetable(`
      stop  S         name="${officialName}"
      stop  A  S+20m  name="${headsign} afstaphalte"  locality=${locality}
      trip  Z      A      S
      T1    10:00  10:30  -      headsign="${headsign}"
      T2    10:00  -      10:30  operator=stib`);

    expect(inspectTrip(timetable, 'delijn:T1').headsign).toBe(expectedHeadsign);
  });
});
