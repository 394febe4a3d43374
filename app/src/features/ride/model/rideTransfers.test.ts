import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { followItinerary } from '../../../../test/ride/rideTestPhone';

const FIRST_TRIP = { id: 'T1', stops: { A: '10:00', B: '10:02', C: '10:04' } };
const SECOND_TRIP = { id: 'T2', stops: { C: '10:07', D: '10:09', E: '10:11' } };
const EXPECTED_LEG_NOTIFICATIONS = [expect.stringContaining(': C'), expect.stringContaining(': E')];

it('advances to the next leg when the vehicle reaches the transfer stop', async () => {
  const phone = await followItinerary({ now: '10:03', trips: [FIRST_TRIP, SECOND_TRIP] });

  await phone.runUntil('10:04');

  expect(phone.getStoredRide()).toMatchObject({ tripId: 'nmbs:T2', state: 'following', notifiedAt: null });
});

it('advances on predicted times without signal', async () => {
  const phone = await followItinerary({ now: '10:03', trips: [FIRST_TRIP, SECOND_TRIP] });

  await phone.setIsOnline(false);
  await phone.runUntil('10:06');

  expect(phone.getStoredRide()?.tripId).toBe('nmbs:T2');
});

it('sends one notification per leg', async () => {
  const phone = await followItinerary({ now: '10:01', trips: [FIRST_TRIP, SECOND_TRIP] });

  await phone.runUntil('10:11');

  expect(phone.getState()).toBe('arrived');
  expect(phone.getNotifications()).toEqual(EXPECTED_LEG_NOTIFICATIONS);
});

it('sends one notification per leg on an iPhone that stays locked', async () => {
  const phone = await followItinerary({ now: '10:01', trips: [FIRST_TRIP, SECOND_TRIP] });
  await phone.setIsLocked(true);

  await phone.runUntil('10:10');
  await phone.setIsLocked(false);

  expect(phone.getState()).toBe('alerted');
  expect(phone.getNotifications()).toEqual(EXPECTED_LEG_NOTIFICATIONS);
});

it('schedules nothing beyond a transfer that is at risk', async () => {
  const phone = await followItinerary({ now: '10:01', trips: [FIRST_TRIP, SECOND_TRIP] });

  await phone.updateTrip({ delaySec: 600 });
  await phone.setIsLocked(true);

  expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:12')]);
});

it('reports a cancelled later leg at once', async () => {
  const phone = await followItinerary({ now: '10:01', trips: [FIRST_TRIP, SECOND_TRIP] });

  await phone.updateTrip({ isCancelled: true }, 1);

  expect(phone.getNotifications()).toEqual([expect.stringContaining('is cancelled')]);
});

it('still notifies for the current leg when a later leg is cancelled', async () => {
  const phone = await followItinerary({ now: '10:01', trips: [FIRST_TRIP, SECOND_TRIP] });
  await phone.updateTrip({ isCancelled: true }, 1);

  await phone.runUntil('10:11');

  expect(phone.getNotifications().slice(1)).toEqual([expect.stringContaining(': C')]);
});

it('stops following the later legs when the rider chooses another stop', async () => {
  const phone = await followItinerary({ now: '10:01', trips: [FIRST_TRIP, SECOND_TRIP] });

  phone.changeStop('B');
  await phone.runUntil('10:02');

  expect(phone.getState()).toBe('arrived');
});

it('keeps the later legs when the rider chooses the same stop', async () => {
  const phone = await followItinerary({ now: '10:03', trips: [FIRST_TRIP, SECOND_TRIP] });

  phone.changeStop('C');
  await phone.runUntil('10:04');

  expect(phone.getStoredRide()?.tripId).toBe('nmbs:T2');
});

describe('a train that continues under another number', () => {
  it.each([false, true])('notifies only for the last stop, with isLocked %s', async (isLocked) => {
    const phone = await followItinerary({
      now: '10:01',
      trips: [FIRST_TRIP, SECOND_TRIP],
      isInSeatTransfer: true,
    });
    await phone.setIsLocked(isLocked);

    await phone.runUntil('10:10');

    expect(phone.getNotifications()).toEqual([expect.stringContaining(': E')]);
  });

  it('notifies for the stop where it ends if its continuation is cancelled', async () => {
    const phone = await followItinerary({
      now: '10:03',
      trips: [FIRST_TRIP, SECOND_TRIP],
      isInSeatTransfer: true,
    });

    await phone.updateTrip({ isCancelled: true }, 1);

    expect(phone.getNotifications()).toContainEqual(expect.stringContaining('Get off at the next stop: C'));
  });
});
