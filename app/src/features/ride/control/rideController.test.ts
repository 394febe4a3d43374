import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { followTrip } from '../../../../test/ride/rideTestPhone';

const stops = { A: '10:00', B: '10:12', C: '10:15', D: '10:30' };

describe('storage', () => {
  it('holds the ride with its state and notification time', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    await phone.runUntil('10:12');

    expect(phone.getStoredRide()).toMatchObject({
      tripId: 'nmbs:T1',
      alightStopId: 'nmbs:C_4',
      state: 'alerted',
      startedAt: getFixtureSec('10:11') * 1000,
      notifiedAt: getFixtureSec('10:12') * 1000,
    });
  });

  it('resumes polling after a restart', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    await phone.restartApp();
    await phone.runUntil('10:12');

    expect(phone.getState()).toBe('alerted');
  });

  it('does not repeat the notification after a restart', async () => {
    const phone = await followTrip({ now: '10:13', trip: { stops }, alightAt: 'C' });

    await phone.restartApp();

    expect(phone.getState()).toBe('alerted');
    expect(phone.getNotifications()).toHaveLength(1);
  });

  async function restartWithInvalidContext() {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });
    phone.runtime.storage.ride.saveValue({ ...phone.getStoredRide(), context: { legs: 'unknown' } });
    await phone.restartApp();
    return phone;
  }

  it('discards a ride with an invalid context', async () => {
    const phone = await restartWithInvalidContext();

    expect(phone.getStoredRide()).toBeNull();
  });

  it('cancels the scheduled notification of a ride with an invalid context', async () => {
    const phone = await restartWithInvalidContext();

    expect(phone.getScheduledTimes()).toEqual([]);
  });

  it('is not needed for the notification', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    phone.services.databases.isDiskFull = true;
    await phone.runUntil('10:14');

    expect(phone.getNotifications()).toEqual([expect.stringMatching(/^Get off/)]);
  });
});

it('ends the ride when all local data is deleted', async () => {
  const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

  void phone.runtime.storage.deleteAll();
  await phone.runUntil('10:14');

  expect(phone.getStoredRide()).toBeNull();
  expect(phone.getState()).toBeNull();
});

it('sends no notification after all local data is deleted', async () => {
  const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

  void phone.runtime.storage.deleteAll();
  await phone.runUntil('10:14');

  expect(phone.getNotifications()).toEqual([]);
});

describe('a phone whose clock is two hours ahead', () => {
  const clockErrorMs = 7_200_000;

  it('gets the scheduled notification at the server’s time', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C', clockErrorMs });

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:13:30')]);
  });

  it('keeps the ride after a restart without signal', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C', clockErrorMs });
    await phone.setIsOnline(false);

    await phone.restartApp();

    expect(phone.getState()).toBe('following');
  });
});

describe('polling', () => {
  it('retries after 2, 4 and 8 s', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });
    const { backend } = phone.services;
    const previousCount = backend.getRequests('trip').length;

    backend.setFailure('serverError');
    await phone.runUntil('10:01:34');

    expect(backend.getRequests('trip')).toHaveLength(previousCount + 4);
  });

  it('reports the live data as unavailable after the last retry', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });

    phone.services.backend.setFailure('serverError');
    await phone.runUntil('10:01:34');

    expect(phone.controller.poller.status.get()).toBe('unavailable');
  });

  it('stops when the rider ends the ride', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });
    const previousCount = phone.services.backend.getRequests('trip').length;

    phone.controller.endRide();
    await phone.runUntil('10:05');

    expect(phone.services.backend.getRequests('trip')).toHaveLength(previousCount);
  });
});

describe('Android’s ongoing notification', () => {
  it('gives the next stop and the minutes while the phone is locked', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C', platform: 'android' });

    await phone.setIsLocked(true);
    await phone.runUntil('10:04');

    expect(phone.services.notifications.ongoing.get()).toMatchObject({
      title: 'Get off at C · 11\u00A0min',
      body: 'Next stop B · 2 stops to go',
    });
  });

  it('is removed when the trip is cancelled', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C', platform: 'android' });

    await phone.updateTrip({ isCancelled: true });

    expect(phone.services.notifications.ongoing.get()).toBeNull();
  });
});
