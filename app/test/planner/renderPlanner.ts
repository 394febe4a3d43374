import { getDefaultNormalizer, screen } from '@testing-library/react-native';
import type { Itinerary } from '@transit/core';
import { GENT_TO_LOUISE } from '../../dev/fixtures/journeys';
import type { JourneyForm } from '../../src/features/planner';
import { renderTab } from '../renderApp';
import type { RenderOptions, TestApp } from '../renderWithRuntime';
import { pressControl } from '../userActions';

export const REFRESH_INTERVAL_MS = 20_000;
const RESULT_CARD_LABEL = /^\d\d:\d\d – /;

export function renderPlanner(form: JourneyForm = GENT_TO_LOUISE, options: RenderOptions = {}) {
  return renderTab('Plan', options, { screen: 'Planner', params: form });
}

/** Plans, with `itinerary` as the only result, and opens it. */
export async function renderItinerary(itinerary: Itinerary, form: JourneyForm = GENT_TO_LOUISE) {
  const app = await renderPlanner(form, { data: { itineraries: [itinerary] } });
  await pressControl(app, RESULT_CARD_LABEL);
  return app;
}

/** Serves `itinerary` and waits for the next refresh. */
export function refreshItinerary(app: TestApp, itinerary: Itinerary) {
  app.backend.data.itineraries = [itinerary];
  return app.advanceTime(REFRESH_INTERVAL_MS);
}

export function getResultLabels(): string[] {
  return screen
    .queryAllByLabelText(RESULT_CARD_LABEL)
    .map(({ props }) => getDefaultNormalizer()(props.accessibilityLabel));
}

export function getLastPlanQuery(app: TestApp) {
  return Object.fromEntries(app.backend.getRequests('plan').at(-1).searchParams);
}
