import { CsvFieldParser, hasTextAfterQuote, isBlank } from './csvFieldParser';
import { CsvRow, type ColumnIndexes } from './csvRow';
import { InputError } from './inputError';
import { MAX_LINE_LENGTH, splitLines, type TextBlock, type TextLine } from './textBlocks';

function hasOddQuoteCount(text: string): boolean {
  return text.split('"').length % 2 === 0;
}

/** Reads the lines that follow the header of a CSV file. */
export class CsvRowReader {
  private readonly columnIndexes: ColumnIndexes;
  private readonly columnCount: number;
  private readonly parser: CsvFieldParser;
  /** The lines so far of a row whose quoted value is still open, with the number of the first. */
  private openRow: TextLine | undefined;

  constructor(
    private readonly fileName: string,
    columnNames: readonly string[],
    private readonly onRow: (row: CsvRow) => void,
  ) {
    this.columnIndexes = Object.fromEntries(columnNames.map((name, columnIndex) => [name, columnIndex]));
    this.columnCount = columnNames.length;
    this.parser = new CsvFieldParser(this.columnCount);
  }

  /** Parses a regular block at once, which is much faster than line by line. */
  readBlock(block: TextBlock): void {
    const rows = this.openRow ? undefined : this.parser.parseBlock(block);
    if (rows) rows.forEach((fields, lineIndex) => this.emitRow(fields, block.firstLineNumber + lineIndex));
    else splitLines(block).forEach((line) => this.readLine(line));
  }

  assertNoOpenRow(): void {
    if (this.openRow) throw this.createRowError(this.openRow, 'a quoted value is not closed');
  }

  private readLine(line: TextLine): void {
    const row = this.openRow ? { ...this.openRow, text: `${this.openRow.text} ${line.text}` } : line;
    const fields = this.parser.parseRow(row.text);
    // With an odd count, the quote that ended the open value was the opening quote of another row's value.
    if (fields && hasOddQuoteCount(row.text)) this.assertNoOpenRow();
    if (hasTextAfterQuote(row.text)) throw this.createRowError(row, 'text follows a closing quote');

    this.openRow = fields ? undefined : row;
    if (fields) this.emitRow(fields, row.lineNumber);
    else if (row.text.length > MAX_LINE_LENGTH) this.assertNoOpenRow();
  }

  private createRowError({ lineNumber }: TextLine, cause: string): InputError {
    return new InputError(`${this.fileName} line ${lineNumber}: ${cause}`);
  }

  private emitRow(fields: string[], lineNumber: number): void {
    const hasSurplusValues =
      fields.length > this.columnCount && !isBlank(fields.splice(this.columnCount).join());
    if (fields.every((field) => field === '')) return;
    this.onRow(new CsvRow(this.columnIndexes, fields, lineNumber, hasSurplusValues));
  }
}
