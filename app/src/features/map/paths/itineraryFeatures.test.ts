import { ITINERARIES } from '../../../../dev/fixtures/itineraries';
import { THEMES } from '../../../ui';
import { buildItineraryFeatures } from './itineraryFeatures';

it('turns the names at both ends of Gent to Brussels towards the centre of the view', () => {
  const features = buildItineraryFeatures(
    { itinerary: ITINERARIES.atRisk, routes: [], stops: [] },
    THEMES.light,
    'en',
  );

  const stops = features.map(({ properties }) => properties).filter(({ part }) => part === 'stop');

  expect([stops[0], stops.at(-1)]).toMatchObject([{ isEastOfCenter: false }, { isEastOfCenter: true }]);
});
