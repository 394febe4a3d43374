import { describe, expect, it } from 'vitest';
import { decodeAlertFeed } from '../../../test/realtime/decodeAlertFeed';
import { encodeStibPage } from '../../../test/realtime/stibFeed';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { UNMATCHED_ENTITY } from '../../realtime/alerts/feedAlert';
import { STIB_ALERT_FEED } from './alertFeed';

const timetable = buildTimetable(`
  trip  0470F  1002   operator=stib route=R1 line=7
  T1    10:00  10:05`);

function buildNotice(text: Record<string, string>, { lines = ['7'], points = ['1002'] } = {}) {
  return {
    content: JSON.stringify([{ text: [text], type: 'Description' }]),
    lines: JSON.stringify(lines.map((id) => ({ id }))),
    points: JSON.stringify(points.map((id) => ({ id }))),
  };
}

function decodeNotices(...notices: object[]) {
  return decodeAlertFeed(STIB_ALERT_FEED, timetable, encodeStibPage(notices));
}

describe('the STIB alert feed', () => {
  it('resolves a line by its short name', () => {
    const [alert] = decodeNotices(buildNotice({ en: 'Works.' }, { lines: ['7'], points: [] }));

    expect(alert.informedEntities).toEqual([{ routeId: 'stib:R1' }]);
  });

  it('resolves a stop without its letter suffix', () => {
    const [alert] = decodeNotices(buildNotice({ en: 'Works.' }, { lines: ['7'], points: ['0470'] }));

    expect(alert.informedEntities).toEqual([{ routeId: 'stib:R1', stopId: 'stib:0470F' }]);
  });

  it('does not make a notice on an unknown line operator-wide', () => {
    const [alert] = decodeNotices(buildNotice({ en: 'Works.' }, { lines: ['97'], points: [] }));

    expect(alert.informedEntities).toHaveLength(1);
  });

  it('does not make a local notice without lines or stops operator-wide', () => {
    const [alert] = decodeNotices(buildNotice({ en: 'Works. Stop moved.' }, { lines: [], points: [] }));

    expect(alert.informedEntities).toEqual([UNMATCHED_ENTITY]);
  });

  it('keeps a strike notice without lines or stops operator-wide', () => {
    const [alert] = decodeNotices(buildNotice({ fr: 'Grève le 12/3.' }, { lines: [], points: [] }));

    expect(alert.informedEntities).toEqual([]);
  });

  it('merges notices that repeat one text at several stops', () => {
    const alerts = decodeNotices(
      { id: '1', ...buildNotice({ en: 'Stop not served.' }, { points: ['0470F'] }) },
      { id: '2', ...buildNotice({ en: 'Stop not served.' }, { points: ['1002'] }) },
    );

    expect(alerts).toMatchObject([{ informedEntities: [{ stopId: 'stib:0470F' }, { stopId: 'stib:1002' }] }]);
  });

  it.each([
    ['en', 'Works. From 2 May, bus 7 diverted via PARC. Stop GARE moved.', 'Bus 7 diverted', 'DETOUR'],
    [
      'fr',
      'Travaux. Dès le 2/5, arrêt G. CENTRALE déplacé rue Haute.',
      'Arrêt G. CENTRALE déplacé',
      'STOP_MOVED',
    ],
    ['nl', 'Werken.Halte niet bediend. Neem bus 8.', 'Halte niet bediend', 'NO_SERVICE'],
    [
      'en',
      'Event. 2-3 May, tram 7 replaced by T-bus to PARC.',
      'Tram 7 replaced by T-bus',
      'MODIFIED_SERVICE',
    ],
    [
      'en',
      'Works. Take tram 7 above ground. Info in the app.',
      'Works. Take tram 7 above ground',
      'UNKNOWN_EFFECT',
    ],
  ])('summarises the %s notice %j', (language, text, header, effect) => {
    expect(decodeNotices(buildNotice({ [language]: text }))).toMatchObject([
      { header: { [language]: header }, effect },
    ]);
  });

  it('joins a word that was wrapped at its hyphen', () => {
    const [alert] = decodeNotices(buildNotice({ nl: 'T- bus aan de tram- en bushalte.' }));

    expect(alert.description.nl).toBe('T-bus aan de tram- en bushalte.');
  });

  it('omits the greeting of the displays', () => {
    expect(decodeNotices(buildNotice({ fr: 'Bon voyage sur nos lignes.' }))).toEqual([]);
  });
});
