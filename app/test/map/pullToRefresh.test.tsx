import { act, screen } from '@testing-library/react-native';
import { renderStopSheet, renderStreetMap, renderVehicleSheet } from './renderMap';

it.each([
  { sheet: 'Stop', renderSheet: renderStopSheet, endpoint: 'departures' },
  { sheet: 'Nearby', renderSheet: renderStreetMap, endpoint: 'departures' },
  { sheet: 'Vehicle', renderSheet: renderVehicleSheet, endpoint: 'trip' },
] as const)('requests $endpoint again when the $sheet sheet is pulled', async ({ renderSheet, endpoint }) => {
  const app = await renderSheet();
  const previousRequestCount = app.backend.getRequests(endpoint).length;
  const [scrollView] = screen.container.queryAll(({ props }) => props.onRefresh !== undefined);

  await act(scrollView.props.onRefresh);
  await app.advanceTime();

  expect(app.backend.getRequests(endpoint).length).toBeGreaterThan(previousRequestCount);
});
