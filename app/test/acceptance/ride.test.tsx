import { screen } from '@testing-library/react-native';
import { FIXTURE_NOW_SEC } from '../../dev/fixtures/fixtureTime';
import { buildTestTrip } from '../ride/buildTestTrip';
import { renderRide, updateTrip } from '../ride/renderRide';

it('Alert one stop before alighting', async () => {
  const stops = { A: '17:34', B: '17:37', C: '17:45' };
  const trip = buildTestTrip({ stops, departedStop: 'A' }, FIXTURE_NOW_SEC);
  const app = await renderRide(trip, 'C', { data: { trips: [trip] } });

  await updateTrip(app, buildTestTrip({ stops, departedStop: 'B' }, FIXTURE_NOW_SEC));
  await app.advanceTime(180_000);

  expect(app.services.notifications.delivered.get()).toMatchObject([{ title: 'Get off at the next stop' }]);
  expect(app.runtime.storage.ride.value.get()?.state).toBe('alerted');
  expect(screen.getByText('Get off at the next stop')).toBeOnTheScreen();
});
