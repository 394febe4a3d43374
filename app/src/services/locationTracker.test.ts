import { atom } from 'nanostores';
import { FakeLocation, GRAND_PLACE_POSITION } from '../../dev/fakes/fakeLocation';
import { LocationTracker } from './locationTracker';
import type { PermissionStatus } from './permission';

const GENT_POSITION = { lat: 51.0359, lon: 3.7107, accuracyMeters: 10 };

async function startTracker(permission: PermissionStatus) {
  const location = new FakeLocation(permission);
  const tracker = new LocationTracker(location);
  const isInForeground = atom(false);
  tracker.start(isInForeground);

  async function setIsInForeground(value: boolean) {
    isInForeground.set(value);
    await jest.advanceTimersByTimeAsync(0);
  }

  await setIsInForeground(true);
  return { location, tracker, setIsInForeground };
}

it('does not prompt at start-up', async () => {
  const { location } = await startTracker('undetermined');

  expect(location.promptCount).toBe(0);
});

it.each([
  ['granted', GRAND_PLACE_POSITION],
  ['denied', null],
] as const)('locates according to the prompt result %s', async (promptResult, expectedPosition) => {
  const { location, tracker } = await startTracker('undetermined');
  location.promptResult = promptResult;

  expect(await tracker.requestPosition()).toEqual(expectedPosition);
});

it.each([
  [9_000, GENT_POSITION],
  [10_000, null],
])('waits less than 10 s for a first position that takes %d ms', async (fixDelayMs, expectedPosition) => {
  const { location, tracker } = await startTracker('undetermined');
  location.position.set(null);

  const position = tracker.requestPosition();
  await jest.advanceTimersByTimeAsync(fixDelayMs);
  location.position.set(GENT_POSITION);

  expect(await position).toEqual(expectedPosition);
});

it('receives no position in the background', async () => {
  const { location, tracker, setIsInForeground } = await startTracker('granted');
  await setIsInForeground(false);

  location.position.set(GENT_POSITION);

  expect(tracker.position.get()).toEqual(GRAND_PLACE_POSITION);
});

it('clears the position when the permission was revoked in the system settings', async () => {
  const { location, tracker, setIsInForeground } = await startTracker('granted');
  await setIsInForeground(false);
  location.permission = 'blocked';

  await setIsInForeground(true);

  expect(tracker.position.get()).toBeNull();
});
