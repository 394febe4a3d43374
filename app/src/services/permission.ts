/** After `denied` the app may ask again. Only the system settings can change `blocked`. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
}
