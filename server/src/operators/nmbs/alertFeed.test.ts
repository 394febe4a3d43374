import { describe, expect, it } from 'vitest';
import { buildTranslatedString } from '../../../dev/mockPortal/formats/translatedString';
import { decodeAlertFeed, encodeAlertMessage } from '../../../test/realtime/decodeAlertFeed';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { UNMATCHED_ENTITY } from '../../realtime/alerts/feedAlert';
import { NMBS_ALERT_FEED } from './alertFeed';

const timetable = buildTimetable(`
  trip  A      B      C      D      E      F      operator=nmbs
  T1    10:00  10:10  10:20  10:30  10:40  10:50
  stop  A  station=Pieters   name=Gent-Sint-Pieters aliases=fr:Gand-Saint-Pierre
  stop  B  station=Dampoort  name=Gent-Dampoort
  stop  C  station=Midi      name="Bruxelles-Midi / Brussel-Zuid"
  stop  D  station=Geel      name=Geel
  stop  E  station=Gillis    name=Sint-Gillis-Dendermonde
  stop  F  station=Ans       name=Ans`);

function decodeEntity(entity: object) {
  return decodeAlertFeed(NMBS_ALERT_FEED, timetable, encodeAlertMessage([entity]))[0];
}

function findStationIds(header: Record<string, string>) {
  const alert = { informedEntity: [{ agencyId: 'nmbssncb' }], headerText: buildTranslatedString(header) };
  return decodeEntity({ id: 'rs:nmbssncb:1', alert }).informedEntities.flatMap(({ stopId }) => stopId ?? []);
}

describe('the NMBS alert feed', () => {
  it('takes the id from messageID in the URL', () => {
    const url = buildTranslatedString({ fr: 'http://nmbs.example/help.exe/fr?tpl=map&messageID=4711&' });

    expect(decodeEntity({ id: 'rs:nmbssncb:1', alert: { url } }).id).toBe('nmbs:4711');
  });

  it('keeps the id of an alert without a URL when its entity id changes', () => {
    const alert = { headerText: buildTranslatedString({ nl: 'Staking' }) };

    expect(decodeEntity({ id: 'rs:nmbssncb:2', alert }).id).toBe(
      decodeEntity({ id: 'rs:nmbssncb:1', alert }).id,
    );
  });

  it('links the stations of a section by any of their names', () => {
    expect(findStationIds({ fr: 'Gand-Saint-Pierre - Bruxelles-Midi : Aucun train' })).toEqual([
      'nmbs:Pieters',
      'nmbs:Midi',
    ]);
  });

  it('links a station inside a sentence', () => {
    expect(findStationIds({ nl: 'Storing in Gent-Sint-Pieters' })).toEqual(['nmbs:Pieters']);
  });

  it('links a city to all its stations', () => {
    expect(findStationIds({ nl: 'Gent: vertragingen' })).toEqual(['nmbs:Pieters', 'nmbs:Dampoort']);
  });

  it('links a station that is named without its municipality', () => {
    expect(findStationIds({ nl: 'Sint-Gillis: bushalte verplaatst' })).toEqual(['nmbs:Gillis']);
  });

  it('limits an alert on the agency and a stop to that stop', () => {
    const alert = { informedEntity: [{ agencyId: 'nmbssncb' }, { stopId: 'A' }] };

    expect(decodeEntity({ id: '1', alert }).informedEntities).toEqual([{ stopId: 'nmbs:A' }]);
  });

  it('does not make an alert on an unknown station operator-wide', () => {
    const alert = { headerText: buildTranslatedString({ nl: 'Roosendaal (NL): geen treinen' }) };

    expect(decodeEntity({ id: '1', alert }).informedEntities).toEqual([UNMATCHED_ENTITY]);
  });

  it.each([
    { headerText: buildTranslatedString({ nl: 'Nationale staking' }) },
    { headerText: buildTranslatedString({ nl: 'Alternatieve treindienst' }), cause: 'STRIKE' },
  ])('keeps the strike notice %j operator-wide', (alert) => {
    expect(decodeEntity({ id: '1', alert }).informedEntities).toEqual([]);
  });

  it.each<Record<string, string>>([
    { nl: 'Nationale staking' },
    { nl: 'Code Geel voor storm', fr: 'Code jaune pour tempête' },
    { fr: 'Pire tempête en dix ans' },
    { nl: 'Extra treinen voor de Sint' },
  ])('finds no station in %j', (header) => {
    expect(findStationIds(header)).toEqual([]);
  });
});
