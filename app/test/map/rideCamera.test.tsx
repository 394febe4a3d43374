import { screen } from '@testing-library/react-native';
import { renderRide } from '../ride/renderRide';
import { pressByLabel } from '../userActions';

it('has no button over the map while the camera follows the ride', async () => {
  await renderRide();

  expect(screen.queryByLabelText('Centre on my ride')).toBeNull();
});

it('returns to the ride from where the rider has panned', async () => {
  const app = await renderRide();
  const rideCamera = app.services.map.getCamera();
  await app.services.map.moveCamera({ center: { lat: 50.82, lon: 4.37 }, zoom: 14 });

  await pressByLabel(app, 'Centre on my ride');

  expect(app.services.map.getCamera()).toEqual(rideCamera);
});
