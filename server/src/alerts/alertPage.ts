import type { Alert, AlertsQuery } from '@transit/core';
import { SORT_KEY_RANGE } from '../realtime/alerts/alertOrder';
import { InvalidParameterError } from '../timetable/queryErrors';
import { isOperatorWide, type AlertLocator } from './filterAlerts';
import { readAlert } from './readAlert';

const MAX_PAGE_ALERT_COUNT = 50;

/** A page ends with the alert that reaches either limit, which keeps it under 100 kB compressed. */
const MAX_PAGE_CHARACTER_COUNT = 60_000;
const MAX_PAGE_REFERENCE_COUNT = 250;

interface AlertPage {
  alerts: Alert[];
  nextCursor: string | null;
}

/** Planned alerts follow all current ones, except that an announced strike stays first. */
function getListKey({ table, alertIndex }: AlertLocator, nowSec: number): number {
  const isPlanned = table.startTimesSec[alertIndex] > nowSec && !isOperatorWide(table, alertIndex);
  return table.sortKeys[alertIndex] + (isPlanned ? SORT_KEY_RANGE : 0);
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
  locators: AlertLocator[],
  nowSec: number,
  { cursor, lang }: AlertsQuery,
): AlertPage {
  const firstKey = parseCursor(cursor);
  const remainingLocators = locators
    .filter((locator) => getListKey(locator, nowSec) >= firstKey)
    .sort((a, b) => getListKey(a, nowSec) - getListKey(b, nowSec));

  const alerts: Alert[] = [];
  let characterCount = 0;
  let referenceCount = 0;
  for (const locator of remainingLocators.slice(0, MAX_PAGE_ALERT_COUNT)) {
    const alert = readAlert(locator, nowSec, lang);
    alerts.push(alert);
    characterCount += countCharacters(alert);
    referenceCount += alert.stopIds.length + alert.routeIds.length;
    if (characterCount >= MAX_PAGE_CHARACTER_COUNT || referenceCount >= MAX_PAGE_REFERENCE_COUNT) break;
  }
  const nextLocator = remainingLocators.at(alerts.length);
  return { alerts, nextCursor: nextLocator ? String(getListKey(nextLocator, nowSec)) : null };
}
