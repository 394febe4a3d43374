import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { FakeBackend } from '../dev/fakes/backend/fakeBackend';
import type { FakeServiceOptions } from '../dev/fakes/createFakeServices';
import type { AppRuntime } from '../src/runtime';
import { RuntimeProvider } from '../src/RuntimeProvider';
import type { AppStorage } from '../src/storage/appStorage';
import { createTestRuntime } from './support/createTestRuntime';
import { createTestServices, type TestServices } from './support/createTestServices';
import './support/mockLayout';

/** A response causes a render, whose effects start the next request. Each round completes one such step. */
const SETTLE_ROUND_COUNT = 4;

export interface RenderOptions extends FakeServiceOptions {
  /** Runs before the runtime starts. */
  setUpServices?: (services: TestServices) => void;
  /** Runs before the first render. */
  seedStorage?: (storage: AppStorage) => unknown;
}

export interface TestApp {
  services: TestServices;
  backend: FakeBackend;
  runtime: AppRuntime;
  /** Unmounts, then starts a new runtime on the same databases and services. */
  restartApp(): Promise<void>;
  /** Runs the timers of `durationMs`, then lets pending requests and renders finish. */
  advanceTime(durationMs?: number): Promise<void>;
  setIsOnline(isOnline: boolean): Promise<void>;
  setIsInForeground(isInForeground: boolean): Promise<void>;
}

async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

async function actAndSettle(action: () => void) {
  await act(action);
  await advanceTime();
}

export async function renderRoot(
  createRoot: (runtime: AppRuntime) => ReactElement,
  { setUpServices, seedStorage, ...serviceOptions }: RenderOptions,
): Promise<TestApp> {
  const services = await createTestServices(serviceOptions);
  setUpServices?.(services);

  async function mountApp() {
    await render(<SafeAreaProvider>{createRoot(app.runtime)}</SafeAreaProvider>);
    await advanceTime();
  }

  const app: TestApp = {
    services,
    backend: services.backend,
    runtime: createTestRuntime(services),
    async restartApp() {
      await screen.unmount();
      app.runtime = createTestRuntime(services);
      await mountApp();
    },
    advanceTime,
    setIsOnline: (isOnline) => actAndSettle(() => services.connectivity.isOnline.set(isOnline)),
    setIsInForeground: (isInForeground) => actAndSettle(() => services.isInForeground.set(isInForeground)),
  };

  await seedStorage?.(app.runtime.storage);
  await mountApp();
  return app;
}

/** Renders `element` with services, storage, API and translations, but without the app's screens. */
function renderWithRuntime(element: ReactElement, options: RenderOptions = {}): Promise<TestApp> {
  return renderRoot(
    (runtime) => (
      <RuntimeProvider runtime={runtime}>
        <NavigationContainer>{element}</NavigationContainer>
      </RuntimeProvider>
    ),
    options,
  );
}

export async function renderHookWithRuntime<Result>(useHook: () => Result, options?: RenderOptions) {
  let result: Result;
  function HookHost() {
    result = useHook();
    return null;
  }
  return Object.assign(await renderWithRuntime(<HookHost />, options), { getResult: () => result });
}
