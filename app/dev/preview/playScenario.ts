import { fireEvent, screen, waitFor } from '@testing-library/dom';
import { userEvent } from '@testing-library/user-event';
import type { ElementName, Scenario, ScenarioUser } from '../scenarios/scenario';
import { areMapsIdle } from './map/mountedMaps';
import type { SimulatedPhone } from './simulatedPhone';

/** Longer than the 14 s of retries before "Live data unavailable". */
const STEP_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;
const DRAG_STEP_COUNT = 6;
const REQUIRED_IDLE_CHECK_COUNT = 7;

function getVisibleElement(name: ElementName): HTMLElement {
  // Collapsing whitespace would replace the no-break spaces of French text.
  const options = { collapseWhitespace: false };
  const element = [
    ...screen.queryAllByText(name, options),
    ...screen.queryAllByLabelText(name, options),
    ...screen.queryAllByPlaceholderText(name, options),
  ].findLast((match) => match.checkVisibility() && !match.closest('[aria-hidden="true"]'));
  if (!element) throw new Error(`No visible element is named ${String(name)}`);
  return element;
}

function waitForElement(name: ElementName): Promise<HTMLElement> {
  return waitFor(() => getVisibleElement(name), { timeout: STEP_TIMEOUT_MS, onTimeout: (error) => error });
}

async function dragElement(name: ElementName, offset: { x: number; y: number }): Promise<void> {
  await waitUntilIdle();
  const element = await waitForElement(name);
  const { x, y } = element.getBoundingClientRect();
  const getPointer = (step: number): PointerEventInit => ({
    pointerId: 1,
    pointerType: 'mouse',
    buttons: 1,
    clientX: x + (offset.x * step) / DRAG_STEP_COUNT,
    clientY: y + (offset.y * step) / DRAG_STEP_COUNT,
  });

  fireEvent.pointerDown(element, getPointer(0));
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    fireEvent.pointerMove(element, getPointer(step));
    await new Promise(requestAnimationFrame);
  }
  fireEvent.pointerUp(element, getPointer(DRAG_STEP_COUNT));
}

const user: ScenarioUser = {
  waitForElement,
  pressElement: async (name) => userEvent.click(await waitForElement(name), { pointerEventsCheck: 0 }),
  typeText: async (name, text) => userEvent.type(await waitForElement(name), text, { pointerEventsCheck: 0 }),
  dragElement,
  scrollToElement: async (name) => (await waitForElement(name)).scrollIntoView({ block: 'center' }),
};

async function waitUntilIdle(): Promise<void> {
  let previousHtml = '';
  for (let idleCheckCount = 0; idleCheckCount < REQUIRED_IDLE_CHECK_COUNT;) {
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), IDLE_CHECK_INTERVAL_MS));
    const html = document.body.innerHTML;
    idleCheckCount = html === previousHtml && areMapsIdle() ? idleCheckCount + 1 : 0;
    previousHtml = html;
  }
}

/** Sets `data-scenario-finished` on the body once the screen is ready for a screenshot, or a step has failed. */
export async function playScenario(scenario: Scenario, phone: SimulatedPhone): Promise<void> {
  const runtime = phone.runtime.get();
  try {
    await scenario.runSteps?.({ services: phone.services, runtime, user, t: runtime.i18n.t });
    // A phone draws no focus ring around a pressed control.
    document.querySelector<HTMLElement>(':focus:not(input)')?.blur();
    await waitUntilIdle();
  } finally {
    document.body.toggleAttribute('data-scenario-finished', true);
  }
}
