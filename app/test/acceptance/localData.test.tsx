import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../dev/fixtures/alerts';
import { saveFavourites } from '../../dev/fixtures/savedData';
import { STOPS } from '../../dev/fixtures/stops';
import { getCardTitles, runAccessibilityAction } from '../favourites/renderFavourites';
import { renderSelection } from '../map/renderMap';
import { chooseSetting, deleteAllData, renderSettings } from '../settings/renderSettings';
import { pressControl } from '../userActions';

it('Add and delete a favourite', async () => {
  const app = await renderSelection({ type: 'stop', stopId: STOPS.poelaert.id });
  await pressControl(app, 'Add to favourites');
  await pressControl(app, 'Favourites', 'tab');
  expect(getCardTitles()).toEqual(['Poelaert']);

  await runAccessibilityAction(app, 'Poelaert', 'Delete');
  await app.restartApp();
  await pressControl(app, 'Favourites', 'tab');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

it('Language switch', async () => {
  const alert = buildAlert({
    header: { nl: 'Lift buiten dienst', fr: 'Ascenseur hors service' },
    stopIds: [STOPS.gentSintPieters.id],
  });
  const app = await renderSettings({ data: { alerts: [alert] } });

  await chooseSetting(app, 'Language', 'Français');
  await pressControl(app, 'Retour');
  await pressControl(app, 'Perturbations', 'tab');

  expect(screen.getByText('Ascenseur hors service')).toBeOnTheScreen();
  expect(screen.getByText('Gent-Sint-Pieters')).toBeOnTheScreen();
});

it('Data sources credited', async () => {
  const app = await renderSettings({ isOnline: false });

  await pressControl(app, /^Data sources/);

  expect(screen.getByLabelText(/^NMBS/)).toHaveTextContent(/Source: NMBS\/SNCB – Open Data.*CC BY 4\.0/);
  expect(screen.getByLabelText(/^STIB/)).toHaveTextContent(/Source: STIB\/MIVB – Open Data.*CC BY 4\.0/);
  expect(screen.getByLabelText(/^De Lijn/)).toHaveTextContent(/Source: De Lijn – Open Data.*CC BY 4\.0/);
  expect(screen.getByLabelText(/^TEC/)).toHaveTextContent(/Source: TEC – Open Data.*CC BY 4\.0/);
});

it('Delete all local data', async () => {
  const app = await renderSettings({ seedStorage: saveFavourites });

  await deleteAllData(app);
  await app.restartApp();
  await pressControl(app, 'Back');
  await pressControl(app, 'Favourites', 'tab');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});
