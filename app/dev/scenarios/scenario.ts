import type { TFunction } from 'i18next';
import type { RootStackParamList } from '../../src/navigation/routes/paramLists';
import type { AppRuntime } from '../../src/runtime';
import type { AppStorage } from '../../src/storage/appStorage';
import type { FakeServiceOptions, FakeServices } from '../fakes/createFakeServices';

/** The whole accessible name, placeholder or text of a visible element, or a pattern for it. */
export type ElementName = string | RegExp;

/** Each step waits for its element, and takes the last one when several match. */
export interface ScenarioUser {
  waitForElement: (name: ElementName) => Promise<HTMLElement>;
  pressElement: (name: ElementName) => Promise<void>;
  typeText: (name: ElementName, text: string) => Promise<void>;
  dragElement: (name: ElementName, offset: { x: number; y: number }) => Promise<void>;
  scrollToElement: (name: ElementName) => Promise<void>;
}

export interface ScenarioContext {
  services: FakeServices;
  runtime: AppRuntime;
  user: ScenarioUser;
  /** Translates to the language in which the scenario runs. */
  t: TFunction;
}

export type RootRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** One state of the real screens, on fake services and fixtures. Its functions run in the order below. */
export interface Scenario extends Omit<FakeServiceOptions, 'connection'> {
  name: string;
  /** The screen on which the app opens. Default: the map. */
  route?: RootRoute;
  setUpServices?: (services: FakeServices) => void;
  seedStorage?: (storage: AppStorage) => unknown;
  runSteps?: (context: ScenarioContext) => Promise<unknown>;
}
