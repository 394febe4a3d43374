import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { followTrip } from '../../../../test/ride/rideTestPhone';

const stops = { A: '09:55', B: '10:12', C: '10:15', D: '10:30' };

describe('the scheduled notification', () => {
  it('is due 90 s after the predicted departure while the app polls', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:13:30')]);
  });

  it.each([
    ['ios', '10:12:00'],
    ['android', '10:13:30'],
  ] as const)('is due on a locked %s phone at %s', async (platform, expectedTime) => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C', platform });

    await phone.setIsLocked(true);

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec(expectedTime)]);
  });

  it('is due at the predicted departure while the phone is offline', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });

    await phone.setIsOnline(false);

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:12:00')]);
  });

  it('is due at the predicted departure once a poll has failed', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });

    phone.services.backend.setFailure('serverError');
    await phone.runUntil('10:00:20');

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:12:00')]);
  });

  it('waits for polling again when the server responds again', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });
    phone.services.backend.setFailure('serverError');
    await phone.runUntil('10:00:20');

    phone.services.backend.setFailure(null);
    await phone.runUntil('10:00:22');

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:13:30')]);
  });

  it('is replaced on an update', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });

    await phone.updateTrip({ delaySec: 300 });

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:18:30')]);
  });

  it('moves by as much as a vehicle without live times is overdue', async () => {
    const trip = { stops, delaySec: null, departedStop: 'A' };
    const phone = await followTrip({ now: '10:20', trip, alightAt: 'D' });

    await phone.setIsLocked(true);

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:23')]);
  });

  it('is cancelled when the notification is sent directly', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    await phone.runUntil('10:12');

    expect(phone.getScheduledTimes()).toEqual([]);
  });

  it('is cancelled when the rider ends the ride', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });

    phone.controller.endRide();

    expect(phone.getScheduledTimes()).toEqual([]);
  });

  it('arrives without signal', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });
    await phone.setIsOnline(false);

    await phone.runUntil('10:14');

    expect(phone.getNotifications()).toEqual([
      'Your stop should be next: C · expected at 10:15 · Platform 4',
    ]);
  });

  it('counts as sent when the signal returns', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });
    await phone.setIsOnline(false);
    await phone.runUntil('10:14');

    await phone.setIsOnline(true);

    expect(phone.getState()).toBe('alerted');
    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('is not lost when the rider leaves its stop and returns to it just before it is due', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });
    await phone.setIsOnline(false);
    await phone.runUntil('10:11:59');

    phone.changeStop('D');
    phone.changeStop('C');
    await phone.runUntil('10:14');

    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('counts as sent after the app was killed', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C' });
    phone.killApp();

    await phone.runUntil('10:14');
    await phone.restartApp();

    expect(phone.getState()).toBe('alerted');
    expect(phone.getNotifications()).toHaveLength(1);
  });
});

describe('after a reboot that removed the scheduled notification', () => {
  it('the app schedules it again', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C', platform: 'android' });
    phone.powerOff();

    await phone.runUntil('10:05');
    await phone.restartApp();

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:13:30')]);
  });

  it('the app sends nothing for a stop that the vehicle has passed', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C', platform: 'android' });
    phone.powerOff();

    await phone.runUntil('10:20');
    await phone.restartApp();
    await phone.runUntil('10:22');

    expect(phone.getNotifications()).toEqual([]);
  });
});

describe.each(['ios', 'android'] as const)('a %s phone that is locked at 10:00', (platform) => {
  it.each([
    ['10:11:59', 0],
    ['10:12:00', 1],
  ])('has at %s sent %i notifications for a departure at 10:12', async (time, expectedCount) => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C', platform });
    await phone.setIsLocked(true);

    await phone.runUntil(time);

    expect(phone.getNotifications()).toHaveLength(expectedCount);
  });

  it('sends no second notification on unlocking', async () => {
    const phone = await followTrip({ now: '10:00', trip: { stops }, alightAt: 'C', platform });
    await phone.setIsLocked(true);
    await phone.runUntil('10:13');

    await phone.setIsLocked(false);
    await phone.runUntil('10:14');

    expect(phone.getState()).toBe('alerted');
    expect(phone.getNotifications()).toHaveLength(1);
  });
});

describe('the arrival reminder', () => {
  const EXPECTED_REMINDER = 'You are almost there: D · arrives at 10:30 · Platform 4';

  it('is off by default', async () => {
    const phone = await followTrip({ now: '10:26', trip: { stops }, alightAt: 'D' });

    await phone.runUntil('10:29');

    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('follows the alighting notification once, 3 minutes before arrival', async () => {
    const phone = await followTrip({ now: '10:26', trip: { stops }, alightAt: 'D' });

    phone.runtime.storage.settings.updateValues({ isArrivalReminderEnabled: true });
    await phone.runUntil('10:27');

    expect(phone.getNotifications()).toEqual([expect.stringMatching(/^Get off/), EXPECTED_REMINDER]);
  });

  it('is no longer scheduled once it is sent directly', async () => {
    const phone = await followTrip({ now: '10:26', trip: { stops }, alightAt: 'D' });

    phone.runtime.storage.settings.updateValues({ isArrivalReminderEnabled: true });
    await phone.runUntil('10:27');

    expect(phone.getScheduledTimes()).toEqual([]);
  });

  it('is scheduled for a locked iPhone', async () => {
    const phone = await followTrip({ now: '10:16', trip: { stops }, alightAt: 'D' });

    phone.runtime.storage.settings.updateValues({ isArrivalReminderEnabled: true });
    await phone.setIsLocked(true);

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:27')]);
  });

  it('is not sent for a last segment of 10 minutes', async () => {
    const phone = await followTrip({
      now: '10:06',
      trip: { stops: { A: '10:00', B: '10:10' } },
      alightAt: 'B',
    });

    phone.runtime.storage.settings.updateValues({ isArrivalReminderEnabled: true });
    await phone.runUntil('10:09');

    expect(phone.getNotifications()).toHaveLength(1);
  });
});
