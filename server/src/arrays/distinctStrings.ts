/** Stores each distinct string once. */
export class DistinctStrings {
  readonly values: string[] = [];
  private readonly indexByValue = new Map<string, number>();

  /** Returns the index of `value`, which equal strings share. */
  add(value: string): number {
    const storedIndex = this.indexByValue.get(value);
    if (storedIndex !== undefined) return storedIndex;
    this.indexByValue.set(value, this.values.length);
    return this.values.push(value) - 1;
  }
}
