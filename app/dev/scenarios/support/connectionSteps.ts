import type { FakeServices } from '../../fakes/createFakeServices';
import type { ElementName, ScenarioContext } from '../scenario';

/** The app refreshes its data when it returns to the foreground. */
export function triggerRefresh({ isInForeground }: FakeServices): void {
  isInForeground.set(false);
  isInForeground.set(true);
}

export function failNextRefresh(services: FakeServices): void {
  services.backend.setFailure('serverError');
  triggerRefresh(services);
}

/** Waits for `loadedElementName`, fails the next refresh, and waits for the "Reconnecting" banner. */
export async function failRefreshAfterLoad(
  { user, services, t }: ScenarioContext,
  loadedElementName: ElementName,
): Promise<void> {
  await user.waitForElement(loadedElementName);
  failNextRefresh(services);
  await user.waitForElement(t('general.liveData.reconnecting'));
}

export async function disconnectAfterLoad(
  { user, services }: ScenarioContext,
  loadedElementName: ElementName,
): Promise<void> {
  await user.waitForElement(loadedElementName);
  services.connectivity.isOnline.set(false);
}
