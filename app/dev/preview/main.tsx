/** Runs in phone.html. Inside index.html's frame it also renders the controls beside the frame. */
import { createRoot, type Root } from 'react-dom/client';
import { ControlPanel } from './controls/ControlPanel';
import { mountedMaps } from './map/mountedMaps';
import { emulatePhoneBehavior } from './phoneBehavior';
import { PhoneScreen } from './PhoneScreen';
import { playScenario } from './playScenario';
import { getScenario } from './scenarioCatalog';
import { startPhone } from './simulatedPhone';

function createRootIn(parent: HTMLElement, className: string): Root {
  const container = parent.appendChild(Object.assign(document.createElement('div'), { className }));
  // An error that a boundary catches must still fail a screenshot or a browser flow.
  return createRoot(container, { onCaughtError: (error) => reportError(error) });
}

const parameters = new URLSearchParams(window.parent.location.search);
const scenarioId = parameters.get('scenario');
const scenario = scenarioId === null ? null : getScenario(scenarioId);

emulatePhoneBehavior(Number(parameters.get('fontScale') ?? 1));
await Promise.all([...document.fonts].map((font) => font.load()));
const phone = await startPhone(scenario, parameters.get('language') ?? navigator.language);

const appRoot = createRootIn(document.body, 'app');
let launchCount = 0;
phone.runtime.subscribe((runtime) => {
  launchCount += 1;
  appRoot.render(<PhoneScreen key={launchCount} runtime={runtime} route={scenario?.route} />);
});

const frame = window.parent.document.querySelector('iframe');
if (frame)
  createRootIn(window.parent.document.body, 'controls').render(<ControlPanel phone={phone} frame={frame} />);

// Browser flows look up here where the map draws a stop or a vehicle.
Object.assign(window, { mountedMaps });

if (scenario) await playScenario(scenario, phone);
