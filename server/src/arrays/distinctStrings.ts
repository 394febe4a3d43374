/** Stores each distinct string once. */
export class DistinctStrings {
  readonly values: string[] = [];
  private readonly indexByValue = new Map<string, number>();

  /** Returns the index of `value`, which equal strings share. */
  add(value: string): number {
    const storedIndex = this.indexByValue.get(value);
    if (storedIndex !== undefined) return storedIndex;
    // V8 keeps a whole text alive for as long as a substring of it; a copy does not.
    const copy = structuredClone(value);
    this.indexByValue.set(copy, this.values.length);
    return this.values.push(copy) - 1;
  }
}
