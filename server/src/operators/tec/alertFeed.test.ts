import { describe, expect, it } from 'vitest';
import { buildTranslatedString } from '../../../dev/mockPortal/formats/translatedString';
import { decodeAlertFeed, encodeAlertMessage } from '../../../test/realtime/decodeAlertFeed';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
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
