/** Which notifications a ride sends, and when. */
import { MINUTE_SEC } from '@transit/core';
import { findPreviousStop, getAlightingStop, getArrivalSec, getDepartureSec, isServed } from './legStops';
import {
  getAlightingLegIndex,
  getLeg,
  isLegCancelled,
  listRemainingLegIndexes,
  type Ride,
  type RideLeg,
} from './ride';
import { canAlightFromLeg, CONFIRMATION_TIMEOUT_SEC, isExpired } from './rideRules';
import { findFailingTransfer } from './rideTransfers';

const MAX_SHORT_SEGMENT_SEC = 10 * MINUTE_SEC;
const REMINDER_LEAD_SEC = 3 * MINUTE_SEC;

export interface RideNotification {
  type: 'alighting' | 'reminder' | 'cancelled' | 'skipped';
  legIndex: number;
}

export interface TimedNotification extends RideNotification {
  dueSec: number;
}

/** A ride sends one notification per id. */
export function getNotificationId(ride: Ride, { type, legIndex }: RideNotification): string {
  return `${type}:${legIndex}:${getLeg(ride, legIndex).alightStopSequence}`;
}

export function findSentAtSec(ride: Ride, notification: RideNotification): number | undefined {
  return ride.sentAtSecById[getNotificationId(ride, notification)];
}

export function getAlightingNotification(ride: Ride): RideNotification {
  return { type: 'alighting', legIndex: getAlightingLegIndex(ride) };
}

export function isSent(ride: Ride, notification: RideNotification): boolean {
  return findSentAtSec(ride, notification) !== undefined;
}

export function markAsSent(ride: Ride, id: string, sentAtSec: number): Ride {
  return { ...ride, sentAtSecById: { ...ride.sentAtSecById, [id]: sentAtSec } };
}

export function hasLongLastSegment(leg: RideLeg): boolean {
  const previousStop = findPreviousStop(leg);
  if (!previousStop) return false;
  return getArrivalSec(getAlightingStop(leg)) - getDepartureSec(previousStop) > MAX_SHORT_SEGMENT_SEC;
}

function predictNotifications(ride: Ride, legIndex: number): TimedNotification[] {
  const leg = getLeg(ride, legIndex);
  const previousStop = findPreviousStop(leg);
  const { isDeparted, predictedArrivalSec } = getAlightingStop(leg);
  if (!previousStop || isDeparted || !canAlightFromLeg(ride, legIndex)) return [];

  const alighting = { type: 'alighting', legIndex, dueSec: previousStop.predictedDepartureSec } as const;
  const reminder = { type: 'reminder', legIndex, dueSec: predictedArrivalSec - REMINDER_LEAD_SEC } as const;
  const hasReminder =
    ride.isReminderEnabled && hasLongLastSegment(leg) && ride.polledAtSec < predictedArrivalSec;
  return hasReminder ? [alighting, reminder] : [alighting];
}

/** Returns an unsent cancellation, skipped stop or arrival reminder. These change no state by themselves. */
export function findDueNotice(ride: Ride): RideNotification | undefined {
  // An app that is opened the next day must not notify about the previous day's trip.
  if (isExpired(ride)) return undefined;
  const alightingLegIndex = getAlightingLegIndex(ride);
  const notices: RideNotification[] = listRemainingLegIndexes(ride)
    .filter((legIndex) => isLegCancelled(getLeg(ride, legIndex)))
    .map((legIndex) => ({ type: 'cancelled', legIndex }));
  if (!isServed(getAlightingStop(getLeg(ride, alightingLegIndex)))) {
    notices.push({ type: 'skipped', legIndex: alightingLegIndex });
  }
  const reminders = predictNotifications(ride, ride.legIndex).filter(
    ({ type, dueSec }) => type === 'reminder' && dueSec <= ride.polledAtSec,
  );
  return [...notices, ...reminders].find((notice) => !isSent(ride, notice));
}

/**
 * Returns what the operating system must deliver if the app does not run again. That includes the later
 * legs, because a suspended app cannot advance to them.
 */
export function listNotificationsToSchedule(ride: Ride, isPolling: boolean): TimedNotification[] {
  const timeoutSec = isPolling ? CONFIRMATION_TIMEOUT_SEC : 0;
  const unreachableLegIndex = findFailingTransfer(ride, ride.legIndex + 1)?.legIndex ?? Infinity;
  return listRemainingLegIndexes(ride)
    .filter((legIndex) => legIndex < unreachableLegIndex)
    .flatMap((legIndex) => predictNotifications(ride, legIndex))
    .filter((notification) => !isSent(ride, notification))
    .map((notification) => ({ ...notification, dueSec: notification.dueSec + timeoutSec }));
}
