import type { PermissionStatus as NativeStatus } from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../services/permission';

interface NativePermission {
  checkStatus: () => Promise<NativeStatus>;
  showPrompt: () => Promise<NativeStatus>;
}

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function createPermissionService({ checkStatus, showPrompt }: NativePermission): PermissionService {
  // `checkStatus` gives "denied" also before the first prompt, and on Android also when blocked.
  let statusWhenDenied: PermissionStatus = 'undetermined';

  async function getPermission(): Promise<PermissionStatus> {
    const status = STATUS_BY_NATIVE_STATUS[await checkStatus()];
    return status === 'denied' ? statusWhenDenied : status;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    // Android would otherwise ask each time to replace an approximate position by a precise one.
    if ((await getPermission()) === 'granted') return 'granted';
    const status = STATUS_BY_NATIVE_STATUS[await showPrompt()];
    if (status !== 'granted') statusWhenDenied = status;
    return status;
  }

  return { getPermission, requestPermission };
}
