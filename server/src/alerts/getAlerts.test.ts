import { getBoundsAround, type AlertsQuery } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { buildFeedAlert } from '../../test/realtime/buildFeedAlert';
import { buildQueryContext } from '../../test/realtime/buildQueryContext';
import { parseTestTime } from '../../test/testTime';
import type { FeedAlert } from '../realtime/alerts/feedAlert';
import { createRealtimeState } from '../realtime/realtimeState';
import { getAlerts } from './getAlerts';

const timetable = `
  trip  A      B      route=R1
  T1    10:00  10:05
  trip  C      D      operator=tec route=R2
  T2    10:10  10:15
  stop  A      50.85,4`;

const BOUNDS_AROUND_A = getBoundsAround({ lat: 50.85, lon: 4 }, 500);
const DELIJN_ROUTE_ALERT = { id: 'delijn:1', informedEntities: [{ routeId: 'delijn:R1' }] };
const TEC_STOP_ALERT = { id: 'tec:2', informedEntities: [{ stopId: 'tec:C' }] };

function requestAlerts(alerts: Partial<FeedAlert>[], query: AlertsQuery = {}) {
  const feedAlerts = alerts.map((alert) => buildFeedAlert({ ...DELIJN_ROUTE_ALERT, ...alert }));
  return getAlerts(buildQueryContext({ timetable, now: '09:55', alerts: feedAlerts }), query);
}

function requestAlertIds(alerts: Partial<FeedAlert>[], query: AlertsQuery = {}) {
  return requestAlerts(alerts, query).alerts.map(({ id }) => id);
}

function buildPeriod(from: string, to: string) {
  return { activeFrom: parseTestTime(from), activeTo: parseTestTime(to) };
}

describe('getAlerts', () => {
  it('gives every language without lang', () => {
    const header = { nl: 'Werken', fr: 'Travaux', de: 'Bauarbeiten' };

    expect(requestAlerts([{ header }]).alerts[0].header).toEqual(header);
  });

  it('gives only the requested language', () => {
    const { alerts } = requestAlerts([{ header: { nl: 'Werken', fr: 'Travaux' } }], { lang: 'fr' });

    expect(alerts[0].header).toEqual({ fr: 'Travaux' });
  });

  it('gives a fallback language under its own key', () => {
    const { alerts } = requestAlerts([{ header: { de: 'Bauarbeiten', nl: 'Werken' } }], { lang: 'fr' });

    expect(alerts[0].header).toEqual({ nl: 'Werken' });
  });

  it('includes the routes and stops that its alerts name', () => {
    expect(requestAlerts([DELIJN_ROUTE_ALERT, TEC_STOP_ALERT])).toMatchObject({
      routes: [{ id: 'delijn:R1' }],
      stops: [{ id: 'tec:C' }],
    });
  });

  it('lists an alert on an unknown route without making it operator-wide', () => {
    const { alerts } = requestAlerts([{ informedEntities: [{ routeId: 'delijn:unknown' }] }]);

    expect(alerts).toMatchObject([{ routeIds: [], isOperatorWide: false }]);
  });

  it('filters by operator', () => {
    expect(requestAlertIds([DELIJN_ROUTE_ALERT, TEC_STOP_ALERT], { operatorId: 'tec' })).toEqual(['tec:2']);
  });

  it('matches a bbox with the routes that serve its stops', () => {
    expect(requestAlertIds([DELIJN_ROUTE_ALERT, TEC_STOP_ALERT], { bbox: BOUNDS_AROUND_A })).toEqual([
      'delijn:1',
    ]);
  });

  it('matches a stop group with the alerts of its members', () => {
    expect(requestAlertIds([DELIJN_ROUTE_ALERT, TEC_STOP_ALERT], { stopIds: ['tec:C~group'] })).toEqual([
      'tec:2',
    ]);
  });

  it('gives the union of the matches of bbox and stopIds', () => {
    const query = { bbox: BOUNDS_AROUND_A, stopIds: ['tec:C'] };

    expect(requestAlertIds([DELIJN_ROUTE_ALERT, TEC_STOP_ALERT], query)).toHaveLength(2);
  });

  it('ignores an unknown id in stopIds', () => {
    expect(requestAlertIds([TEC_STOP_ALERT], { stopIds: ['tec:removed', 'tec:C'] })).toEqual(['tec:2']);
  });

  it.each([{ bbox: BOUNDS_AROUND_A }, { stopIds: ['delijn:A'] }])(
    'lists an operator-wide alert with the filter %j',
    (query) => {
      expect(requestAlertIds([{ id: 'tec:strike', informedEntities: [] }], query)).toEqual(['tec:strike']);
    },
  );

  it('omits an alert that has ended', () => {
    expect(requestAlertIds([{ activePeriods: [buildPeriod('06:00', '09:00')] }])).toEqual([]);
  });

  it('repeats the next period when none is current', () => {
    const activePeriods = [
      buildPeriod('20:00', '22:00'),
      buildPeriod('06:00', '09:00'),
      buildPeriod('16:00', '19:00'),
    ];

    expect(requestAlerts([{ activePeriods }]).alerts[0]).toMatchObject(buildPeriod('16:00', '19:00'));
  });

  it('orders operator-wide alerts first, then current ones by severity, then planned ones', () => {
    const alertIds = requestAlertIds([
      { id: 'delijn:planned', effect: 'NO_SERVICE', activePeriods: [buildPeriod('16:00', '19:00')] },
      { id: 'delijn:moved', effect: 'STOP_MOVED' },
      { id: 'delijn:closed', effect: 'NO_SERVICE' },
      { id: 'tec:strike', informedEntities: [] },
    ]);

    expect(alertIds).toEqual(['tec:strike', 'delijn:closed', 'delijn:moved', 'delijn:planned']);
  });

  it('names an operator whose alert feed has never answered', () => {
    const context = buildQueryContext({ timetable });
    const realtime = createRealtimeState(
      [{ operatorId: 'tec', isEnabled: true, timestamps: [{ kind: 'alerts', timestampSec: null }] }],
      context.nowSec,
    );

    expect(getAlerts({ ...context, realtime }, {}).unavailableOperatorIds).toEqual(['tec']);
  });
});
