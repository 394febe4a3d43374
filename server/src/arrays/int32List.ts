const INITIAL_CAPACITY = 64;

/** A growable list of integers that takes 4 bytes an entry, outside the JavaScript heap. */
export class Int32List {
  length = 0;
  private values = new Int32Array(INITIAL_CAPACITY);

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new Int32Array(this.length * 2);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  get(index: number): number {
    return this.values[index];
  }

  toArray(): Int32Array {
    return this.values.slice(0, this.length);
  }
}
