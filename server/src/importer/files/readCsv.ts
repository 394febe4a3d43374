import { inferSchema, initParser, type Schema } from 'udsv';
import { CsvRow, type ColumnIndexes } from './csvRow';
import { InputError } from './inputError';
import type { InputFile } from './inputFile';
import { MAX_LINE_LENGTH, readTextBlocks, type TextBlock } from './textBlocks';

const BLANK_PATTERN = /^[\s,"]*$/;
/** A quote with text on both sides, which is rare enough to test a whole block for. */
const INNER_QUOTE_PATTERN = /"(?<=[^\s,"] *") *[^\s,"]/;
const QUOTED_VALUE = ' *"(?:[^"]|"")*" *';
/** uDSV would silently drop the quoted part of such a value. */
const TEXT_AFTER_QUOTE_PATTERN = new RegExp(`^(?:${QUOTED_VALUE},|(?! *")[^,]*,)*${QUOTED_VALUE}[^\\s,"]`);

function createSchema(columnCount: number): Schema {
  const header = `${Array(columnCount).fill('column').join(',')}\n`;
  return inferSchema(header, { col: ',', row: '\n', trim: true, header: () => [] });
}

/** Returns the rows that end within `text`. */
function parseCompleteRows(text: string, schema: Schema): string[][] {
  const rows: string[][] = [];
  const parser = initParser(schema);
  parser.chunk<string[]>(text, parser.stringArrs, (fields) => void rows.push(fields));
  return rows;
}

class CsvReader {
  private columnIndexes: ColumnIndexes = {};
  private columnCount = 0;
  private blockSchema = createSchema(1);
  /** Has one more column than the header, which takes any surplus fields. */
  private lineSchema = createSchema(1);
  /** The lines of a row whose quoted value is still open. */
  private openRow: { text: string; lineNumber: number } | null = null;

  constructor(
    private readonly fileName: string,
    private readonly requiredColumns: readonly string[],
    private readonly onRow: (row: CsvRow) => void,
  ) {}

  readBlock({ text, firstLineNumber, lineCount }: TextBlock): void {
    const hasInnerQuote = text.includes('"') && INNER_QUOTE_PATTERN.test(text);
    const canParseBlock = this.columnCount > 0 && !this.openRow && !hasInnerQuote;
    const rows = canParseBlock ? parseCompleteRows(text, this.blockSchema) : [];
    if (rows.length === lineCount && rows.every((fields) => this.endsAtLastColumn(fields))) {
      rows.forEach((fields, lineIndex) => this.emitRow(fields, firstLineNumber + lineIndex));
    } else {
      // uDSV reports no line numbers, skips blank lines and continues a short row on the next line.
      text
        .split('\n', lineCount)
        .forEach((line, lineIndex) => this.readLine(line, firstLineNumber + lineIndex));
    }
  }

  hasHeader(): boolean {
    return this.columnCount > 0;
  }

  /** Throws when a quoted value is open. */
  checkRowClosed(): void {
    if (this.openRow) {
      throw new InputError(`${this.fileName} line ${this.openRow.lineNumber}: a quoted value is not closed`);
    }
  }

  private endsAtLastColumn(fields: readonly string[]): boolean {
    return fields.length === this.columnCount && !fields[this.columnCount - 1].includes(',');
  }

  private readLine(line: string, lineNumber: number): void {
    if (this.columnCount === 0) {
      if (!BLANK_PATTERN.test(line)) this.readHeader(line, lineNumber);
      return;
    }
    const row = this.openRow
      ? { ...this.openRow, text: `${this.openRow.text} ${line}` }
      : { text: line, lineNumber };
    const fields = parseCompleteRows(`${row.text}${','.repeat(this.columnCount)}\n`, this.lineSchema).at(0);
    // With an odd count, the quote that ended the open value was the opening quote of another row's value.
    const quoteCount = row.text.split('"').length - 1;
    if (fields && quoteCount % 2 === 1) this.checkRowClosed();
    if (TEXT_AFTER_QUOTE_PATTERN.test(row.text)) {
      throw new InputError(`${this.fileName} line ${row.lineNumber}: text follows a closing quote`);
    }

    this.openRow = fields ? null : row;
    if (fields) this.emitRow(fields, row.lineNumber);
    else if (row.text.length > MAX_LINE_LENGTH) this.checkRowClosed();
  }

  private readHeader(line: string, lineNumber: number): void {
    const location = `${this.fileName} line ${lineNumber}`;
    const names = line.split(',').map((name) => name.replaceAll('"', '').trim().toLowerCase());
    const repeatedName = names.find((name, columnIndex) => name !== '' && names.indexOf(name) < columnIndex);
    if (repeatedName)
      throw new InputError(`${location}: column ${JSON.stringify(repeatedName)} occurs twice`);
    const missingName = this.requiredColumns.find((name) => !names.includes(name));
    if (missingName)
      throw new InputError(`${location}: the comma-separated header has no column ${missingName}`);

    this.columnIndexes = Object.fromEntries(names.map((name, columnIndex) => [name, columnIndex]));
    this.columnCount = names.length;
    this.blockSchema = createSchema(names.length);
    this.lineSchema = createSchema(names.length + 1);
  }

  private emitRow(fields: string[], lineNumber: number): void {
    const hasSurplusValues =
      fields.length > this.columnCount && !BLANK_PATTERN.test(fields.splice(this.columnCount).join());
    if (fields.every((field) => field === '')) return;
    this.onRow(new CsvRow(this.columnIndexes, fields, lineNumber, hasSurplusValues));
  }
}

/**
 * Streams the rows of a UTF-8 CSV file. `requiredColumns` are in lower case. A value that outlives `onRow` can
 * keep its whole block of text in memory.
 */
export async function readCsv(
  file: InputFile,
  requiredColumns: readonly string[],
  onRow: (row: CsvRow) => void,
): Promise<{ hasHeader: boolean }> {
  const reader = new CsvReader(file.name, requiredColumns, onRow);
  for await (const block of readTextBlocks(file)) reader.readBlock(block);
  reader.checkRowClosed();
  return { hasHeader: reader.hasHeader() };
}
