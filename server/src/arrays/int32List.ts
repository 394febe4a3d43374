const PAGE_BITS = 15;
const PAGE_LENGTH = 1 << PAGE_BITS;
const OFFSET_MASK = PAGE_LENGTH - 1;

/** A list of integers outside the JavaScript heap. It grows by pages, so growth never doubles its memory. */
export class Int32List {
  length = 0;
  private readonly pages: Int32Array[] = [];

  push(value: number): void {
    if ((this.length & OFFSET_MASK) === 0) this.pages.push(new Int32Array(PAGE_LENGTH));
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
}
