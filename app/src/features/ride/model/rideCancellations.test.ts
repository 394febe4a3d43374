import { followTrip } from '../../../../test/ride/rideTestPhone';

const stops = { A: '10:00', B: '10:12', C: '10:15', D: '10:30' };

describe('a cancelled trip', () => {
  it('sends one notification at once', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });

    await phone.updateTrip({ isCancelled: true });

    expect(phone.getNotifications()).toEqual([expect.stringMatching(/^Train IC is cancelled/)]);
  });

  it('ends the ride', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });

    await phone.updateTrip({ isCancelled: true });

    expect(phone.getState()).toBe('ended');
  });

  it('sends nothing more, also after a restart', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });
    await phone.updateTrip({ isCancelled: true });

    await phone.restartApp();
    await phone.runUntil('10:30');

    expect(phone.getNotifications()).toHaveLength(1);
  });

  it('is gone when the app opens an hour after the arrival time', async () => {
    const phone = await followTrip({ now: '10:01', trip: { stops }, alightAt: 'C' });
    await phone.updateTrip({ isCancelled: true });

    await phone.runUntil('11:15');
    await phone.restartApp();

    expect(phone.getStoredRide()).toBeNull();
  });
});

describe('a skipped alighting stop', () => {
  it('sends its own notification instead of the alighting one', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });

    await phone.updateTrip({ skippedStops: ['C'] });
    await phone.runUntil('10:16');

    expect(phone.getNotifications()).toEqual([
      'C is not served: Train IC does not stop there. Tap to choose another stop.',
    ]);
  });

  it('ends the ride at the terminus if the rider chooses no other', async () => {
    const phone = await followTrip({ now: '10:11', trip: { stops }, alightAt: 'C' });
    await phone.updateTrip({ skippedStops: ['C'] });

    await phone.updateTrip({ departedStop: 'D' });

    expect(phone.getState()).toBeNull();
  });
});
