/** One input of the import: a file, or a directory of ZIP archives. */
export interface Source<Data> {
  /** The path within the source directory. */
  name: string;
  /** What riders lack when the source has no usable data. */
  degradation: string;
  /** Throws when the files are unusable. The result must support structured cloning. */
  parseFiles(filePaths: string[]): Promise<Data>;
  /** Returns why `data` must not replace `lastGoodData`. */
  findRegression?(data: Data, lastGoodData: Data): string | undefined;
}
