import type { ReactElement } from 'react';
import type { SimulatedPhone } from '../simulatedPhone';
import { NotificationList } from './NotificationList';
import { PhoneControls } from './PhoneControls';
import { ScenarioList } from './ScenarioList';

function describeTimetable({ scenario }: SimulatedPhone): string {
  if (scenario) return 'This scenario runs on fixtures.';
  if (import.meta.env.IS_SAMPLE_DATA) return 'Sample data, not for travel.';
  return 'Timetables from SOURCE_DIRECTORY.';
}

export function ControlPanel({ phone, frame }: { phone: SimulatedPhone; frame: HTMLElement }): ReactElement {
  return (
    <>
      <h1>Belgian Public Transport</h1>
      <p className="notice">
        <strong>{describeTimetable(phone)}</strong> Delays, positions and disruptions are simulated.
      </p>
      <PhoneControls phone={phone} frame={frame} />
      <NotificationList phone={phone} />
      <ScenarioList currentScenario={phone.scenario} />
    </>
  );
}
