import { locationModule, permissionsModule } from '../../test/support/stubNativeModules';
import { Platform } from 'react-native';
import { createNativeLocation } from './nativeLocation';

const NOW_MS = Date.parse('2026-03-24T17:36:00+01:00');
const createLocation = () => createNativeLocation({ getEpochMs: () => NOW_MS });

/** On Android the rider chooses "Approximate", which leaves the fine permission denied. */
function mockPrompt(status: string) {
  permissionsModule.check.mockResolvedValue('denied');
  permissionsModule.request.mockResolvedValue(status);
  permissionsModule.requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': status,
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
  });
}

function emitPosition({ ageMs, accuracy = 12 }: { ageMs: number; accuracy?: number }) {
  const timestamp = (NOW_MS - ageMs) / Platform.select({ ios: 1000, default: 1 });
  const [onUpdate] = locationModule.onUpdate.mock.lastCall;
  onUpdate({ coords: { latitude: 50.84, longitude: 4.35, accuracy }, timestamp });
}

it('reports the permission as undetermined before the first prompt', async () => {
  mockPrompt('granted');

  expect(await createLocation().getPermission()).toBe('undetermined');
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the prompt result %s as %s', async (nativeStatus, expectedStatus) => {
  mockPrompt(nativeStatus);

  expect(await createLocation().requestPermission()).toBe(expectedStatus);
});

it('remembers that the permission is blocked when a later check only says denied', async () => {
  mockPrompt('blocked');
  const location = createLocation();

  await location.requestPermission();

  expect(await location.getPermission()).toBe('blocked');
});

it('does not prompt when the permission is already granted', async () => {
  mockPrompt('denied');
  permissionsModule.check.mockResolvedValue('granted');

  expect(await createLocation().requestPermission()).toBe('granted');
});

describe('while watching', () => {
  const listener = jest.fn();
  let stopWatching: () => void;

  beforeEach(() => {
    stopWatching = createLocation().watchPosition(listener);
    listener.mockClear();
  });
  afterEach(() => stopWatching());

  it('reports a recent position', () => {
    emitPosition({ ageMs: 1000 });

    expect(listener).toHaveBeenCalledWith({ lat: 50.84, lon: 4.35, accuracyMeters: 12 });
  });

  it('ignores a last known position that is an hour old', () => {
    emitPosition({ ageMs: 3_600_000 });

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    { accuracy: 12, expectedCallCount: 0 },
    { accuracy: 2000, expectedCallCount: 1 },
  ])(
    'reports a position of 10 minutes ago only if it is approximate: $accuracy m',
    ({ accuracy, expectedCallCount }) => {
      emitPosition({ ageMs: 600_000, accuracy });

      expect(listener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('stops the native updates when the watch ends', () => {
    stopWatching();

    expect(locationModule.stop).toHaveBeenCalled();
  });
});
