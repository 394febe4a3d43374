import { isBlank } from './csvFieldParser';
import { parseCsvHeader } from './csvHeader';
import type { CsvRow } from './csvRow';
import { CsvRowReader } from './csvRowReader';
import type { InputFile } from './inputFile';
import { readTextBlocks, splitLines, type TextBlock } from './textBlocks';

/**
 * Streams the rows of a UTF-8 CSV file. `requiredColumns` are in lower case. A value that outlives `onRow` can
 * keep its whole block of text in memory.
 */
export async function readCsv(
  file: InputFile,
  requiredColumns: readonly string[],
  onRow: (row: CsvRow) => void,
): Promise<{ hasHeader: boolean }> {
  /** The header is the first line that is not blank. Returns nothing when `block` has no such line. */
  function readHeaderBlock(block: TextBlock): CsvRowReader | undefined {
    const lines = splitLines(block);
    const headerIndex = lines.findIndex(({ text }) => !isBlank(text));
    if (headerIndex === -1) return undefined;

    const { text, lineNumber } = lines[headerIndex];
    const columnNames = parseCsvHeader(text, requiredColumns, `${file.name} line ${lineNumber}`);
    const rowReader = new CsvRowReader(file.name, columnNames, onRow);
    const rowLines = lines.slice(headerIndex + 1);
    rowReader.readBlock({
      text: rowLines.map((line) => `${line.text}\n`).join(''),
      firstLineNumber: lineNumber + 1,
      lineCount: rowLines.length,
    });
    return rowReader;
  }

  let reader: CsvRowReader | undefined;
  for await (const block of readTextBlocks(file)) {
    if (reader) reader.readBlock(block);
    else reader = readHeaderBlock(block);
  }
  reader?.assertNoOpenRow();
  return { hasHeader: reader !== undefined };
}
