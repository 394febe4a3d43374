/** 32 MB, the size from which the allocator returns freed memory to the operating system. */
const PAGE_BITS = 23;
const PAGE_LENGTH = 1 << PAGE_BITS;
const OFFSET_MASK = PAGE_LENGTH - 1;
const INITIAL_LENGTH = 64;

/** A list of integers outside the JavaScript heap. Beyond its first page, it grows without copying. */
export class Int32List {
  length = 0;
  private capacity = INITIAL_LENGTH;
  private readonly pages = [new Int32Array(INITIAL_LENGTH)];

  push(value: number): void {
    if (this.length === this.capacity) this.increaseCapacity();
    this.pages[this.length >>> PAGE_BITS][this.length & OFFSET_MASK] = value;
    this.length++;
  }

  get(index: number): number {
    return this.pages[index >>> PAGE_BITS][index & OFFSET_MASK];
  }

  toArray(): Int32Array {
    const values = new Int32Array(this.length);
    this.pages.forEach((page, pageIndex) => {
      const start = pageIndex * PAGE_LENGTH;
      values.set(page.subarray(0, this.length - start), start);
    });
    return values;
  }

  private increaseCapacity(): void {
    if (this.capacity >= PAGE_LENGTH) {
      this.pages.push(new Int32Array(PAGE_LENGTH));
      this.capacity += PAGE_LENGTH;
      return;
    }
    this.capacity *= 2;
    const firstPage = new Int32Array(this.capacity);
    firstPage.set(this.pages[0]);
    this.pages[0] = firstPage;
  }
}
