/** Splits text into fields with uDSV, and detects the input that uDSV would misread. */
import { inferSchema, initParser, type Schema } from 'udsv';
import type { TextBlock } from './textBlocks';

const BLANK_PATTERN = /^[\s,"]*$/;
/** A quote with text on both sides, which is rare enough to test a whole block for. */
const INNER_QUOTE_PATTERN = /"(?<=[^\s,"] *") *[^\s,"]/;
const QUOTED_VALUE = ' *"(?:[^"]|"")*" *';
const UNQUOTED_VALUE = '(?! *")[^,]*';
const TEXT_AFTER_QUOTE_PATTERN = new RegExp(
  `^(?:${QUOTED_VALUE},|${UNQUOTED_VALUE},)*${QUOTED_VALUE}[^\\s,"]`,
);

/** Tests that `text` holds only empty fields. */
export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** uDSV would silently drop the quoted part of a value such as `"Gent" Zuid`. */
export function hasTextAfterQuote(rowText: string): boolean {
  return TEXT_AFTER_QUOTE_PATTERN.test(rowText);
}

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

export class CsvFieldParser {
  private readonly blockSchema: Schema;
  /** Has one more column than the header, which takes any surplus fields. */
  private readonly rowSchema: Schema;

  constructor(private readonly columnCount: number) {
    this.blockSchema = createSchema(columnCount);
    this.rowSchema = createSchema(columnCount + 1);
  }

  /**
   * Returns one row per line, or nothing when a line needs `parseRow`: uDSV reports no line numbers, skips blank
   * lines and continues a short row on the next line.
   */
  parseBlock({ text, lineCount }: TextBlock): string[][] | undefined {
    if (text.includes('"') && INNER_QUOTE_PATTERN.test(text)) return undefined;
    const rows = parseCompleteRows(text, this.blockSchema);
    return rows.length === lineCount && rows.every((fields) => this.endsAtLastColumn(fields))
      ? rows
      : undefined;
  }

  /** Pads a short row with empty fields. Returns nothing when `rowText` ends inside a quoted value. */
  parseRow(rowText: string): string[] | undefined {
    return parseCompleteRows(`${rowText}${','.repeat(this.columnCount)}\n`, this.rowSchema).at(0);
  }

  private endsAtLastColumn(fields: readonly string[]): boolean {
    return fields.length === this.columnCount && !fields[this.columnCount - 1].includes(',');
  }
}
