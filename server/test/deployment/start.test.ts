import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import packageJson from '../../../package.json';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { createSampleDeployment } from './sampleDeployment';
import { startServerProcess } from './serverProcess';

/** The source directory is empty, so the command downloads what the mock portal publishes. */
async function runStartCommand(variables) {
  return startServerProcess(packageJson.scripts.start, {
    ...variables,
    SOURCE_DIRECTORY: await createTemporaryDirectory(),
  });
}

describe('npm start', () => {
  it('downloads, imports and serves on an empty machine', async () => {
    const { variables } = await createSampleDeployment();

    const server = await runStartCommand({
      ...variables,
      SNAPSHOT_DIRECTORY: await createTemporaryDirectory(),
    });

    expect(await server.getStopName('nmbs:S8892007')).toBe('Gent-Sint-Pieters');
  });

  it('switches to a newly published timetable', async () => {
    const { variables, writeSources } = await createSampleDeployment();
    await writeSources(20);
    const server = await runStartCommand(variables);

    const [, version] = await server.waitForOutput(/Switched to snapshot (\w+)/);

    expect(await server.getHealth()).toHaveProperty('snapshotVersion', version);
  });

  it("keeps an operator's timetable when it publishes a damaged archive", async () => {
    const { variables, writeSources, directories } = await createSampleDeployment();
    await writeSources(20);
    await writeFile(path.join(directories.sourceDirectory, 'gtfs/nmbs.zip'), 'PK truncated');
    const server = await runStartCommand(variables);

    await server.waitForOutput(/Switched to snapshot/);

    expect(await server.getStopName('nmbs:S8892007')).toBe('Gent-Sint-Pieters');
  });

  it('serves the existing snapshot while the portal is down', async () => {
    const { variables, portal } = await createSampleDeployment();
    portal.setErrorStatus(500);
    const server = await runStartCommand(variables);

    await server.waitForOutput(/Download of gtfs\/tec.zip failed: HTTP 500/);

    expect(await server.getHealth()).toHaveProperty('status', 'ok');
  });
});
