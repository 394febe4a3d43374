import { constants, existsSync } from 'node:fs';
import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Deserializer, Serializer } from 'node:v8';
import {
  createDirectoryAtomically,
  listDirectory,
  removeDirectoriesAtomically,
} from '../../files/atomicDirectory';
import { writeFileAtomically } from '../../files/atomicFile';
import { SNAPSHOT_FORMAT_VERSION } from '../../snapshot/snapshot';

const PARSED_FILE_PREFIX = 'parsed-';
/** An older V8 cannot read what a newer one serialized. */
const PARSED_FILE_NAME = `${PARSED_FILE_PREFIX}format${SNAPSHOT_FORMAT_VERSION}-node${parseInt(process.versions.node, 10)}`;
const REJECTION_FILE_NAME = `${PARSED_FILE_NAME}-rejection.txt`;

// Unlike `v8.serialize`, these two keep the alignment of typed arrays, on which Flatbush depends.
function serializeData(data: unknown): Buffer {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(data);
  return serializer.releaseBuffer();
}

function deserializeData(bytes: Buffer): unknown {
  const deserializer = new Deserializer(bytes);
  deserializer.readHeader();
  return deserializer.readValue();
}

/**
 * Holds, by content hash, a copy of a source's files and their parsed data. The copy is what remains of the last
 * good data when a download has replaced the source and a new format version has outdated the parsed data.
 */
export class SourceCache {
  constructor(private readonly directory: string) {}

  hasFiles(hash: string): boolean {
    return existsSync(path.join(this.directory, hash));
  }

  async addFiles(hash: string, filePaths: readonly string[]): Promise<void> {
    if (this.hasFiles(hash)) return;
    await createDirectoryAtomically(path.join(this.directory, hash), async (temporaryDirectory) => {
      for (const filePath of filePaths) {
        await copyFile(
          filePath,
          path.join(temporaryDirectory, path.basename(filePath)),
          constants.COPYFILE_FICLONE,
        );
      }
    });
  }

  async getFilePaths(hash: string): Promise<string[]> {
    const names = await listDirectory(path.join(this.directory, hash));
    return names
      .filter((name) => !name.startsWith(PARSED_FILE_PREFIX))
      .map((name) => path.join(this.directory, hash, name));
  }

  hasData(hash: string): boolean {
    return existsSync(this.getDataPath(hash));
  }

  async readData(hash: string): Promise<unknown> {
    return deserializeData(await readFile(this.getDataPath(hash)));
  }

  async writeData(hash: string, data: unknown): Promise<void> {
    await writeFileAtomically(this.getDataPath(hash), serializeData(data));
  }

  /** Returns why the files could not be parsed. */
  async findRejection(hash: string): Promise<string | undefined> {
    const rejectionPath = path.join(this.directory, hash, REJECTION_FILE_NAME);
    return existsSync(rejectionPath) ? readFile(rejectionPath, 'utf8') : undefined;
  }

  async writeRejection(hash: string, cause: string): Promise<void> {
    await writeFileAtomically(path.join(this.directory, hash, REJECTION_FILE_NAME), cause);
  }

  async pruneEntries(retainedHashes: readonly string[]): Promise<void> {
    const names = await listDirectory(this.directory);
    await removeDirectoriesAtomically(
      this.directory,
      names.filter((name) => !retainedHashes.includes(name)),
    );
  }

  private getDataPath(hash: string): string {
    return path.join(this.directory, hash, PARSED_FILE_NAME);
  }
}
