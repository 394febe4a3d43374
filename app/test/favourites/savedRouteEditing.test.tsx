import { fireEvent, screen } from '@testing-library/react-native';
import { GENT_TO_LOUISE } from '../../dev/fixtures/journeys';
import type { AppStorage } from '../../src/storage/appStorage';
import { renderPlanner } from '../planner/renderPlanner';
import { pressControl } from '../userActions';
import { chooseMenuAction, getCardTitles, renderFavourites } from './renderFavourites';

function saveRoute({ savedRoutes }: AppStorage) {
  savedRoutes.addItem({ ...GENT_TO_LOUISE, label: 'Home' });
}

function saveThirtyRoutes({ savedRoutes }: AppStorage) {
  for (let index = 0; index < 30; index++) {
    const origin = {
      type: 'address',
      name: 'Veldstraat',
      municipality: 'Gent',
      lat: 51,
      lon: index,
    } as const;
    savedRoutes.addItem({ origin, destination: GENT_TO_LOUISE.destination, label: `Route ${index}` });
  }
}

describe('a saved route', () => {
  it('is renamed from its menu', async () => {
    const app = await renderFavourites({ seedStorage: saveRoute });

    await chooseMenuAction(app, 'Home', 'Rename');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Office');
    await pressControl(app, 'Save');

    expect(getCardTitles()).toEqual(['Office']);
  });

  it('is deleted from its menu', async () => {
    const app = await renderFavourites({ seedStorage: saveRoute });

    await chooseMenuAction(app, 'Home', 'Delete');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('is refused with the limit when 30 are saved', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { seedStorage: saveThirtyRoutes });

    await pressControl(app, 'Save this route');

    expect(screen.getByText(/^You have 30 saved routes/)).toBeOnTheScreen();
  });
});
