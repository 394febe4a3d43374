import bindings from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';
import { describe, expect, it } from 'vitest';
import { buildTranslatedString } from '../../../dev/mockPortal/formats/translatedString';
import { decodeAlertFeed, encodeAlertMessage } from '../../../test/realtime/decodeAlertFeed';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { DELIJN_ALERT_FEED } from './alertFeed';

const timetable = buildTimetable(`
  trip  A      B      route=R1
  T1    10:00  10:05
  T2    11:00  11:05  route=Tram mode=tram`);

function decodeEntities(...entities: object[]) {
  return decodeAlertFeed(DELIJN_ALERT_FEED, timetable, encodeAlertMessage(entities));
}

function decodeAlert(alert: object) {
  return decodeEntities({ id: 'rs:delijn:1', alert })[0];
}

function buildHeader(text: string) {
  return { headerText: buildTranslatedString({ nl: text }) };
}

/** Writes `FeedMessage.entity` (field 2) holding only `FeedEntity.alert` (field 5); the bindings always write an id. */
function encodeEntityWithoutIdField(alert: object): Uint8Array {
  const encodeField = (fieldNumber: number, bytes: Uint8Array) =>
    protobuf.Writer.create()
      .uint32((fieldNumber << 3) | 2)
      .bytes(bytes)
      .finish();
  return encodeField(2, encodeField(5, bindings.transit_realtime.Alert.encode(alert).finish()));
}

describe('a GTFS Realtime alert feed', () => {
  it('reads an entity without an id field', () => {
    const body = Buffer.concat([encodeAlertMessage([]), encodeEntityWithoutIdField(buildHeader('Staking'))]);

    expect(decodeAlertFeed(DELIJN_ALERT_FEED, timetable, body)).toMatchObject([
      { header: { nl: 'Staking' } },
    ]);
  });

  it('converts HTML to plain text', () => {
    expect(decodeAlert(buildHeader('<b>Halte</b> verplaatst')).header).toEqual({ nl: 'Halte verplaatst' });
  });

  it('removes the portal prefix from every id', () => {
    const alert = decodeAlert({ informedEntity: [{ routeId: 'gr:delijn:R1', stopId: 'gs:delijn:A' }] });

    expect(alert).toMatchObject({
      id: 'delijn:1',
      informedEntities: [{ routeId: 'delijn:R1', stopId: 'delijn:A' }],
    });
  });

  it('gives an alert without an id the same id wherever it is in the feed', () => {
    const entity = { id: '', alert: buildHeader('Staking') };

    expect(decodeEntities({ id: '', alert: buildHeader('Omleiding') }, entity)[1].id).toBe(
      decodeEntities(entity)[0].id,
    );
  });

  it('gives distinct ids to different alerts that share one', () => {
    const alerts = decodeEntities(
      { id: '1', alert: buildHeader('Staking') },
      { id: '1', alert: buildHeader('Werken') },
    );

    expect(alerts[0].id).not.toBe(alerts[1].id);
  });

  it('omits a deleted entity', () => {
    expect(decodeEntities({ id: '1', isDeleted: true, alert: buildHeader('Staking') })).toEqual([]);
  });

  it('makes an alert that selects only the agency operator-wide', () => {
    expect(decodeAlert({ informedEntity: [{ agencyId: 'delijn' }] }).informedEntities).toEqual([]);
  });

  it('keeps an alert on the agency operator-wide when a second selector names a route', () => {
    const alert = decodeAlert({ informedEntity: [{ agencyId: 'delijn' }, { routeId: 'R1' }] });

    expect(alert.informedEntities).toEqual([]);
  });

  it('applies an alert on a route type to the routes of that type', () => {
    const alert = decodeAlert({ informedEntity: [{ agencyId: 'delijn', routeType: 0 }] });

    expect(alert.informedEntities).toEqual([{ routeId: 'delijn:Tram', isImplicit: true }]);
  });

  it.each(['impactPeriod', 'communicationPeriod'])('prefers %s to activePeriod', (field) => {
    const alert = decodeAlert({ activePeriod: [{ start: 100 }], [field]: [{ start: 200 }] });

    expect(alert.activePeriods).toEqual([{ activeFrom: 200, activeTo: null }]);
  });

  it.each([
    ['before', { start: parseTestTime('10:00') }],
    ['after', { end: parseTestTime('09:55') }],
  ])('omits an alert %s its communication period', (_, period) => {
    expect(decodeEntities({ id: '1', alert: { communicationPeriod: [period] } })).toEqual([]);
  });

  it('names the route of an alert on a trip', () => {
    const alert = decodeAlert({ informedEntity: [{ trip: { tripId: 'gt:delijn:T1' } }] });

    expect(alert.informedEntities).toMatchObject([{ routeId: 'delijn:R1' }]);
  });

  it.each([
    ['nl-BE', 'nl'],
    ['FR', 'fr'],
    ['', 'nl'],
  ])('reads the language tag %j as %s', (languageTag, expectedLanguage) => {
    const alert = decodeAlert({ headerText: buildTranslatedString({ [languageTag]: 'Info' }) });

    expect(alert.header).toEqual({ [expectedLanguage]: 'Info' });
  });

  it.each([
    ['the first text of a language', { 'nl-BE': 'Expected', 'nl-NL': 'Other' }],
    ['a tagged text to an untagged one', { '': 'Other', nl: 'Expected' }],
  ])('prefers %s', (_, textsByLanguage) => {
    expect(decodeAlert({ headerText: buildTranslatedString(textsByLanguage) }).header).toEqual({
      nl: 'Expected',
    });
  });

  it('derives a missing header from the description', () => {
    const descriptionText = buildTranslatedString({ nl: 'Lijn 5 rijdt om via de Markt. Neem lijn 6.' });

    expect(decodeAlert({ descriptionText }).header).toEqual({ nl: 'Lijn 5 rijdt om via de Markt' });
  });

  it('keeps several active periods, with null for an open end', () => {
    const alert = decodeAlert({
      activePeriod: [{ start: 1_774_000_000, end: 1_774_100_000 }, { start: 1_775_000_000 }],
    });

    expect(alert.activePeriods).toEqual([
      { activeFrom: 1_774_000_000, activeTo: 1_774_100_000 },
      { activeFrom: 1_775_000_000, activeTo: null },
    ]);
  });

  it.each([
    ['DETOUR', 'DETOUR'],
    [undefined, 'UNKNOWN_EFFECT'],
    [99, 'UNKNOWN_EFFECT'],
  ])('reads the effect %j as %s', (effect, expectedEffect) => {
    expect(decodeAlert({ effect }).effect).toBe(expectedEffect);
  });

  it.each(['', '<html>Maintenance</html>', '{"entity":[]}'])('refuses the body %j', (body) => {
    expect(() => decodeAlertFeed(DELIJN_ALERT_FEED, timetable, Buffer.from(body))).toThrow();
  });
});
