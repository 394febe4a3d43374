import path from 'node:path';
import type { SnapshotManifest } from '../../snapshot/manifest';
import { getErrorMessage, InputError } from '../files/inputError';
import type { Source } from './source';
import type { SourceCache } from './sourceCache';
import { findSourceFiles, hashSourceFiles } from './sourceFiles';

/** Chooses, for each source, between its present files and its last good ones. */
export class SourceSelector {
  /** Source name → hash of the chosen files. */
  readonly sourceHashes: Record<string, string> = {};
  readonly rejections: string[] = [];
  readonly degradations: string[] = [];

  constructor(
    private readonly sourceDirectory: string,
    private readonly cache: SourceCache,
    private readonly lastGoodHashes: SnapshotManifest['sourceHashes'],
    private readonly onProgress?: (message: string) => void,
  ) {}

  /** Returns undefined when the source has no usable data. */
  async selectData<Data>(source: Source<Data>): Promise<Data | undefined> {
    const recordedHash = this.lastGoodHashes[source.name];
    const lastGoodHash = recordedHash && this.cache.hasFiles(recordedHash) ? recordedHash : undefined;
    const filePaths = await findSourceFiles(path.join(this.sourceDirectory, source.name));
    try {
      if (filePaths.length > 0) return await this.acceptFiles(source, filePaths, lastGoodHash);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.rejections.push(`${source.name} is rejected: ${error.message}`);
    }

    const state = `${source.name} is ${filePaths.length > 0 ? 'unusable' : 'missing'}`;
    this.degradations.push(`${state}: ${lastGoodHash ? 'its last good data is used' : source.degradation}`);
    if (!lastGoodHash) return undefined;
    this.sourceHashes[source.name] = lastGoodHash;
    return this.loadData(source, lastGoodHash);
  }

  /** Returns the path of a copy of the chosen file, or undefined when the source has no usable one. */
  async selectFile(source: Source<void>): Promise<string | undefined> {
    await this.selectData(source);
    const hash = this.sourceHashes[source.name];
    return hash && (await this.cache.getFilePaths(hash))[0];
  }

  private async acceptFiles<Data>(
    source: Source<Data>,
    filePaths: string[],
    lastGoodHash?: string,
  ): Promise<Data> {
    const hash = await hashSourceFiles(source.name, filePaths);
    await this.cache.addFiles(hash, filePaths);
    const data = await this.loadData(source, hash);
    if (source.findRegression && lastGoodHash && lastGoodHash !== hash) {
      const regression = source.findRegression(data, await this.loadData(source, lastGoodHash));
      if (regression) throw new InputError(regression);
    }
    this.sourceHashes[source.name] = hash;
    return data;
  }

  private async loadData<Data>(source: Source<Data>, hash: string): Promise<Data> {
    if (this.cache.hasData(hash)) return (await this.cache.readData(hash)) as Data;

    this.onProgress?.(`Reading ${source.name}`);
    // The parsers of third-party libraries report unusable input with errors of any class.
    const data = await source.parse(await this.cache.getFilePaths(hash)).catch((error: unknown) => {
      throw new InputError(getErrorMessage(error), { cause: error });
    });
    await this.cache.writeData(hash, data);
    return data;
  }
}
