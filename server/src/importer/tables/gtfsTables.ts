import path from 'node:path';
import type { CsvRow } from '../files/csvRow';
import { InputError } from '../files/inputError';
import type { InputFile } from '../files/inputFile';
import { readCsv } from '../files/readCsv';
import { BadRowError } from './fieldValues';
import { ProblemLog } from './problemLog';

/** The tables of one archive, in whichever directory of it they are. */
export class GtfsTables {
  readonly problemLog = new ProblemLog();

  constructor(
    private readonly files: readonly InputFile[],
    readonly getLocalId: (feedId: string) => string,
  ) {}

  hasTable(fileName: string): boolean {
    return this.findFile(fileName) !== undefined;
  }

  /** An absent table has no rows. A `BadRowError` from `onRow` is logged, and reading continues. */
  async readTable(
    fileName: string,
    requiredColumns: string[],
    onRow: (row: CsvRow) => void,
    onBadRow?: (row: CsvRow) => void,
  ): Promise<void> {
    const file = this.findFile(fileName);
    if (!file) return;
    const { hasHeader } = await readCsv({ ...file, name: fileName }, requiredColumns, (row) => {
      try {
        if (row.hasSurplusValues)
          throw new BadRowError('the row has more values than the header has columns');
        onRow(row);
      } catch (error) {
        if (!(error instanceof BadRowError)) throw error;
        this.problemLog.addBadRow(fileName, row.lineNumber, error.message);
        onBadRow?.(row);
      }
    });
    if (!hasHeader) this.problemLog.addBadRow(fileName, 1, 'the file is empty, and is read as absent');
  }

  private findFile(fileName: string): InputFile | undefined {
    const files = this.files.filter(({ name }) => path.posix.basename(name).toLowerCase() === fileName);
    if (files.length > 1) {
      throw new InputError(
        `${fileName} occurs more than once: ${files.map(({ name }) => JSON.stringify(name)).join(', ')}`,
      );
    }
    return files.at(0);
  }
}
