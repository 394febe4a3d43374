/** Runs in phone.html. Inside index.html's frame it also renders the controls beside the frame. */
import { createRoot, type Root } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { ControlPanel } from './controls/ControlPanel';
import { mountedMaps } from './map/mountedMaps';
import { PhoneScreen } from './PhoneScreen';
import { playScenario } from './playScenario';
import { getScenario } from './scenarioCatalog';
import { startPhone } from './simulatedPhone';

const MAX_TAP_DISTANCE_PIXELS = 10;

function createRootIn(parent: HTMLElement, className: string): Root {
  const container = parent.appendChild(Object.assign(document.createElement('div'), { className }));
  // An error that a boundary catches must still fail a screenshot or a browser flow.
  return createRoot(container, { onCaughtError: (error) => reportError(error) });
}

/** react-native-web always reports a font scale of 1. reactNative.js applies each text's own limit. */
function emulateFontScale(fontScale: number): void {
  const setFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}

/** A browser scrolls even a clipped view to reveal a focused control, which would displace a sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

/** A mouse drag ends with a click, whereas on a phone a swipe cancels the press. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  const stopDragClick = (event: MouseEvent): void => {
    const distancePixels = Math.hypot(event.x - start.x, event.y - start.y);
    // detail is 0 for a click from the keyboard.
    if (event.detail > 0 && distancePixels > MAX_TAP_DISTANCE_PIXELS) event.stopPropagation();
  };
  document.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  document.addEventListener('click', stopDragClick, { capture: true });
}

const parameters = new URLSearchParams(window.parent.location.search);
const scenarioId = parameters.get('scenario');
const scenario = scenarioId === null ? null : getScenario(scenarioId);

document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
suppressClickAfterDrag();
emulateFontScale(Number(parameters.get('fontScale') ?? 1));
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
