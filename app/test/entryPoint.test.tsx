import './support/mockLayout';
import { localizeModule, netInfoModule, permissionsModule } from './support/stubNativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import notifyKit from 'react-native-notify-kit';
import initSqlJs from 'sql.js';
import { name as appName } from '../app.json';
import { FakeDatabases } from '../dev/fakes/fakeDatabases';
import { setNitroDatabases } from './support/mockNitroModules';

jest.mock('react-native-nitro-modules', () => require('./support/mockNitroModules'));
jest.unmock('react-native-svg');

/** On a cold cache, requiring index.js transforms the whole app. */
const IMPORT_TIMEOUT_MS = 300_000;

/** Runs index.js as Android does for a notification event, with no screen, and records its calls. */
async function runEntryPoint() {
  setNitroDatabases(new FakeDatabases(await initSqlJs()));
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'fr-BE' }]);
  netInfoModule.getCurrentState.mockResolvedValue({ isConnected: true });
  permissionsModule.check.mockResolvedValue('blocked');
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerForegroundService = jest.spyOn(notifyKit, 'registerForegroundService');
  const onBackgroundEvent = jest.spyOn(notifyKit, 'onBackgroundEvent');

  require('../index');
  await jest.advanceTimersByTimeAsync(100);

  return {
    componentProviders: Object.fromEntries(registerComponent.mock.calls),
    requestedUrls: fetchMock.mock.calls.map(([url]) => url),
    hasForegroundService: registerForegroundService.mock.calls.length > 0,
    hasBackgroundHandler: onBackgroundEvent.mock.calls.length > 0,
  };
}

let entryPoint: Awaited<ReturnType<typeof runEntryPoint>>;

beforeAll(async () => {
  entryPoint = await runEntryPoint();
}, IMPORT_TIMEOUT_MS);

it('registers the foreground service only on Android', () => {
  expect(entryPoint.hasForegroundService).toBe(Platform.OS === 'android');
});

it('handles notification events before any screen is mounted', () => {
  expect(entryPoint.hasBackgroundHandler).toBe(true);
});

it('starts the runtime on the dev server in a debug bundle', () => {
  expect(entryPoint.requestedUrls).toEqual(['http://localhost:3000/operators']);
});

it("registers a root component that renders the app on the phone's services", async () => {
  const Root = entryPoint.componentProviders[appName]();

  await render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByRole('tab', { name: 'Carte' })).toBeSelected();
});
