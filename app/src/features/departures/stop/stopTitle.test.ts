import { STOPS } from '../../../../dev/fixtures/stops';
import { getStopTitle } from './stopTitle';

it.each([
  { language: 'nl', title: 'Brussel-Centraal', subtitle: 'Bruxelles-Central' },
  { language: 'fr', title: 'Bruxelles-Central', subtitle: 'Brussel-Centraal' },
  { language: 'en', title: 'Bruxelles-Central / Brussel-Centraal', subtitle: undefined },
] as const)('gives a Brussels station both its names in $language', ({ language, ...expected }) => {
  expect(getStopTitle(STOPS.central, language)).toEqual(expected);
});

it('shows a translation as the subtitle, never as the title', () => {
  expect(getStopTitle(STOPS.gentSintPieters, 'fr')).toEqual({
    title: 'Gent-Sint-Pieters',
    subtitle: 'Gand-Saint-Pierre',
  });
});
