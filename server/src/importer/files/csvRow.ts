/** By column name. A lookup with a literal name takes half as long in an object as in a Map. */
export type ColumnIndexes = Partial<Record<string, number>>;

export class CsvRow {
  constructor(
    private readonly columnIndexes: ColumnIndexes,
    private readonly fields: readonly string[],
    readonly lineNumber: number,
    /** The row has more values than the header has columns, as when a comma is not quoted. */
    readonly hasSurplusValues: boolean,
  ) {}

  /** `columnName` is in lower case. Returns the trimmed value, which is empty when the column is absent. */
  get(columnName: string): string {
    const columnIndex = this.columnIndexes[columnName];
    return columnIndex === undefined ? '' : this.fields[columnIndex].trim();
  }
}
