import { keepAwakeModule, localizeModule, netInfoModule } from '../../test/support/stubNativeModules';
import { Appearance, AppState, DeviceEventEmitter, Platform, Share, type AppStateStatus } from 'react-native';
import { createNativeServices } from './createNativeServices';
import { nativeMapService } from './map/nativeMapService';

jest.mock('react-native-nitro-modules', () => require('../../test/support/mockNitroModules'));

const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue(Response.json({ places: [], stops: [], routes: [] }));

async function createServices() {
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'nl-BE' }]);
  netInfoModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const services = createNativeServices('https://backend.invalid', nativeMapService);
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

async function setAppState(state: AppStateStatus) {
  const [[, listener]] = jest.mocked(AppState.addEventListener).mock.calls;
  listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

describe('connectivity', () => {
  it('sends no reachability request', async () => {
    await createServices();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it.each([
    [false, false],
    [null, true],
  ])('reads isConnected %s as isOnline %s', async (isConnected, expectedIsOnline) => {
    const { connectivity } = await createServices();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

    expect(connectivity.isOnline.get()).toBe(expectedIsOnline);
  });

  it('notices a connection that was lost while the app was suspended', async () => {
    const { connectivity } = await createServices();
    await setAppState('background');
    netInfoModule.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

    await setAppState('active');

    expect(connectivity.isOnline.get()).toBe(false);
  });
});

it.each([
  ['inactive', true],
  ['background', false],
] as const)('reads the app state %s as isInForeground %s', async (state, expectedIsInForeground) => {
  const { isInForeground } = await createServices();

  await setAppState(state);

  expect(isInForeground.get()).toBe(expectedIsInForeground);
});

it('follows a system language that changed while the app was in the background', async () => {
  const { systemLanguageTag } = await createServices();
  await setAppState('background');
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'fr-BE' }]);

  await setAppState('active');

  expect(systemLanguageTag.get()).toBe('fr-BE');
});

it('searches places on the backend without cookies', async () => {
  const { placeSearch } = await createServices();

  await placeSearch.searchPlaces('Ath', 'fr', new AbortController().signal);

  expect(fetchMock).toHaveBeenCalledWith(
    'https://backend.invalid/places?q=Ath&lang=fr',
    expect.objectContaining({ credentials: 'omit' }),
  );
});

it('can follow a ride in the background only on Android', async () => {
  const { notifications } = await createServices();

  expect(notifications.canRunInBackground).toBe(Platform.OS === 'android');
});

it('creates version 4 UUIDs', async () => {
  const { createId } = await createServices();

  expect(createId()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f-]{21}$/);
});

it.each([
  [true, keepAwakeModule.activate],
  [false, keepAwakeModule.deactivate],
])('passes setKeepAwake(%s) to the native module', async (isKeptAwake, expectedMethod) => {
  const { setKeepAwake } = await createServices();

  setKeepAwake(isKeptAwake);

  expect(expectedMethod).toHaveBeenCalledTimes(1);
});

it.each([
  ['system', 'auto'],
  ['dark', 'dark'],
] as const)('sets the appearance %s as the colour scheme %s', async (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { setAppearance } = await createServices();

  setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedColorScheme);
});

it('treats a dismissed share sheet as no error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const { shareText } = await createServices();

  await expect(shareText('17:54 Gent-Sint-Pieters')).resolves.toBeUndefined();
});
