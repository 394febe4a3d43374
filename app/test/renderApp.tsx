import type { InitialState } from '@react-navigation/native';
import { App } from '../src/App';
import type { TabParamList } from '../src/navigation/routes/paramLists';
import { renderRoot, type RenderOptions, type TestApp } from './renderWithRuntime';

/** Renders the whole app on fake services, real SQL and the fixtures' backend. */
export function renderApp({
  initialState,
  ...options
}: RenderOptions & { initialState?: InitialState } = {}): Promise<TestApp> {
  return renderRoot((runtime) => <App runtime={runtime} initialState={initialState} />, options);
}

/** Starts on the tab `screen`, which receives `params`. */
export function renderTab(screen: keyof TabParamList, options: RenderOptions = {}, params?: object) {
  return renderApp({ ...options, initialState: { routes: [{ name: 'Tabs', params: { screen, params } }] } });
}
