import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { STOPS } from '../../dev/fixtures/stops';
import { pressByLabel } from '../userActions';
import { renderStopSheet } from './renderMap';

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
const queryStopTitle = () => screen.queryByRole('heading', { name: STOPS.central.localName });

it('closes the Stop sheet', async () => {
  await renderStopSheet();

  await pressBackButton();

  expect(queryStopTitle()).toBeNull();
});

it('returns from a vehicle to its stop', async () => {
  const app = await renderStopSheet();
  await pressByLabel(app, /^Train IC, .*Oostende/);

  await pressBackButton();

  expect(queryStopTitle()).toBeOnTheScreen();
});
