import { describe, expect, it } from 'vitest';
import { getAlerts } from '../../src/alerts/getAlerts';
import { getDepartures } from '../../src/departures/getDepartures';
import { NMBS_ALERT_FEED } from '../../src/operators/nmbs/alertFeed';
import { STIB_ALERT_FEED } from '../../src/operators/stib/alertFeed';
import { TEC_ALERT_FEED } from '../../src/operators/tec/alertFeed';
import type { LiveFeed } from '../../src/realtime/liveFeed';
import { buildFeedContext } from '../realtime/buildQueryContext';
import { decodeFeedPage } from '../realtime/decodeFeedPage';
import { parseTestTime } from '../testTime';
import { readCapture } from './readCapture';
import { loadReferenceTimetable } from './referenceData';

const timetable = await loadReferenceTimetable();

function applyCapture(feed: LiveFeed, relativePath: string) {
  const nowSec = parseTestTime('2026-03-24 08:00');
  const content = decodeFeedPage(feed, timetable, readCapture(relativePath), nowSec);
  return { alerts: content.alerts, context: buildFeedContext(timetable, feed.operatorId, content, nowSec) };
}

describe('the NMBS alerts of 11 November', () => {
  const { alerts, context } = applyCapture(NMBS_ALERT_FEED, 'nmbs/alerts-2026-11-11.pb');

  it('all name a station, so that none is operator-wide', () => {
    expect(alerts.filter(({ informedEntities }) => informedEntities.length > 0)).toHaveLength(48);
  });

  it('keep all four languages', () => {
    expect(Object.keys(alerts[0].description)).toEqual(['fr', 'nl', 'de', 'en']);
  });

  it('appear at the station that their header names', () => {
    const headers = getDepartures(context, 'nmbs:S8892007', { lang: 'nl' }).alerts.map(
      ({ header }) => header.nl,
    );

    expect(headers).toEqual(['Gent-Sint-Pieters - Zottegem', 'de Kust - Brugge - Gent-Sint-Pieters']);
  });

  it('do not appear at another station of that city', () => {
    expect(getDepartures(context, 'nmbs:S8893120').alerts).toEqual([]);
  });
});

describe('the NMBS alerts of 23 November', () => {
  it('take their ids from the message id', () => {
    const { alerts } = applyCapture(NMBS_ALERT_FEED, 'nmbs/alerts-2026-11-23.pb');

    expect(alerts.map(({ id, effect }) => [id, effect])).toEqual([
      ['nmbs:115513', 'NO_SERVICE'],
      ['nmbs:115557', 'SIGNIFICANT_DELAYS'],
      ['nmbs:114709', 'NO_SERVICE'],
    ]);
  });
});

describe('the TEC alerts of 23 November', () => {
  it('merge three cancellations into one alert for each of two routes', () => {
    const { alerts } = applyCapture(TEC_ALERT_FEED, 'tec/alerts-2026-11-23.pb');

    expect(
      alerts.map(({ informedEntities, description }) => [
        informedEntities.map(({ routeId }) => routeId),
        description.en.split('\n').length,
      ]),
    ).toEqual([
      [['tec:H2030-23581'], 1],
      [['tec:H2822-23887', 'tec:H2822-23887'], 2],
    ]);
  });
});

describe.each([
  { date: '2026-04-28', alertCount: 270, stopId: 'stib:3415', header: 'Bus 74 diverted' },
  { date: '2026-10', alertCount: 330, stopId: 'stib:1935', header: 'Stop not served' },
])('the STIB notices of $date', ({ date, alertCount, stopId, header }) => {
  const { alerts, context } = applyCapture(STIB_ALERT_FEED, `stib/travellers-information-${date}.json`);

  it('give one alert per distinct text, with a header in three languages', () => {
    expect(alerts.filter((alert) => alert.header.nl && alert.header.fr && alert.header.en)).toHaveLength(
      alertCount,
    );
  });

  it('include none that is operator-wide', () => {
    expect(getAlerts(context, {}).alerts.map(({ isOperatorWide }) => isOperatorWide)).not.toContain(true);
  });

  it('appear at their stop under a derived header', () => {
    expect(getDepartures(context, stopId).alerts.map((alert) => alert.header.en)).toContain(header);
  });
});
