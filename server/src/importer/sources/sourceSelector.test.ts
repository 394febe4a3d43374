import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { SourceCache } from './sourceCache';
import { SourceSelector } from './sourceSelector';

/** Selects an unchanged source in two imports. Its parser throws `error`. */
async function selectTwice(error: Error) {
  const directory = await createTemporaryDirectory();
  await writeFile(path.join(directory, 'feed.zip'), 'content');
  const source = { name: 'feed.zip', degradation: '', parseFiles: vi.fn().mockRejectedValue(error) };
  const cache = new SourceCache(path.join(directory, 'cache'));
  await new SourceSelector(directory, cache, {}).selectData(source);
  const selector = new SourceSelector(directory, cache, {});
  await selector.selectData(source);
  return { parseFiles: source.parseFiles, rejections: selector.rejections };
}

describe('SourceSelector', () => {
  it('parses an unusable source only once', async () => {
    const { parseFiles } = await selectTwice(new Error('stops.txt is missing'));

    expect(parseFiles).toHaveBeenCalledOnce();
  });

  it('names the cause again in the next import', async () => {
    const { rejections } = await selectTwice(new Error('stops.txt is missing'));

    expect(rejections).toEqual(['feed.zip is rejected: stops.txt is missing']);
  });

  it('parses a source again after a disk error', async () => {
    const { parseFiles } = await selectTwice(Object.assign(new Error('EIO'), { syscall: 'read' }));

    expect(parseFiles).toHaveBeenCalledTimes(2);
  });
});
