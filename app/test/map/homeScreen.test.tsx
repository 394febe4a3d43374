import { screen } from '@testing-library/react-native';
import { STOPS } from '../../dev/fixtures/stops';
import { renderApp } from '../renderApp';

it('credits the base map', async () => {
  await renderApp();

  expect(screen.getByText('© OpenMapTiles © OpenStreetMap contributors')).toBeOnTheScreen();
});

it("lists the stops around the centre of the map, not around the rider's position", async () => {
  const app = await renderApp({ locationPermission: 'granted' });

  await app.services.map.moveCamera({ center: STOPS.gentZuid, zoom: 15 });
  await app.advanceTime();

  expect(await screen.findByRole('button', { name: 'Gent Zuid' })).toBeOnTheScreen();
});
