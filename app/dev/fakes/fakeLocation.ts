import { atom } from 'nanostores';
import type { LocationService, Position } from '../../src/services/location';
import { FakePermission } from './fakePermission';

export const GRAND_PLACE_POSITION: Position = { lat: 50.846731, lon: 4.352467, accuracyMeters: 12 };

export class FakeLocation extends FakePermission implements LocationService {
  /** null while the phone has no fix. */
  readonly position = atom<Position | null>(GRAND_PLACE_POSITION);

  watchPosition(listener: (position: Position) => void): () => void {
    return this.position.subscribe((position) => {
      if (position) listener(position);
    });
  }
}
