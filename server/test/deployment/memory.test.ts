import { HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { expect, it } from 'vitest';
import { parseTestTime } from '../testTime';
import { createSampleDeployment } from './sampleDeployment';
import { startServerProcess } from './serverProcess';

const STEP_SEC = 3 * MINUTE_SEC;

/** The heap limits keep uncollected garbage from counting as growth. */
const REPLICA_COMMAND =
  'exec node --max-old-space-size=512 --max-semi-space-size=8 --import tsx server/test/deployment/replica.ts';

async function startSimulatedServer() {
  let nowSec = parseTestTime('06:00');
  const { variables } = await createSampleDeployment({ getEpochMs: () => nowSec * 1000 });
  const server = await startServerProcess(REPLICA_COMMAND, { ...variables, START_SEC: String(nowSec) });
  await server.waitForLiveData();

  /** A request follows each poll, because requests build indexes of the live data. */
  async function pollFor(durationSec: number) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += STEP_SEC) {
      nowSec += STEP_SEC;
      await fetch(`${server.url}/clock/${nowSec}`, { method: 'PUT' });
      await server.getJson('/vehicles?bbox=2.5,49.5,6.4,51.5');
    }
  }

  return { pollFor, getResidentBytes: () => server.getMetric('process_resident_memory_bytes') };
}

it('uses under 15% more memory, worker threads included, after a day of polling than after 4 hours', async () => {
  const server = await startSimulatedServer();
  await server.pollFor(4 * HOUR_SEC);
  const earlyBytes = await server.getResidentBytes();

  await server.pollFor(20 * HOUR_SEC);

  expect(await server.getResidentBytes()).toBeLessThan(1.15 * earlyBytes);
});
