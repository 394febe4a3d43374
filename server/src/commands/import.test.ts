import { truncate } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createTestImporter } from '../../test/import/createTestImporter';
import { runImportCommand } from '../../test/import/runImportCommand';

describe('npm run import', () => {
  it('prints a summary per operator', async () => {
    const { sourceDirectory, snapshotDirectory } = await createTestImporter({ tec: '1' });

    expect(runImportCommand(sourceDirectory, snapshotDirectory)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(
        'TEC: 3 stops, 1 route, 1 trip, 2 stop times, 2026-03-24 to 2026-03-24',
      ),
    });
  });

  it('exits with code 1 and names a rejected archive', async () => {
    const { sourceDirectory, snapshotDirectory, getSourcePath } = await createTestImporter({
      stib: '1',
      tec: '1',
    });
    await truncate(getSourcePath('gtfs/stib.zip'));

    expect(runImportCommand(sourceDirectory, snapshotDirectory)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('gtfs/stib.zip is rejected: not a complete ZIP archive'),
    });
  });
});
