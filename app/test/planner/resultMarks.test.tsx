import { screen } from '@testing-library/react-native';
import { GENT_TO_LOUISE } from '../../dev/fixtures/journeys';
import { buildItineraryToLeuven, PLANNER_ITINERARIES } from '../../dev/fixtures/plannerItineraries';
import { getResultLabels, renderPlanner } from './renderPlanner';

describe('a result card', () => {
  it('says that one of its legs has an alert', async () => {
    await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [PLANNER_ITINERARIES.threeVehicles] } });

    expect(getResultLabels()).toEqual([expect.stringContaining('Disruption on this journey')]);
  });

  it('marks the last connection', async () => {
    const itineraries = [buildItineraryToLeuven(23), buildItineraryToLeuven(24, true)];

    await renderPlanner(GENT_TO_LOUISE, { data: { itineraries } });

    expect(screen.getAllByText('Last one tonight')).toHaveLength(1);
  });
});
