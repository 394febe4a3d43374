import { mkdir, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTestImporter } from '../../test/import/createTestImporter';

/** Returns an importer whose current snapshot has the routes `delijn: 'old'` and `tec: 'old'`. */
async function createImporterWithSnapshot() {
  const importer = await createTestImporter({ delijn: 'old', tec: 'old' });
  await importer.runImport();
  return importer;
}

async function removeParsedSources(snapshotDirectory: string) {
  const names = await readdir(snapshotDirectory, { recursive: true });
  await Promise.all(
    names.filter((name) => name.includes('parsed-')).map((name) => rm(path.join(snapshotDirectory, name))),
  );
}

describe('importSources', () => {
  it('names each missing source and its effect', async () => {
    const importer = await createTestImporter({ nmbs: '1', stib: '1', delijn: '1' });

    const { degradations } = await importer.runImport();

    expect(degradations).toEqual([
      'gtfs/tec.zip is missing: the timetable lacks TEC',
      expect.stringContaining('rail-stations.csv is missing: '),
      expect.stringContaining('streets.osm.pbf is missing: '),
      expect.stringContaining('addresses/ is missing: '),
      expect.stringContaining('basemap.pmtiles is missing: '),
    ]);
  });

  it('fails when no operator has an archive', async () => {
    const importer = await createTestImporter({});

    await expect(importer.runImport()).rejects.toThrow('has no usable GTFS archive');
  });

  it('runs no step when no source has changed', async () => {
    const importer = await createImporterWithSnapshot();

    expect(await importer.runImport()).toMatchObject({ isNewSnapshot: false, steps: [] });
  });

  it('reads only the archive that has changed', async () => {
    const importer = await createImporterWithSnapshot();
    await importer.writeArchives({ tec: 'new' });

    const { steps } = await importer.runImport();

    expect(steps.filter((step) => step.startsWith('Reading'))).toEqual(['Reading gtfs/tec.zip']);
  });

  it.each([
    ['empty', 0],
    ['truncated', 300],
  ])('rejects an archive that is %s, with file and cause', async (_, byteCount) => {
    const importer = await createImporterWithSnapshot();
    await truncate(importer.getSourcePath('gtfs/tec.zip'), byteCount);

    expect(await importer.runImport()).toMatchObject({
      isNewSnapshot: false,
      rejections: [expect.stringContaining('gtfs/tec.zip is rejected: not a complete ZIP archive')],
    });
  });

  it("uses a rejected archive's last good data while the others update", async () => {
    const importer = await createImporterWithSnapshot();
    await importer.writeArchives({ delijn: 'new' });
    await truncate(importer.getSourcePath('gtfs/tec.zip'));

    await importer.runImport();

    expect(await importer.loadRouteNames()).toEqual({ delijn: 'new', tec: 'old' });
  });

  it('parses the last good archive again when its parsed data was deleted', async () => {
    const importer = await createImporterWithSnapshot();
    await truncate(importer.getSourcePath('gtfs/tec.zip'));
    await importer.runImport();
    await removeParsedSources(importer.snapshotDirectory);
    await importer.writeArchives({ delijn: 'new' });

    await importer.runImport();

    expect(await importer.loadRouteNames()).toEqual({ delijn: 'new', tec: 'old' });
  });

  it.each(['rail-stations.csv', 'streets.osm.pbf', 'basemap.pmtiles'])(
    'rejects an empty %s',
    async (fileName) => {
      const importer = await createTestImporter({ tec: '1' });
      await writeFile(importer.getSourcePath(fileName), '');

      const { rejections } = await importer.runImport();

      expect(rejections).toEqual([expect.stringContaining(`${fileName} is rejected`)]);
    },
  );

  it('rejects an archive that has expired before the last good one', async () => {
    const importer = await createImporterWithSnapshot();
    await importer.writeArchive('tec', {
      'calendar_dates.txt': 'service_id,date,exception_type\nS1,20260101,1',
    });

    expect(await importer.runImport()).toMatchObject({
      isNewSnapshot: false,
      rejections: [expect.stringContaining('gtfs/tec.zip is rejected: it expired on 2026-01-01')],
    });
  });

  it('keeps an operator whose archive was deleted', async () => {
    const importer = await createImporterWithSnapshot();
    await rm(importer.getSourcePath('gtfs/tec.zip'));

    const { degradations } = await importer.runImport();

    expect(degradations).toContain('gtfs/tec.zip is missing: its last good data is used');
  });

  it.each([
    'gtfs/stib.zip',
    'rail-stations.csv',
    'streets.osm.pbf',
    'addresses/openaddress-bebru.zip',
    'basemap.pmtiles',
  ])('publishes a first snapshot although %s is an HTML page', async (fileName) => {
    const importer = await createTestImporter({ tec: '1' });
    await mkdir(importer.getSourcePath('addresses'));
    await writeFile(importer.getSourcePath(fileName), '<html>Service unavailable</html>');

    expect(await importer.runImport()).toMatchObject({
      isNewSnapshot: true,
      rejections: [expect.stringContaining(path.basename(fileName))],
    });
  });
});

describe("an archive that starts today, after one that has yesterday's trips", () => {
  async function createImporterWithNextArchive() {
    const importer = await createTestImporter({});
    await importer.writeArchive('tec', {
      'calendar_dates.txt': 'service_id,date,exception_type\nS1,20260323,1',
    });
    await importer.runImport();
    await importer.writeArchives({ tec: 'new' });
    return importer;
  }

  it.each([
    ['is not published', '00:30', false],
    ['is published', '04:00', true],
  ])('%s at %s', async (_, clockTime, isNewSnapshot) => {
    const importer = await createImporterWithNextArchive();

    expect(await importer.runImport(clockTime)).toMatchObject({ isNewSnapshot });
  });

  it('is not parsed again while it is rejected', async () => {
    const importer = await createImporterWithNextArchive();
    await importer.runImport('00:30');

    expect(await importer.runImport('02:30')).toMatchObject({ steps: [], rejections: [expect.any(String)] });
  });
});
