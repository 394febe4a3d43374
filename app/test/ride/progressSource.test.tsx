import { screen } from '@testing-library/react-native';
import { FIXTURE_NOW_SEC } from '../../dev/fixtures/fixtureTime';
import { buildTestTrip } from './buildTestTrip';
import { renderRide } from './renderRide';

it.each([
  { progress: { departedStop: 'A' }, expectedText: 'Progress is reported by the vehicle.' },
  { progress: { delaySec: null }, expectedText: 'No live data: following the timetable.' },
])('the ride card says "$expectedText" for $progress', async ({ progress, expectedText }) => {
  const trip = buildTestTrip({ stops: { A: '17:34', B: '17:40', C: '17:45' }, ...progress }, FIXTURE_NOW_SEC);

  await renderRide(trip, 'C', { data: { trips: [trip] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
