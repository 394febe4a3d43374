import fc from 'fast-check';
import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { followTrip, type RideTestPhone } from '../../../../test/ride/rideTestPhone';
import { listAlightingOptions } from '../model/legStops';
import { getLeg } from '../model/ride';
import { CONFIRMATION_TIMEOUT_SEC } from '../model/rideRules';

const PROPERTY_OPTIONS = { seed: 20260324, numRuns: 20 };
const STOPS = { A: '10:00', B: '10:02', C: '10:04', D: '10:06', E: '10:08' };

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'addDelay',
    'disconnect',
    'connect',
    'failRequests',
    'serveRequests',
    'replayResponse',
    'lock',
    'unlock',
    'restart',
    'changeStop',
  ),
  /** Seconds for `addDelay` and `restart`, an index for `replayResponse` and `changeStop`. */
  operand: fc.integer({ min: 0, max: 120 }),
  waitSec: fc.oneof(
    fc.integer({ min: 6, max: 40 }),
    fc.integer({ min: 6, max: 90 }),
    fc.integer({ min: 6, max: 330 }),
  ),
});
const rideArbitrary = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  alightAt: fc.constantFrom('B', 'C', 'D', 'E'),
  actions: fc.array(actionArbitrary, { minLength: 3, maxLength: 12 }),
});
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies actions to a phone, and remembers the stop that the rider chose last. */
class RideSimulation {
  private delaySec = 0;
  private readonly tripBodies: string[] = [];
  private nextTripBody: string | undefined;

  constructor(
    readonly phone: RideTestPhone,
    public alightingStopName: string,
  ) {
    const { fetch } = phone.services;
    phone.services.fetch = async (url, options) => {
      const response = await fetch(url, options);
      if (!url.includes('/trips/') || !response.ok) return response;
      this.tripBodies.push(await response.text());
      const body = this.nextTripBody ?? this.tripBodies.at(-1);
      this.nextTripBody = undefined;
      return new Response(body);
    };
  }

  async applyActions(actions: Action[]) {
    for (const action of actions) await this.applyAction(action);
  }

  private async applyAction({ type, operand, waitSec }: Action) {
    const { phone } = this;
    const operations = {
      addDelay: () => phone.updateTrip({ delaySec: (this.delaySec += operand) }),
      disconnect: () => phone.setIsOnline(false),
      connect: () => phone.setIsOnline(true),
      failRequests: () => phone.services.backend.setFailure('serverError'),
      serveRequests: () => phone.services.backend.setFailure(null),
      replayResponse: () => (this.nextTripBody = this.tripBodies[operand % this.tripBodies.length]),
      lock: () => phone.setIsLocked(true),
      unlock: () => phone.setIsLocked(false),
      restart: () => this.restartAfter(operand),
      changeStop: () => this.chooseStop(operand),
    };
    await operations[type]();
    await jest.advanceTimersByTimeAsync(waitSec * 1000);
  }

  /** Also waits for a notification that was scheduled just before the terminus. */
  async runToTerminus() {
    const remainingMs =
      (getFixtureSec(STOPS.E) + this.delaySec) * 1000 - this.phone.services.deviceClock.getEpochMs();
    await jest.advanceTimersByTimeAsync(Math.max(0, remainingMs) + CONFIRMATION_TIMEOUT_SEC * 1000);
  }

  getNotifiedStopNames() {
    return this.phone.services.notifications.delivered.get().map(({ body }) => body.split(' ')[0]);
  }

  private async restartAfter(durationSec: number) {
    this.phone.killApp();
    await jest.advanceTimersByTimeAsync(durationSec * 1000);
    await this.phone.restartApp();
  }

  private chooseStop(optionIndex: number) {
    const snapshot = this.phone.controller.snapshot.get();
    const options = snapshot ? listAlightingOptions(getLeg(snapshot.ride)) : [];
    if (options.length === 0) return;
    this.alightingStopName = options[optionIndex % options.length].stop.localName;
    this.phone.changeStop(this.alightingStopName);
  }
}

async function simulateRide({ platform, alightAt, actions }) {
  const phone = await followTrip({ now: '09:59', trip: { stops: STOPS }, alightAt, platform });
  const simulation = new RideSimulation(phone, alightAt);
  await simulation.applyActions(actions);
  return simulation;
}

it('notifies exactly once for the stop that a ride reaches, and never twice for any stop', async () => {
  const property = fc.asyncProperty(rideArbitrary, async (ride) => {
    const simulation = await simulateRide(ride);

    await simulation.runToTerminus();

    const stopNames = simulation.getNotifiedStopNames();
    expect(stopNames).toContain(simulation.alightingStopName);
    expect(stopNames).toEqual([...new Set(stopNames)]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('sends nothing after the rider ends the ride', async () => {
  const property = fc.asyncProperty(rideArbitrary, fc.nat(4), async (ride, actionCount) => {
    const simulation = await simulateRide({ ...ride, actions: ride.actions.slice(0, actionCount) });
    const { phone } = simulation;
    const previousNotifications = phone.getNotifications();

    phone.controller.endRide();
    await simulation.applyActions(ride.actions.slice(actionCount));
    await simulation.runToTerminus();

    expect(phone.getNotifications()).toEqual(previousNotifications);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
