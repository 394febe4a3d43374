import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { RequestCountFile } from './requestCountFile';

const api = { baseUrl: 'http://127.0.0.1', key: 'first-key' };
const logger = { warn: () => {} };

async function createFileWithCounts() {
  const filePath = path.join(await createTemporaryDirectory(), 'counts/portal.json');
  new RequestCountFile(filePath, api, logger).writeCounts([[60, 5]]);
  return filePath;
}

it('reads the counts that an earlier process wrote', async () => {
  const filePath = await createFileWithCounts();

  expect(new RequestCountFile(filePath, api, logger).readCounts()).toEqual([[60, 5]]);
});

it('has no counts for another key', async () => {
  const filePath = await createFileWithCounts();

  expect(new RequestCountFile(filePath, { ...api, key: 'second-key' }, logger).readCounts()).toEqual([]);
});

it('has no counts when the file is truncated', async () => {
  const filePath = await createFileWithCounts();
  await writeFile(filePath, '{"acc');

  expect(new RequestCountFile(filePath, api, logger).readCounts()).toEqual([]);
});

it('warns once when the file cannot be written', async () => {
  const warn = vi.fn();
  const file = new RequestCountFile(path.join(await createFileWithCounts(), 'child.json'), api, { warn });

  file.writeCounts([[60, 1]]);
  file.writeCounts([[60, 2]]);

  expect(warn).toHaveBeenCalledOnce();
});
