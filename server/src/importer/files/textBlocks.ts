import { isUtf8 } from 'node:buffer';
import { InputError } from './inputError';
import type { InputFile } from './inputFile';

export const MAX_LINE_LENGTH = 65_536;

const MAX_UTF8_BYTES_PER_CHARACTER = 4;

/** Whole lines, each of which ends in `\n`. */
export interface TextBlock {
  text: string;
  firstLineNumber: number;
  lineCount: number;
}

export interface TextLine {
  text: string;
  lineNumber: number;
}

const textDecoder = new TextDecoder();

function createLineLengthError(file: InputFile, lineNumber: number): InputError {
  return new InputError(
    `${file.name} line ${lineNumber}: longer than the limit of ${MAX_LINE_LENGTH} characters`,
  );
}

function createBlock(file: InputFile, bytes: Buffer, firstLineNumber: number): TextBlock {
  if (!isUtf8(bytes)) throw new InputError(`${file.name} is not encoded in UTF-8`);
  const text = textDecoder.decode(bytes).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  let lineCount = 0;
  for (let lineStart = 0; lineStart < text.length; lineCount++) {
    const lineEnd = text.indexOf('\n', lineStart);
    if (lineEnd - lineStart > MAX_LINE_LENGTH) throw createLineLengthError(file, firstLineNumber + lineCount);
    lineStart = lineEnd + 1;
  }
  return { text, firstLineNumber, lineCount };
}

/** Splits each chunk after its first line, so that only that line is copied to join the previous chunk's remainder. */
async function* readChunkParts(file: InputFile): AsyncGenerator<Buffer> {
  for await (const chunk of file.readChunks()) {
    const firstLineEnd = chunk.indexOf('\n') + 1;
    yield chunk.subarray(0, firstLineEnd);
    yield chunk.subarray(firstLineEnd);
  }
}

export async function* readTextBlocks(file: InputFile): AsyncGenerator<TextBlock> {
  let remainder: Buffer = Buffer.alloc(0);
  let lineNumber = 1;
  for await (const part of readChunkParts(file)) {
    const bytes = remainder.length > 0 ? Buffer.concat([remainder, part]) : part;
    // A final \r stays in the remainder, because the next chunk can begin with its \n.
    const blockEnd = Math.max(bytes.lastIndexOf('\n'), bytes.subarray(0, -1).lastIndexOf('\r')) + 1;
    const block = createBlock(file, bytes.subarray(0, blockEnd), lineNumber);
    yield block;
    lineNumber += block.lineCount;
    remainder = bytes.subarray(blockEnd);
    if (remainder.length > MAX_LINE_LENGTH * MAX_UTF8_BYTES_PER_CHARACTER)
      throw createLineLengthError(file, lineNumber);
  }
  yield createBlock(file, Buffer.concat([remainder, Buffer.from('\n')]), lineNumber);
}

export function splitLines({ text, firstLineNumber, lineCount }: TextBlock): TextLine[] {
  return text
    .split('\n', lineCount)
    .map((line, index) => ({ text: line, lineNumber: firstLineNumber + index }));
}
