import type { BoundingBox } from '@transit/core';
import Flatbush from 'flatbush';

/** A spatial index over objects. One without bounds is never found. */
export class BoundsIndex<Item extends { bounds: BoundingBox | null }> {
  private readonly items: (Item & { bounds: BoundingBox })[];
  /** Absent without items, because Flatbush needs at least one. */
  private readonly tree: Flatbush | undefined;

  constructor(items: readonly Item[]) {
    this.items = items.filter((item): item is Item & { bounds: BoundingBox } => item.bounds !== null);
    if (this.items.length === 0) return;
    this.tree = new Flatbush(this.items.length);
    for (const { bounds } of this.items) this.tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
    this.tree.finish();
  }

  findIntersecting({ west, south, east, north }: BoundingBox): Item[] {
    return this.tree?.search(west, south, east, north).map((index) => this.items[index]) ?? [];
  }
}
