import type { Alert, AlertsQuery } from '@transit/core';
import type { AlertData } from '../realtime/alerts/alertData';
import { SORT_KEY_RANGE } from '../realtime/alerts/alertOrder';
import { InvalidParameterError } from '../timetable/queryErrors';
import { filterAlerts, isOperatorWide, type AlertLocator, type AlertPredicate } from './filterAlerts';
import { readAlert } from './readAlert';

const MAX_PAGE_ALERT_COUNT = 50;

/** A page ends with the alert that reaches either limit, which keeps it under 100 kB compressed. */
const MAX_PAGE_CHARACTER_COUNT = 60_000;
const MAX_PAGE_REFERENCE_COUNT = 250;

interface ListedAlert {
  locator: AlertLocator;
  listKey: number;
}

interface AlertPage {
  alerts: Alert[];
  nextCursor: string | null;
}

/** Planned alerts follow all current ones, except that an announced strike stays first. */
function getKeyOffset(table: AlertData, alertIndex: number, nowSec: number): number {
  const isPlanned = table.startTimesSec[alertIndex] > nowSec && !isOperatorWide(table, alertIndex);
  return isPlanned ? SORT_KEY_RANGE : 0;
}

/** A table is ordered by sort key, so its first current and first planned alerts are the only candidates. */
function findPageCandidates(
  tables: readonly AlertData[],
  nowSec: number,
  firstKey: number,
  isMatch: AlertPredicate,
): ListedAlert[] {
  const candidates = [0, SORT_KEY_RANGE].flatMap((keyOffset) => {
    const isCandidate: AlertPredicate = (table, alertIndex) =>
      getKeyOffset(table, alertIndex, nowSec) === keyOffset &&
      keyOffset + table.sortKeys[alertIndex] >= firstKey &&
      isMatch(table, alertIndex);
    return filterAlerts(tables, nowSec, isCandidate, MAX_PAGE_ALERT_COUNT + 1).map((locator) => ({
      locator,
      listKey: keyOffset + locator.table.sortKeys[locator.alertIndex],
    }));
  });
  return candidates.sort((first, second) => first.listKey - second.listKey);
}

/** A cursor is the list key of the page's first alert, so that a poll between two pages shifts nothing. */
function parseCursor(cursor: string = '0'): number {
  if (!/^\d{1,16}$/.test(cursor))
    throw new InvalidParameterError('cursor', 'expected a nextCursor of /alerts');
  return Number(cursor);
}

function countCharacters({ header, description }: Alert): number {
  return [...Object.values(header), ...Object.values(description)].join('').length;
}

export function readAlertPage(
  tables: readonly AlertData[],
  nowSec: number,
  { cursor, lang }: AlertsQuery,
  isMatch: AlertPredicate,
): AlertPage {
  const candidates = findPageCandidates(tables, nowSec, parseCursor(cursor), isMatch);
  const alerts: Alert[] = [];
  let characterCount = 0;
  let referenceCount = 0;
  for (const { locator } of candidates.slice(0, MAX_PAGE_ALERT_COUNT)) {
    const alert = readAlert(locator, nowSec, lang);
    alerts.push(alert);
    characterCount += countCharacters(alert);
    referenceCount += alert.stopIds.length + alert.routeIds.length;
    if (characterCount >= MAX_PAGE_CHARACTER_COUNT || referenceCount >= MAX_PAGE_REFERENCE_COUNT) break;
  }
  return { alerts, nextCursor: candidates.at(alerts.length)?.listKey.toString() ?? null };
}
