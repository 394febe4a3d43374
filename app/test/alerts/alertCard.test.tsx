import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../dev/fixtures/alerts';
import { renderApp } from '../renderApp';

function renderFrenchAlert() {
  const alert = buildAlert({
    header: { fr: 'Travaux' },
    description: { fr: 'Le bus est dévié.' },
    effect: 'DETOUR',
  });
  const initialState = { routes: [{ name: 'Tabs', params: { screen: 'Disruptions' } }] };
  return renderApp({ data: { alerts: [alert] }, initialState });
}

describe("an English rider's card of an alert that has only French text", () => {
  it.each([
    ['the French description', 'Le bus est dévié.'],
    ['the name of that language', 'In French'],
    ['the effect in English', 'Detour'],
  ])('shows %s', async (_, expectedText) => {
    await renderFrenchAlert();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
