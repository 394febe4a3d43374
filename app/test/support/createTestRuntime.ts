import { createAppRuntime, type AppRuntime } from '../../src/runtime';
import type { AppServices } from '../../src/services/appServices';

let activeRuntime: AppRuntime | null = null;

function disposeActiveRuntime() {
  activeRuntime?.stopRuntime();
  activeRuntime = null;
}

afterEach(disposeActiveRuntime);

/** Ends the previous runtime first, as a restart of the app does. */
export function createTestRuntime(services: AppServices): AppRuntime {
  disposeActiveRuntime();
  activeRuntime = createAppRuntime(services);
  return activeRuntime;
}
