import { describe, expect, it } from 'vitest';
import { buildFeedAlert } from '../../test/realtime/buildFeedAlert';
import { buildQueryContext } from '../../test/realtime/buildQueryContext';
import { parseTestTime } from '../../test/testTime';
import { getDepartures } from '../departures/getDepartures';
import type { FeedAlert } from '../realtime/alerts/feedAlert';
import { getTrip } from '../trips/getTrip';

const timetable = `
  trip  A      B      route=R1
  T1    10:00  10:05
  trip  B      C      route=R2
  T2    10:10  10:15
  trip  P1     Q      operator=nmbs route=IC
  IC1   10:00  10:30
  stop  P1     A+50m  station=S name=Aalst
  stop  A             name="Aalst Station"`;

function buildContext(...alerts: Partial<FeedAlert>[]) {
  return buildQueryContext({
    timetable,
    now: '09:55',
    alerts: alerts.map((alert) => buildFeedAlert({ id: 'delijn:1', ...alert })),
  });
}

describe('the alerts of a stop', () => {
  it('include an alert on a route that serves it', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:R1' }] });

    expect(getDepartures(context, 'delijn:A').alerts).toHaveLength(1);
  });

  it('omit an alert on a route that does not serve it', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:R2' }] });

    expect(getDepartures(context, 'delijn:A').alerts).toEqual([]);
  });

  it('omit an alert on another stop of its route', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:R1', stopId: 'delijn:B' }] });

    expect(getDepartures(context, 'delijn:A').alerts).toEqual([]);
  });

  it('omit an alert on a stop of its route that the timetable lacks', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:R1', stopId: 'delijn:unknown' }] });

    expect(getDepartures(context, 'delijn:A').alerts).toEqual([]);
  });

  it('include an alert at it on a route that no longer serves it', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:R2', stopId: 'delijn:A' }] });

    expect(getDepartures(context, 'delijn:A').alerts).toHaveLength(1);
  });

  it('begin with an operator-wide alert', () => {
    const context = buildContext(
      { id: 'delijn:closure', effect: 'NO_SERVICE', informedEntities: [{ stopId: 'delijn:A' }] },
      { id: 'delijn:strike', informedEntities: [] },
    );

    expect(getDepartures(context, 'delijn:A').alerts.map(({ id }) => id)).toEqual([
      'delijn:strike',
      'delijn:closure',
    ]);
  });

  it('omit the strike of an operator that does not serve it', () => {
    const context = buildContext({ id: 'nmbs:strike', informedEntities: [] });

    expect(getDepartures(context, 'delijn:B').alerts).toEqual([]);
  });

  it('include an alert that starts within the listed departures', () => {
    const context = buildContext({ activePeriods: [{ activeFrom: parseTestTime('11:00'), activeTo: null }] });

    expect(getDepartures(context, 'delijn:A').alerts).toHaveLength(1);
  });

  it('omit an alert between two of its active periods', () => {
    const context = buildContext({
      activePeriods: [
        { activeFrom: parseTestTime('06:00'), activeTo: parseTestTime('09:00') },
        { activeFrom: parseTestTime('16:00'), activeTo: parseTestTime('19:00') },
      ],
    });

    expect(getDepartures(context, 'delijn:A').alerts).toEqual([]);
  });
});

describe('the alerts of a trip', () => {
  it('include an alert on one of its stops', () => {
    const context = buildContext({ informedEntities: [{ stopId: 'delijn:B' }] });

    expect(getTrip(context, 'delijn:T1').alerts).toHaveLength(1);
  });

  it('omit an alert on another route at one of its stops', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:R2', stopId: 'delijn:B' }] });

    expect(getTrip(context, 'delijn:T1').alerts).toEqual([]);
  });

  it('omit an alert on a route that the timetable lacks at one of its stops', () => {
    const context = buildContext({ informedEntities: [{ routeId: 'delijn:unknown', stopId: 'delijn:B' }] });

    expect(getTrip(context, 'delijn:T1').alerts).toEqual([]);
  });

  it('include an alert on the station of its platform', () => {
    const context = buildContext({ id: 'nmbs:1', informedEntities: [{ stopId: 'nmbs:S' }] });

    expect(getTrip(context, 'nmbs:IC1').alerts).toHaveLength(1);
  });

  it('omit a rail alert when the trip is a bus that stops at the station', () => {
    const context = buildContext({ id: 'nmbs:1', informedEntities: [{ stopId: 'nmbs:S' }] });

    expect(getTrip(context, 'delijn:T1').alerts).toEqual([]);
  });
});

describe('an alert on a metro station', () => {
  const context = buildQueryContext({
    timetable: `
      trip   M1     M2     B1     End    operator=stib mode=metro
      East   10:00  -      -      10:10
      West   -      10:00  -      10:10
      Bus    -      -      10:00  10:10  route=R2 mode=bus
      stop   M1     station=Albert
      stop   M2     station=Albert
      stop   B1     M1+20m name=Albert`,
    alerts: [buildFeedAlert({ id: 'stib:1', informedEntities: [{ stopId: 'stib:Albert' }] })],
  });

  it.each(['stib:M1', 'stib:M2'])('is on its platform %s', (stopId) => {
    expect(getDepartures(context, stopId).alerts).toHaveLength(1);
  });

  it('is not on a bus stop in its stop group', () => {
    expect(getDepartures(context, 'stib:B1').alerts).toEqual([]);
  });
});
