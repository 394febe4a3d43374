import { atom, type ReadableAtom } from 'nanostores';
import type { LocationService, Position } from './location';
import type { PermissionStatus } from './permission';

const FIRST_POSITION_TIMEOUT_MS = 10_000;

/** Holds the position in memory, and receives updates only while the app is in the foreground. */
export class LocationTracker {
  readonly permission = atom<PermissionStatus>('undetermined');
  readonly position = atom<Position | null>(null);
  private stopUpdates: (() => void) | null = null;
  /** False while `position` dates from before the current updates began. */
  private isPositionCurrent = false;

  constructor(private readonly location: LocationService) {}

  /** Returns the function that stops the tracker. */
  start(isInForeground: ReadableAtom<boolean>): () => void {
    const unsubscribe = isInForeground.subscribe((isActive) => {
      if (!isActive) return this.stopWatching();
      // The rider may have changed the permission in the system settings.
      void this.location.getPermission().then((permission) => {
        if (isInForeground.get()) this.applyPermission(permission);
      });
    });
    return () => {
      unsubscribe();
      this.stopWatching();
    };
  }

  /** Asks for the permission if needed. Gives null after a refusal or when no position arrives in time. */
  readonly requestPosition = async (): Promise<Position | null> => {
    this.applyPermission(await this.location.requestPermission());
    if (this.permission.get() !== 'granted') return null;
    return this.isPositionCurrent ? this.position.get() : this.waitForPosition();
  };

  private applyPermission(permission: PermissionStatus): void {
    this.permission.set(permission);
    if (permission === 'granted') {
      this.startWatching();
    } else {
      this.stopWatching();
      this.position.set(null);
    }
  }

  private startWatching(): void {
    this.stopUpdates ??= this.location.watchPosition((position) => {
      this.isPositionCurrent = true;
      this.position.set(position);
    });
  }

  private stopWatching(): void {
    this.stopUpdates?.();
    this.stopUpdates = null;
    this.isPositionCurrent = false;
  }

  private waitForPosition(): Promise<Position | null> {
    return new Promise((resolve) => {
      const resolvePosition = (position: Position | null): void => {
        clearTimeout(timeoutId);
        unsubscribe();
        resolve(position);
      };
      const timeoutId = setTimeout(() => resolvePosition(null), FIRST_POSITION_TIMEOUT_MS);
      const unsubscribe = this.position.listen(resolvePosition);
    });
  }
}
