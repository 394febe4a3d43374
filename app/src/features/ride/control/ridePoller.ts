import { getEpochSec, type Language } from '@transit/core';
import { atom, computed, type ReadableAtom } from 'nanostores';
import type { Api } from '../../../api/createApi';
import { getRetryDelayMs, LIVE_REFRESH_INTERVAL_MS, MAX_RETRY_COUNT } from '../../../api/queryClient';
import { getBoardingStop } from '../model/legStops';
import { getLeg, type Ride } from '../model/ride';
import type { PollResult } from '../model/rideUpdates';

/** The itinerary is needed until the rider has made the last transfer. */
function findItineraryIdToPoll(ride: Ride): string | undefined {
  const hasLaterLeg = ride.legIndex < ride.legs.length - 1;
  const isChanging = ride.legIndex > 0 && !getBoardingStop(getLeg(ride)).isDeparted;
  return hasLaterLeg || isChanging ? ride.itineraryResponse?.itinerary.id : undefined;
}

function findValue<Value>(result: PromiseSettledResult<Value>): Value | undefined {
  return result.status === 'fulfilled' ? result.value : undefined;
}

/** Has its own timer, because the query client pauses retries while the app is in the background. */
export class RidePoller {
  private readonly failureCount = atom(0);
  readonly status = computed(this.failureCount, (failureCount) => {
    if (failureCount === 0) return 'live';
    return failureCount <= MAX_RETRY_COUNT ? 'reconnecting' : 'unavailable';
  });
  private abortController = new AbortController();
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: Api,
    private readonly language: ReadableAtom<Language>,
    /** Polling stops when this returns nothing. */
    private readonly findRide: () => Ride | undefined,
    private readonly onResult: (result: PollResult) => void,
  ) {}

  /** Polls now, and discards the result of a poll that is under way. */
  restartPolling(): void {
    this.stop();
    this.abortController = new AbortController();
    void this.pollRide(this.abortController.signal);
  }

  stop(): void {
    this.abortController.abort();
    clearTimeout(this.timeoutId);
  }

  private async pollRide(signal: AbortSignal): Promise<void> {
    const ride = this.findRide();
    if (!ride) return;
    const result = await this.requestUpdates(ride, signal);
    if (signal.aborted) return;

    const failureCount = result.trip ? 0 : this.failureCount.get() + 1;
    this.failureCount.set(failureCount);
    const isRetrying = this.status.get() === 'reconnecting';
    const delayMs = isRetrying ? getRetryDelayMs(failureCount - 1) : LIVE_REFRESH_INTERVAL_MS;
    this.timeoutId = setTimeout(() => this.restartPolling(), delayMs);
    this.onResult(result);
  }

  private async requestUpdates(ride: Ride, signal: AbortSignal): Promise<PollResult> {
    const { client, clock } = this.api;
    const language = this.language.get();
    const { id: tripId, serviceDate } = getLeg(ride).response.trip;
    const itineraryId = findItineraryIdToPoll(ride);
    const [trip, itinerary] = await Promise.allSettled([
      client.getTrip({ tripId, serviceDate }, language, signal),
      itineraryId === undefined ? undefined : client.getItinerary(itineraryId, language, signal),
    ]);
    return { trip: findValue(trip), itinerary: findValue(itinerary), nowSec: getEpochSec(clock) };
  }
}
