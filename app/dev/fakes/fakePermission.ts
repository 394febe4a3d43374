import type { PermissionService, PermissionStatus } from '../../src/services/permission';

export class FakePermission implements PermissionService {
  /** What the rider chooses in the system prompt. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;

  constructor(public permission: PermissionStatus = 'undetermined') {}

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.getPermission();
  }
}
