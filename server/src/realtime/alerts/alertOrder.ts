import { crc32 } from 'node:zlib';
import type { AlertEffect, Route } from '@transit/core';
import { isOperatorWideAlert, type FeedAlert } from './feedAlert';

const EFFECTS_BY_SEVERITY: readonly AlertEffect[] = [
  'NO_SERVICE',
  'SIGNIFICANT_DELAYS',
  'REDUCED_SERVICE',
  'DETOUR',
  'MODIFIED_SERVICE',
  'STOP_MOVED',
  'ACCESSIBILITY_ISSUE',
  'OTHER_EFFECT',
  'UNKNOWN_EFFECT',
  'ADDITIONAL_SERVICE',
  'NO_EFFECT',
];

const LINE_NUMBER_RANGE = 10_000;
const CHECKSUM_RANGE = 2 ** 32;

/** Every sort key is below this value. */
export const SORT_KEY_RANGE = (EFFECTS_BY_SEVERITY.length + 1) * LINE_NUMBER_RANGE * CHECKSUM_RANGE;

/**
 * Orders operator-wide alerts first, then by severity and line number. The key depends on
 * no other alert, so that it remains valid as a paging cursor across polls and replicas.
 */
export function getAlertSortKey(alert: FeedAlert, firstRoute: Route | undefined): number {
  const rank = isOperatorWideAlert(alert) ? 0 : EFFECTS_BY_SEVERITY.indexOf(alert.effect) + 1;
  const lineNumber = Number(firstRoute?.shortName.match(/\d{1,4}/)?.[0] ?? 0);
  return (rank * LINE_NUMBER_RANGE + lineNumber) * CHECKSUM_RANGE + crc32(alert.id);
}
