import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { followTrip } from '../../../../test/ride/rideTestPhone';
import { getRideMapContent } from '../display/rideMapContent';
import { getLeg } from './ride';
import { listLegsToLastStop } from './rideUpdates';

const trip = { id: 'T1', stops: { A: '10:00', B: '10:02', C: '10:04' } };
const continuation = { id: 'T2', stops: { C: '10:07', D: '10:09', E: '10:11' } };

describe('a followed train that continues under another number', () => {
  it.each([false, true])(
    'notifies only for a stop of its continuation, with isLocked %s',
    async (isLocked) => {
      const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'E' });
      await phone.setIsLocked(isLocked);

      await phone.runUntil('10:10');

      expect(phone.getNotifications()).toEqual([expect.stringContaining(': E')]);
    },
  );

  it('arrives at a stop of its continuation', async () => {
    const phone = await followTrip({ now: '10:03', trip, continuation, alightAt: 'D' });

    await phone.runUntil('10:09');

    expect(phone.getStoredRide()).toMatchObject({ tripId: 'nmbs:T2', state: 'arrived' });
  });

  it('moves the scheduled notification by a delay of its continuation', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'E' });

    await phone.updateTrip({ delaySec: 300 }, 1);
    await phone.setIsLocked(true);

    expect(phone.getScheduledTimes()).toEqual([getFixtureSec('10:14')]);
  });

  it('reports a cancelled continuation at once', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'E' });

    await phone.updateTrip({ isCancelled: true }, 1);

    expect(phone.getNotifications()).toEqual([expect.stringContaining('is cancelled')]);
  });

  it('notifies for its terminus when its continuation is cancelled', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'E' });
    await phone.updateTrip({ isCancelled: true }, 1);

    await phone.runUntil('10:11');

    expect(phone.getNotifications().at(-1)).toMatch(/^Get off at the next stop: C/);
  });

  it('asks for another stop when it ends before the stop where it was to continue', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'E' });

    await phone.updateTrip({ skippedStops: ['C'] });

    expect(phone.getNotifications()).toEqual([expect.stringMatching(/^C is not served/)]);
  });

  it('is one line on the map, to the stop of its continuation', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'D' });

    const content = getRideMapContent(phone.controller.snapshot.get());

    expect(content.trip.stopTimes).toContainEqual(
      expect.objectContaining({ stopId: 'nmbs:D_4', stopSequence: content.riderStopSequence }),
    );
  });

  it('offers no stop of a cancelled continuation', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'C' });

    await phone.updateTrip({ isCancelled: true }, 1);

    expect(listLegsToLastStop(phone.controller.snapshot.get().ride)).toHaveLength(1);
  });
});

describe('changing to a stop of the continuation', () => {
  it('notifies for that stop only', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'C' });

    phone.changeStop('E');
    await phone.runUntil('10:10');

    expect(phone.getNotifications()).toEqual([expect.stringContaining(': E')]);
  });

  it('extends the current leg to its terminus', async () => {
    const phone = await followTrip({ now: '10:01', trip, continuation, alightAt: 'B' });

    phone.changeStop('E');

    expect(getLeg(phone.controller.snapshot.get().ride).alightStopSequence).toBe(3);
  });

  it('resets a notification for the terminus', async () => {
    const phone = await followTrip({ now: '10:03', trip, continuation, alightAt: 'C' });

    phone.changeStop('E');

    expect(phone.getState()).toBe('following');
  });

  it('continues a ride that has arrived at the terminus', async () => {
    const phone = await followTrip({ now: '10:03', trip, continuation, alightAt: 'C' });
    await phone.runUntil('10:05');

    phone.changeStop('E');

    expect(phone.getStoredRide()).toMatchObject({ tripId: 'nmbs:T2', state: 'following' });
  });
});
