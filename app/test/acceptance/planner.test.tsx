import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildJourney } from '../../dev/fixtures/journeys';
import { renderPlanner } from '../planner/renderPlanner';
import { pressControl } from '../userActions';

const PRINT_PLAN_PATH = path.join(__dirname, '../../../server/test/planner/printPlan.ts');

/** Shows what the server's planner answers for a journey from A to D at 09:30. */
function renderServerPlan(plannerOptions: object) {
  const jsonArguments = [
    { now: '09:30', ...plannerOptions },
    { from: 'A', to: 'D' },
  ].map((value) => JSON.stringify(value));
  const output = execFileSync(process.execPath, ['--import', 'tsx', PRINT_PLAN_PATH, ...jsonArguments]);
  const { serverTime, itineraries, routes, stops } = JSON.parse(output.toString());
  return renderPlanner(buildJourney(stops[0], stops.at(-1)), {
    startTime: serverTime,
    data: { itineraries, routes, stops },
  });
}

describe('Transfer at risk', () => {
  it('on timetable times', async () => {
    const app = await renderServerPlan({
      timetable: `
        trip  A      B
        T1    09:45  10:00
        trip  C      D
        T2    10:03  10:20
        stop  C      B+222m`,
    });

    await pressControl(app, /^09:45 – 10:20, .*At risk/);

    expect(screen.getByText('At risk · 3 min short')).toBeOnTheScreen();
    expect(screen.getByText('3 min to change, 6 to walk (300 m)')).toBeOnTheScreen();
  });

  it('when 10:00 is a delayed arrival', async () => {
    const app = await renderServerPlan({
      timetable: `
        trip  A      B
        T1    09:35  09:50
        trip  C      D
        T2    10:03  10:20
        T3    10:33  10:50
        stop  C      B+222m`,
      tripUpdates: [{ tripId: 'T1', stops: { B: { delaySec: 600 } } }],
    });

    await pressControl(app, /^09:35 – 10:20, .*At risk/);

    expect(screen.getByText('At risk · 3 min short')).toBeOnTheScreen();
    expect(screen.getByText(/^If you miss it: .* at 10:33, arriving 10:50$/)).toBeOnTheScreen();
  });
});
