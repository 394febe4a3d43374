import NetInfo from '@react-native-community/netinfo';
import { atom, type ReadableAtom } from 'nanostores';
import type { ConnectivityService } from '../services/appServices';

export function createNativeConnectivity(isInForeground: ReadableAtom<boolean>): ConnectivityService {
  // The library's reachability probe would call a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = atom(true);
  // isConnected is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) => isOnline.set(isConnected !== false));

  async function refreshStatus(): Promise<void> {
    await NetInfo.refresh();
  }

  // iOS sends no network changes to a suspended app.
  isInForeground.listen((isActive) => {
    if (isActive) void refreshStatus();
  });

  return { isOnline, refreshStatus };
}
