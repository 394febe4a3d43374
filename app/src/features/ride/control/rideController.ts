import { getEpochSec } from '@transit/core';
import type { i18n as I18n } from 'i18next';
import { atom } from 'nanostores';
import { createActor, type Actor } from 'xstate';
import type { Api } from '../../../api/createApi';
import type { AppServices } from '../../../services/appServices';
import type { AppStorage } from '../../../storage/appStorage';
import { isTravelling, type Ride, type RidePlan, type RideSnapshot } from '../model/ride';
import { rideMachine, type RideEvent } from '../model/rideMachine';
import { isSent, listNotificationsToSchedule } from '../model/rideNotifications';
import { isExpired } from '../model/rideRules';
import type { StopChoice } from '../model/rideUpdates';
import { RideNotifier } from './rideNotifier';
import { RidePoller } from './ridePoller';
import { RideStore } from './rideStore';

/** A ride that ended with a cancellation stays on screen, so that its notification has something to open. */
function isShownAfterEnd(ride: Ride, nowSec: number): boolean {
  return isSent(ride, { type: 'cancelled', legIndex: ride.legIndex }) && !isExpired(ride, nowSec);
}

/** Connects the state machine of the one followed ride to the API, the notifications and the database. */
export class RideController {
  readonly snapshot = atom<RideSnapshot | null>(null);
  readonly notifier: RideNotifier;
  readonly poller: RidePoller;
  private readonly store: RideStore;
  private actor: Actor<typeof rideMachine> | null = null;

  constructor(
    private readonly services: AppServices,
    private readonly storage: AppStorage,
    private readonly api: Api,
    i18n: I18n,
  ) {
    this.store = new RideStore(storage.ride);
    this.notifier = new RideNotifier(services, api.clock, () => {
      const language = storage.language.get();
      return { t: i18n.getFixedT(language), language };
    });
    this.poller = new RidePoller(
      api,
      storage.language,
      () => this.findRideToPoll(),
      (result) => this.updateRide({ type: 'pollSettled', ...result }),
    );
  }

  /** Resumes the stored ride. Returns the function that stops polling and leaves the ride stored. */
  start(): () => void {
    const { isInForeground, connectivity } = this.services;
    const stopFunctions = [
      isInForeground.listen(() => {
        this.updateRide();
        this.poller.restartPolling();
      }),
      connectivity.isOnline.listen(() => this.poller.restartPolling()),
      this.storage.settings.values.listen(({ isArrivalReminderEnabled }) =>
        this.updateRide({ type: 'reminderChanged', isReminderEnabled: isArrivalReminderEnabled }),
      ),
      this.storage.deletionCount.listen(() => this.endRide()),
      () => this.poller.stop(),
    ];
    if (this.store.hasRecord()) this.resumeStoredRide();
    return () => stopFunctions.forEach((stop) => stop());
  }

  /** Replaces the current ride, if there is one. */
  followRide(plan: RidePlan): void {
    this.endRide();
    const nowSec = getEpochSec(this.api.clock);
    this.runRide({
      ...plan,
      id: this.services.createId(),
      legIndex: 0,
      isReminderEnabled: this.storage.settings.values.get().isArrivalReminderEnabled,
      sentAtSecById: {},
      startedAtSec: nowSec,
      arrivedAtSec: null,
      polledAtSec: nowSec,
    });
  }

  changeStop({ legIndex, stopSequence }: StopChoice): void {
    this.updateRide({ type: 'stopChanged', legIndex, stopSequence });
  }

  endRide(): void {
    if (!this.actor) return;
    this.actor.send({ type: 'end' });
    this.removeRide();
  }

  private resumeStoredRide(): void {
    const context = this.store.findContext();
    if (!context) return this.removeRide();
    this.api.clock.offsetMs.set(context.clockOffsetMs);
    this.notifier.scheduled = context.scheduledNotifications;
    this.runRide(context.ride);
  }

  private runRide(input: Ride): void {
    this.actor = createActor(rideMachine, { input }).start();
    this.actor.on('notificationDue', ({ ride, notification }) =>
      this.notifier.showNotification(ride, notification),
    );
    this.updateRide({ type: 'start' });
    this.poller.restartPolling();
  }

  private removeRide(): void {
    this.actor?.stop();
    this.actor = null;
    this.poller.stop();
    this.notifier.removeAll();
    this.store.removeRecord();
    this.snapshot.set(null);
  }

  /** Counts the elapsed scheduled notifications as sent first, so that `event` cannot repeat one. */
  private updateRide(event?: RideEvent): void {
    if (!this.actor) return;
    const previousLegIndex = this.actor.getSnapshot().context.legIndex;
    for (const { id, dueSec } of this.notifier.takeElapsed()) {
      this.actor.send({ type: 'scheduledNotificationSent', id, sentAtSec: dueSec });
    }
    if (event) this.actor.send(event);

    const { value: state, context: ride } = this.actor.getSnapshot();
    if (state === 'ended' && !isShownAfterEnd(ride, getEpochSec(this.api.clock))) return this.removeRide();
    this.publishSnapshot({ state, ride });
    if (ride.legIndex !== previousLegIndex) this.poller.restartPolling();
  }

  private publishSnapshot(snapshot: RideSnapshot): void {
    const { state, ride } = snapshot;
    // Without responses no poll can confirm a departure, and waiting for one would outlast a short last segment.
    const isPolling = this.canPoll() && this.isServerReachable();
    const notifications = isTravelling(snapshot) ? listNotificationsToSchedule(ride, isPolling) : [];
    this.notifier.replaceScheduled(ride, notifications);
    if (state === 'ended') this.notifier.hideOngoing();
    else this.notifier.showOngoing(snapshot);

    const clockOffsetMs = this.api.clock.offsetMs.get();
    this.store.saveRecord(state, { ride, scheduledNotifications: this.notifier.scheduled, clockOffsetMs });
    this.snapshot.set(snapshot);
  }

  /** False while iOS suspends the app. */
  private canPoll(): boolean {
    return this.services.isInForeground.get() || this.services.notifications.canRunInBackground;
  }

  private isServerReachable(): boolean {
    return this.services.connectivity.isOnline.get() && this.poller.status.get() === 'live';
  }

  private findRideToPoll(): Ride | undefined {
    const snapshot = this.snapshot.get();
    return this.canPoll() && snapshot?.state !== 'ended' ? snapshot?.ride : undefined;
  }
}
