import { screen } from '@testing-library/react-native';
import type { TripResponse } from '@transit/core';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pressByLabel } from '../userActions';
import { renderRide } from './renderRide';

const PRINT_TRIP_PATH = path.join(__dirname, '../../../server/test/printTrip.ts');

const serverOptions = {
  now: '10:01',
  timetable: `
    trip  A      X        C
    T1    10:00  (10:05)  10:10`,
};
const nodeArguments = ['--import', 'tsx', PRINT_TRIP_PATH, JSON.stringify(serverOptions), 'delijn:T1'];
const response: TripResponse = JSON.parse(execFileSync(process.execPath, nodeArguments).toString());
const options = { startTime: response.serverTime, data: { trips: [response], routes: response.routes } };

it('never offers a stop that the vehicle only passes', async () => {
  const app = await renderRide(response, 'C', options);

  await pressByLabel(app, /Change stop$/);

  expect(screen.getByRole('radio')).toHaveAccessibleName('C, 10:10');
});

it('notifies on departure from the last stop before a passing point', async () => {
  const app = await renderRide(response, 'C', options);

  expect(app.services.notifications.delivered.get()).toHaveLength(1);
});
