import { describe, expect, it } from 'vitest';
import { buildTranslatedString } from '../../../dev/mockPortal/formats/translatedString';
import { importGtfs } from '../../../test/import/importInMemory';
import { decodeAlertFeed, encodeAlertMessage } from '../../../test/realtime/decodeAlertFeed';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { isOperatorWideAlert, UNMATCHED_ENTITY } from '../../realtime/alerts/feedAlert';
import { TEC_ALERT_FEED } from './alertFeed';

const timetable = buildTimetable(`
  trip  Mons   Dour   operator=tec route=R1
  T1    10:00  10:30
  T2    24:10  24:40
  trip  Mons   Ath    operator=tec route=R2
  T3    11:00  11:30
  Early 06:00  06:30`);

function buildCancellation(tripId: string, routeId: string) {
  return {
    id: `rs:tec:${tripId}`,
    alert: {
      informedEntity: [
        {
          trip: {
            tripId: `gt:tec:${tripId}`,
            startDate: '20260324',
            scheduleRelationship: 'CANCELED',
            routeId,
          },
        },
      ],
      effect: 'NO_SERVICE',
      headerText: buildTranslatedString({ fr: 'Annulations' }),
      descriptionText: buildTranslatedString({ fr: `Annulation voyage ${tripId}` }),
    },
  };
}

function decodeEntities(...entities: object[]) {
  return decodeAlertFeed(TEC_ALERT_FEED, timetable, encodeAlertMessage(entities));
}

describe('the TEC alert feed', () => {
  it('merges cancellations into one alert per route', () => {
    const alerts = decodeEntities(
      buildCancellation('T1', 'R1'),
      buildCancellation('T3', 'R2'),
      buildCancellation('T2', 'R1'),
    );

    expect(alerts.map(({ id }) => id)).toEqual(['tec:R1:cancellations', 'tec:R2:cancellations']);
  });

  it('limits a merged alert to the cancelled trips', () => {
    const [alert] = decodeEntities(buildCancellation('T1', 'R1'), buildCancellation('T2', 'R1'));

    expect(alert.informedEntities).toEqual([
      { routeId: 'tec:R1', tripFilter: { tripId: 'tec:T1', serviceDate: '2026-03-24' } },
      { routeId: 'tec:R1', tripFilter: { tripId: 'tec:T2', serviceDate: '2026-03-24' } },
    ]);
  });

  it('lists the cancelled departures in order of time', () => {
    const [alert] = decodeEntities(buildCancellation('T2', 'R1'), buildCancellation('T1', 'R1'));

    expect(alert.description).toEqual({ fr: '24/03 10:00 Mons → Dour\n25/03 00:10 Mons → Dour' });
  });

  it('omits the cancellation of a trip that would have ended', () => {
    expect(decodeEntities(buildCancellation('Early', 'R2'))).toEqual([]);
  });

  it('lists ten trips and counts the others', () => {
    const cancellations = Array.from({ length: 12 }, (_, index) => buildCancellation(`X${index + 1}`, 'R1'));

    expect(decodeEntities(...cancellations)[0].description.fr).toMatch(/X10\n… \(\+2\)$/);
  });

  it('keeps the text of a cancellation whose trip the timetable lacks', () => {
    expect(decodeEntities(buildCancellation('T9', 'R1'))[0].description).toEqual({
      fr: 'Annulation voyage T9',
    });
  });

  it('keeps the id of a merged alert when its trips change', () => {
    expect(decodeEntities(buildCancellation('T2', 'R1'))[0].id).toBe(
      decodeEntities(buildCancellation('T1', 'R1'))[0].id,
    );
  });

  it('gives a cancelled trip the effect REDUCED_SERVICE', () => {
    expect(decodeEntities(buildCancellation('T1', 'R1'))[0].effect).toBe('REDUCED_SERVICE');
  });

  it('does not merge the closure of a whole route', () => {
    const closure = {
      id: 'rs:tec:1',
      alert: { informedEntity: [{ routeId: 'gr:tec:R1' }], effect: 'NO_SERVICE' },
    };

    expect(decodeEntities(closure)).toMatchObject([{ id: 'tec:1', effect: 'NO_SERVICE' }]);
  });
});

describe("TEC's direction_id 0, which every selector has", () => {
  function decodeAlert(selector: object, fields: object = {}) {
    const informedEntity = [{ agencyId: 'tec', routeType: 3, directionId: 0, stopId: '', ...selector }];
    return decodeEntities({ id: '1', alert: { informedEntity, ...fields } })[0];
  }

  it('does not limit an alert on a route to one direction', () => {
    expect(decodeAlert({ routeId: 'R1' }).informedEntities).toEqual([{ routeId: 'tec:R1' }]);
  });

  it('does not make an alert without a route operator-wide', () => {
    expect(isOperatorWideAlert(decodeAlert({}))).toBe(false);
  });

  it('leaves a strike without a route operator-wide', () => {
    expect(isOperatorWideAlert(decodeAlert({}, { cause: 'STRIKE' }))).toBe(true);
  });
});

describe('an alert in a feed with two agencies', async () => {
  const regionalTimetable = await importGtfs({
    tec: {
      'routes.txt': `
        route_id,agency_id,route_short_name,route_type
        R1,L,1,3
        R2,C,2,3
        Metro,C,M2,1`,
    },
  });

  function decodeInformedEntities(selector: object) {
    const message = encodeAlertMessage([{ id: '1', alert: { informedEntity: [selector] } }]);
    return decodeAlertFeed(TEC_ALERT_FEED, regionalTimetable, message)[0].informedEntities;
  }

  it.each([
    [{ agencyId: 'C' }, ['tec:R2', 'tec:Metro']],
    [{ agencyId: 'C', routeType: 3 }, ['tec:R2']],
  ])('selects with %j the routes %j', (selector, expectedRouteIds) => {
    expect(decodeInformedEntities(selector).map(({ routeId }) => routeId)).toEqual(expectedRouteIds);
  });

  it('is not at a stop that only the other agency serves', () => {
    expect(decodeInformedEntities({ agencyId: 'C', stopId: 'A' })).toEqual([UNMATCHED_ENTITY]);
  });

  it('is operator-wide when no route has its agency_id', () => {
    expect(decodeInformedEntities({ agencyId: 'tec' })).toEqual([]);
  });
});
