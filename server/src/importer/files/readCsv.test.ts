import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMemoryFile } from '../../../test/import/gtfsFiles';
import { readCsv } from './readCsv';
import { MAX_LINE_LENGTH } from './textBlocks';

/** Returns `[line number, a, b]` for each row. */
async function readRows(...chunks: (string | Uint8Array)[]) {
  const rows: [number, string, string][] = [];
  await readCsv(createMemoryFile('table.txt', ...chunks), ['a'], (row) =>
    rows.push([row.lineNumber, row.get('a'), row.get('b')]),
  );
  return rows;
}

describe('readCsv', () => {
  it('counts blank lines in line numbers', async () => {
    expect(await readRows('a,b\n', '\n1,2\n \n3,4\n')).toEqual([
      [3, '1', '2'],
      [5, '3', '4'],
    ]);
  });

  it('counts blank lines before the header in line numbers', async () => {
    expect(await readRows('\na,b\n1,2\n')).toEqual([[3, '1', '2']]);
  });

  it('reads the missing fields of a short row as empty', async () => {
    expect(await readRows('a,b\n', '1\n3,4\n')).toEqual([
      [2, '1', ''],
      [3, '3', '4'],
    ]);
  });

  it('ignores an empty field after the last column', async () => {
    expect(await readRows('a,b\n', '1,2,\n')).toEqual([[2, '1', '2']]);
  });

  it('reads a line break in a quoted value as a space', async () => {
    expect(await readRows('a,b\n', '1,"x\ny"\n3,4\n')).toEqual([
      [2, '1', 'x y'],
      [4, '3', '4'],
    ]);
  });

  it('keeps the quotes inside an unquoted value', async () => {
    expect(await readRows('a,b\n', '1,Café "De Zon"\n')).toEqual([[2, '1', 'Café "De Zon"']]);
  });

  it('reads the same values wherever a chunk ends', async () => {
    const value = fc.stringMatching(/^[a-zé€",]{1,4}x$/);
    const format = fc.record({ quoted: fc.boolean(), record_delimiter: fc.constantFrom('\n', '\r\n', '\r') });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(value, value)),
        format,
        fc.nat(60),
        async (rows, options, chunkEnd) => {
          const bytes = Buffer.from(stringify([['a', 'b'], ...rows], options));

          const actualRows = await readRows(bytes.subarray(0, chunkEnd), bytes.subarray(chunkEnd));

          expect(actualRows).toEqual(rows.map((row, index) => [index + 2, ...row]));
        },
      ),
    );
  });

  it.each([
    ['a missing column', ['b\n1\n'], 'table.txt line 1: the comma-separated header has no column a'],
    ['semicolons', ['a;b\n1;2\n'], 'table.txt line 1: the comma-separated header has no column a'],
    ['a repeated column', ['a,a\n1,2\n'], 'table.txt line 1: column "a" occurs twice'],
    ['an unclosed quote', ['a,b\n', '1,"2\n3,4\n'], 'table.txt line 2: a quoted value is not closed'],
    [
      'an unclosed quote before a quoted value',
      ['a,b\n', '1,"2\n3,"4"\n'],
      'table.txt line 2: a quoted value is not closed',
    ],
    [
      'an unescaped quote',
      ['a,b\n', '1,"Café "De Zon""\n'],
      'table.txt line 2: text follows a closing quote',
    ],
    ['Latin-1', [Buffer.from('a\nLiège\n', 'latin1')], 'table.txt is not encoded in UTF-8'],
    [
      'a long line',
      ['a\n', `${'x'.repeat(MAX_LINE_LENGTH + 1)}\n`],
      'table.txt line 2: longer than the limit',
    ],
  ])('refuses %s', async (_, chunks, expectedMessage) => {
    await expect(readRows(...chunks)).rejects.toThrow(expectedMessage);
  });

  it('stops reading a line without an end', async () => {
    async function* readChunks() {
      yield Buffer.alloc(MAX_LINE_LENGTH * 5, 'x');
      throw new Error('readCsv requested another chunk');
    }

    await expect(readCsv({ name: 'table.txt', readChunks }, [], () => {})).rejects.toThrow(
      'longer than the limit',
    );
  });
});
