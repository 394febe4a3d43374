import { and, assign, enqueueActions, not, or, setup } from 'xstate';
import type { Ride } from './ride';
import {
  findDueNotice,
  getAlightingNotification,
  getNotificationId,
  isSent,
  markAsSent,
  type RideNotification,
} from './rideNotifications';
import * as rules from './rideRules';
import { applyPollResult, changeAlightingStop, type PollResult, type StopChoice } from './rideUpdates';

export type RideEvent =
  | { type: 'start' }
  | ({ type: 'pollSettled' } & PollResult)
  | ({ type: 'stopChanged' } & StopChoice)
  | { type: 'reminderChanged'; isReminderEnabled: boolean }
  | { type: 'scheduledNotificationSent'; id: string; sentAtSec: number }
  | { type: 'end' };

interface NotificationEvent {
  type: 'notificationDue';
  ride: Ride;
  notification: RideNotification;
}

/** Checked first, in this order, in every state in which the rider is travelling. */
const TRAVELLING_TRANSITIONS = [
  {
    guard: 'hasDueNotice',
    actions: { type: 'sendNotification', params: { findNotification: findDueNotice } },
  },
  { guard: 'isCancelled', target: 'ended' },
  { guard: 'isNextLegDue', target: 'following', actions: 'advanceLeg' },
  { guard: 'hasPassedAlightingStop', target: 'arrived' },
  // The alighting stop was skipped, and the rider chose no other.
  { guard: 'hasTripFinished', target: 'ended' },
] as const;

const NOTIFY_ALIGHTING = {
  type: 'sendNotification',
  params: { findNotification: getAlightingNotification },
} as const;

/**
 * One actor follows one ride. Every state follows from the context, so a stored ride resumes by starting
 * again: it passes through `following` to the state that it had, and repeats no notification.
 */
export const rideMachine = setup({
  types: {
    context: {} as Ride,
    input: {} as Ride,
    events: {} as RideEvent,
    emitted: {} as NotificationEvent,
  },
  guards: {
    hasArrivalTimedOut: ({ context }) => rules.hasArrivalTimedOut(context),
    hasDepartedPreviousStop: ({ context }) => rules.hasDepartedPreviousStop(context),
    hasDueNotice: ({ context }) => findDueNotice(context) !== undefined,
    hasPassedAlightingStop: ({ context }) => rules.hasPassedAlightingStop(context),
    hasTripFinished: ({ context }) => rules.hasTripFinished(context),
    isCancelled: ({ context }) => rules.isCancelled(context),
    isExpired: ({ context }) => rules.isExpired(context),
    isLost: ({ context }) => rules.isLost(context),
    isNextLegDue: ({ context }) => rules.isNextLegDue(context),
    isNotified: ({ context }) => isSent(context, getAlightingNotification(context)),
  },
  actions: {
    advanceLeg: assign({ legIndex: ({ context }) => context.legIndex + 1 }),
    recordArrival: assign({ arrivedAtSec: ({ context }) => context.arrivedAtSec ?? context.polledAtSec }),
    clearArrival: assign({ arrivedAtSec: null }),
    sendNotification: enqueueActions(
      ({ context: ride, enqueue }, params: { findNotification: typeof findDueNotice }) => {
        const notification = params.findNotification(ride);
        if (!notification) return;
        enqueue.assign(markAsSent(ride, getNotificationId(ride, notification), ride.polledAtSec));
        enqueue.emit({ type: 'notificationDue', ride, notification });
      },
    ),
  },
}).createMachine({
  id: 'ride',
  context: ({ input }) => input,
  initial: 'idle',
  on: {
    pollSettled: { actions: assign(({ context, event }) => applyPollResult(context, event)) },
    stopChanged: { actions: assign(({ context, event }) => changeAlightingStop(context, event)) },
    reminderChanged: { actions: assign({ isReminderEnabled: ({ event }) => event.isReminderEnabled }) },
    scheduledNotificationSent: {
      actions: assign(({ context, event }) => markAsSent(context, event.id, event.sentAtSec)),
    },
    end: '.ended',
  },
  states: {
    idle: { on: { start: 'following' } },
    following: {
      always: [
        ...TRAVELLING_TRANSITIONS,
        { guard: 'isLost', target: 'lost' },
        { guard: 'isNotified', target: 'alerted' },
        { guard: 'hasDepartedPreviousStop', target: 'approaching' },
      ],
    },
    approaching: { entry: NOTIFY_ALIGHTING, always: 'alerted' },
    alerted: {
      always: [
        ...TRAVELLING_TRANSITIONS,
        { guard: 'isLost', target: 'lost' },
        { guard: not('isNotified'), target: 'following' },
      ],
    },
    arrived: {
      entry: 'recordArrival',
      exit: 'clearArrival',
      always: [
        { guard: or(['hasArrivalTimedOut', 'isExpired']), target: 'ended' },
        // The rider chose a stop of the trip that the vehicle continues as.
        { guard: 'isNextLegDue', target: 'following' },
        // The rider chose a later stop, or live data shows that the timetable was ahead of the vehicle.
        { guard: not(or(['hasPassedAlightingStop', 'isCancelled'])), target: 'following' },
      ],
    },
    lost: {
      always: [
        ...TRAVELLING_TRANSITIONS,
        { guard: not('isLost'), target: 'following' },
        { guard: 'isExpired', target: 'ended' },
        // The feed has stopped, but responses still arrive and the last live times still run.
        { guard: and(['hasDepartedPreviousStop', not('isNotified')]), actions: NOTIFY_ALIGHTING },
      ],
    },
    ended: {},
  },
});
