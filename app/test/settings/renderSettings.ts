import { renderApp } from '../renderApp';
import type { RenderOptions, TestApp } from '../renderWithRuntime';
import { pressControl } from '../userActions';

/** Opens Settings above the map. */
export function renderSettings(options: RenderOptions = {}) {
  return renderApp({ ...options, initialState: { routes: [{ name: 'Tabs' }, { name: 'Settings' }] } });
}

export async function chooseSetting(app: TestApp, rowTitle: string, choiceTitle: string) {
  await pressControl(app, new RegExp(`^${rowTitle}, `));
  await pressControl(app, new RegExp(`^${choiceTitle}`), 'radio');
}

export async function deleteAllData(app: TestApp) {
  await pressControl(app, 'Delete all local data');
  await pressControl(app, 'Delete everything');
}
