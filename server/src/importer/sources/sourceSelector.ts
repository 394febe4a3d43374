import path from 'node:path';
import type { SnapshotManifest } from '../../snapshot/manifest';
import { InputError } from '../files/inputError';
import { loadSourceData } from './loadSourceData';
import type { Source } from './source';
import type { SourceCache } from './sourceCache';
import { findSourceFiles, hashSourceFiles } from './sourceFiles';

interface SourceVersion<Data> {
  hash: string;
  data: Data;
}

/** Chooses, for each source, between its present files and its last good ones. */
export class SourceSelector {
  /** Source name → hash of the chosen files. */
  readonly sourceHashes: Record<string, string> = {};
  /** The hashes of the files in the source directory, rejected ones included. */
  readonly presentHashes: string[] = [];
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
    const filePaths = await findSourceFiles(path.join(this.sourceDirectory, source.name));
    try {
      if (filePaths.length > 0) return this.recordSelection(source, await this.loadUpdate(source, filePaths));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.rejections.push(`${source.name} is rejected: ${error.message}`);
    }

    const lastGood = await this.findLastGood(source);
    const state = filePaths.length > 0 ? 'unusable' : 'missing';
    this.degradations.push(
      `${source.name} is ${state}: ${lastGood ? 'its last good data is used' : source.degradation}`,
    );
    return lastGood && this.recordSelection(source, lastGood);
  }

  /** Returns the path of a copy of the chosen file, or undefined when the source has no usable one. */
  async selectFile(source: Source<void>): Promise<string | undefined> {
    await this.selectData(source);
    const hash = this.sourceHashes[source.name];
    return hash && (await this.cache.getFilePaths(hash))[0];
  }

  /** Returns the data that the chosen files replaced if it `isRequired`, and then retains it for the next import. */
  async selectEarlierData<Data>(
    source: Source<Data>,
    isRequired: (data: Data) => boolean,
  ): Promise<Data | undefined> {
    const earlierName = `earlier ${source.name}`;
    for (const name of [source.name, earlierName]) {
      const hash = this.lastGoodHashes[name];
      const earlier =
        hash === this.sourceHashes[source.name] ? undefined : await this.findCached(source, hash);
      if (!earlier || !isRequired(earlier.data)) continue;
      this.sourceHashes[earlierName] = earlier.hash;
      return earlier.data;
    }
    return undefined;
  }

  private recordSelection<Data>(source: Source<Data>, { hash, data }: SourceVersion<Data>): Data {
    this.sourceHashes[source.name] = hash;
    return data;
  }

  /** Throws an `InputError` when the files are unusable or worse than the last good ones. */
  private async loadUpdate<Data>(source: Source<Data>, filePaths: string[]): Promise<SourceVersion<Data>> {
    const hash = await hashSourceFiles(source.name, filePaths);
    this.presentHashes.push(hash);
    await this.cache.addFiles(hash, filePaths);
    const data = await loadSourceData(this.cache, source, hash, this.onProgress);
    if (source.findRegression && hash !== this.lastGoodHashes[source.name]) {
      const lastGood = await this.findLastGood(source);
      const regression = lastGood && source.findRegression(data, lastGood.data);
      if (regression) throw new InputError(regression);
    }
    return { hash, data };
  }

  private findLastGood<Data>(source: Source<Data>): Promise<SourceVersion<Data> | undefined> {
    return this.findCached(source, this.lastGoodHashes[source.name]);
  }

  private async findCached<Data>(
    source: Source<Data>,
    hash: string | undefined,
  ): Promise<SourceVersion<Data> | undefined> {
    if (!hash || !this.cache.hasFiles(hash)) return undefined;
    try {
      return { hash, data: await loadSourceData(this.cache, source, hash, this.onProgress) };
    } catch (error) {
      // A new format version can refuse files that an earlier one accepted.
      if (error instanceof InputError) return undefined;
      throw error;
    }
  }
}
