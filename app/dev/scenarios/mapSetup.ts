import type { MapSelection } from '../../src/navigation/routes/paramLists';
import type { FakeServices } from '../fakes/createFakeServices';
import type { RootRoute } from './scenario';

export function getMapRoute(selection: MapSelection): RootRoute {
  return { name: 'Tabs', params: { screen: 'Map', params: { selection } } };
}

/** The return to the foreground makes the app refresh at once. */
export function failNextRefresh({ backend, isInForeground }: FakeServices): void {
  backend.setFailure('serverError');
  isInForeground.set(false);
  isInForeground.set(true);
}
