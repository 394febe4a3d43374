import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { followTrip } from '../../../../test/ride/rideTestPhone';
import { rideMachine } from './rideMachine';

const stops = { A: '10:00', B: '10:12', C: '10:15', D: '10:30' };

it('has exactly the states of a stored ride', () => {
  expect(Object.keys(rideMachine.states)).toEqual([
    'idle',
    'following',
    'approaching',
    'alerted',
    'arrived',
    'lost',
    'ended',
  ]);
});

describe('the alighting notification', () => {
  it('is not sent before the vehicle departs the previous stop', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    await phone.runUntil('10:11:59');

    expect(phone.getState()).toBe('following');
    expect(phone.getNotifications()).toEqual([]);
  });

  it('gives the stop, the live arrival time and the platform', async () => {
    const phone = await followTrip({ now: '10:13', trip: { stops, delaySec: 120 }, alightAt: 'C' });

    await phone.runUntil('10:14');

    expect(phone.getNotifications()).toEqual(['Get off at the next stop: C · arrives at 10:17 · Platform 4']);
  });

  it('follows the reported progress of a vehicle that is behind its times', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops, departedStop: 'A' }, alightAt: 'C' });

    await phone.runUntil('10:16');

    expect(phone.getNotifications()).toEqual([]);
  });

  it('follows the timetable of a trip that never had live data', async () => {
    const phone = await followTrip({ now: '10:06', trip: { stops, delaySec: null }, alightAt: 'C' });

    await phone.runUntil('10:12');

    expect(phone.getState()).toBe('alerted');
  });

  it('takes the last served stop as the previous stop', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });

    await phone.updateTrip({ skippedStops: ['B'] });

    expect(phone.getState()).toBe('alerted');
  });

  it('is sent at once when updates jump over several stops', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops, departedStop: 'A' }, alightAt: 'D' });

    await phone.updateTrip({ departedStop: 'C' });

    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('is not sent when updates jump past the alighting stop', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops, departedStop: 'A' }, alightAt: 'C' });

    await phone.updateTrip({ departedStop: 'C' });
    await phone.runUntil('10:15');

    expect(phone.getState()).toBe('arrived');
    expect(phone.getNotifications()).toEqual([]);
  });

  it('is not repeated when a delay moves the vehicle back before the previous stop', async () => {
    const phone = await followTrip({ now: '10:12', trip: { stops }, alightAt: 'C' });

    await phone.updateTrip({ delaySec: 120 });
    await phone.runUntil('10:16');

    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('is in the language of the rider', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    phone.runtime.storage.settings.updateValues({ language: 'nl' });
    await phone.runUntil('10:12');

    expect(phone.getNotifications()).toEqual([
      'Stap af aan de volgende halte: C · aankomst om 10:15 · Spoor 4',
    ]);
  });
});

describe('choosing another stop', () => {
  it('resets the notification', async () => {
    const phone = await followTrip({ now: '10:13', trip: { stops }, alightAt: 'C' });

    phone.changeStop('D');

    expect(phone.getStoredRide()).toMatchObject({ state: 'following', notifiedAt: null });
  });

  it('notifies for the new stop', async () => {
    const phone = await followTrip({ now: '10:13', trip: { stops }, alightAt: 'C' });

    phone.changeStop('D');
    await phone.runUntil('10:15');

    expect(phone.getNotifications()).toEqual([
      expect.stringContaining(': C'),
      expect.stringContaining(': D'),
    ]);
  });

  it('does not notify again for a stop that the rider returns to', async () => {
    const phone = await followTrip({ now: '10:13', trip: { stops }, alightAt: 'C' });

    phone.changeStop('D');
    phone.changeStop('C');

    expect(phone.getState()).toBe('alerted');
    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('continues a ride whose stop the rider missed', async () => {
    const phone = await followTrip({ now: '10:14', trip: { stops }, alightAt: 'C' });
    await phone.runUntil('10:16');

    phone.changeStop('D');

    expect(phone.getState()).toBe('alerted');
  });
});

describe('arrival', () => {
  it.each([
    ['10:14:59', 'alerted'],
    ['10:15:00', 'arrived'],
    ['10:19:59', 'arrived'],
    ['10:20:00', null],
  ])('at %s leaves a ride to a stop at 10:15 in state %s', async (time, expectedState) => {
    const phone = await followTrip({ now: '10:14', trip: { stops }, alightAt: 'C' });

    await phone.runUntil(time);

    expect(phone.getState()).toBe(expectedState);
  });

  it('includes reaching the terminus', async () => {
    const phone = await followTrip({ now: '10:29', trip: { stops }, alightAt: 'D' });

    await phone.runUntil('10:30');

    expect(phone.getState()).toBe('arrived');
  });

  it('is undone when the first live data shows that the timetable was ahead', async () => {
    const phone = await followTrip({ now: '10:14', trip: { stops, delaySec: null }, alightAt: 'C' });
    await phone.runUntil('10:15');

    await phone.updateTrip({ delaySec: 600 });

    expect(phone.getState()).toBe('alerted');
  });

  it('is not undone by a later cancellation of the trip', async () => {
    const phone = await followTrip({ now: '10:14', trip: { stops }, alightAt: 'C' });
    await phone.runUntil('10:15');

    await phone.updateTrip({ isCancelled: true });

    expect(phone.getState()).toBe('arrived');
  });
});

describe('a lost ride', () => {
  it.each([
    ['10:05:59', 'following'],
    ['10:06:20', 'lost'],
  ])('without a response since 10:01 is at %s in state %s', async (time, expectedState) => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });

    phone.services.backend.setFailure('serverError');
    await phone.runUntil(time);

    expect(phone.getState()).toBe(expectedState);
  });

  it('results from 5 minutes without a newer feed timestamp', async () => {
    const trip = { stops, realtimeTimestamp: getFixtureSec('10:01') };
    const phone = await followTrip({ now: '10:01', trip, alightAt: 'C' });

    await phone.runUntil('10:06');

    expect(phone.getState()).toBe('lost');
  });

  it('returns to following on a fresh update', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });
    await phone.setIsOnline(false);
    await phone.runUntil('10:07');

    await phone.setIsOnline(true);

    expect(phone.getState()).toBe('following');
  });

  it('returns to alerted without a second notification', async () => {
    const phone = await followTrip({ now: '10:16', trip: { stops }, alightAt: 'D' });
    await phone.setIsOnline(false);
    await phone.runUntil('10:22');

    await phone.setIsOnline(true);

    expect(phone.getState()).toBe('alerted');
    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('keeps the last delay when the API returns to the timetable', async () => {
    const phone = await followTrip({ now: '10:16', trip: { stops, delaySec: 600 }, alightAt: 'C' });

    await phone.updateTrip({ delaySec: null });
    await phone.runUntil('10:22:20');

    expect(phone.getState()).toBe('lost');
    expect(phone.getNotifications()).toEqual([expect.stringContaining('C · arrives at 10:25')]);
  });

  it.each([
    ['11:14:59', 'lost'],
    ['11:15:20', null],
  ])('that should arrive at 10:15 is at %s in state %s', async (time, expectedState) => {
    const phone = await followTrip({ now: '10:14', trip: { stops }, alightAt: 'C' });
    await phone.setIsOnline(false);

    phone.services.deviceClock.advanceTime(3_600_000);
    await phone.runUntil(time);

    expect(phone.getState()).toBe(expectedState);
  });
});
