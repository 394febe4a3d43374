/** The dev entry point: the real importer and API, against a mock portal on a clock that can be moved. */
import {
  formatIsoTime,
  getBelgianDate,
  getEpochSec,
  parseBelgianTime,
  systemClock,
  timeParameterSchema,
} from '@transit/core';
import { pino } from 'pino';
import type { Configuration } from '../src/commands/configuration';
import { runCommand } from '../src/commands/runCommand';
import { closeOnSignal } from '../src/commands/shutdown';
import { startServer } from '../src/commands/startServer';
import { formatImportReport } from '../src/importer/importReport';
import { getDefaultServiceDate } from './defaultServiceDate';
import { createDevClock } from './devClock';
import { createSampleDirectories, getDevSnapshotDirectory, type DataDirectories } from './devDirectories';
import { registerDevRoutes } from './devRoutes';
import { importTimetable } from './importTimetable';
import {
  MOCK_DELIJN_API_KEY,
  MOCK_PORTAL_API_KEY,
  startMockPortalServer,
} from './mockPortal/mockPortalServer';

const DEFAULT_CLOCK_TIME = '17:30';
const SIMULATION_SEED = 1;
const isSampleNetwork = !process.env.SOURCE_DIRECTORY;

function findConfiguredStartSec(): number | undefined {
  if (!process.env.DEV_START_TIME) return undefined;
  const { data, error } = timeParameterSchema.safeParse(process.env.DEV_START_TIME);
  if (error) throw new Error(`Invalid configuration. DEV_START_TIME: ${error.issues[0].message}`);
  return data;
}

async function prepareDirectories(
  { sourceDirectory, snapshotDirectory }: Configuration,
  startSec: number | undefined,
): Promise<DataDirectories> {
  if (isSampleNetwork) return createSampleDirectories(getBelgianDate(startSec ?? getEpochSec(systemClock)));
  if (process.env.SNAPSHOT_DIRECTORY) return { sourceDirectory, snapshotDirectory };
  return { sourceDirectory, snapshotDirectory: getDevSnapshotDirectory(sourceDirectory) };
}

await runCommand(async (configuration) => {
  const configuredStartSec = findConfiguredStartSec();
  const directories = await prepareDirectories(configuration, configuredStartSec);
  const { report, timetable } = await importTimetable(directories, isSampleNetwork ? undefined : console.log);
  console.log([formatImportReport(report), ...report.rejections].join('\n'));

  const startSec =
    configuredStartSec ?? parseBelgianTime(getDefaultServiceDate(timetable), DEFAULT_CLOCK_TIME);
  const clock = createDevClock(startSec);
  const { sourceDirectory } = directories;
  const portal = await startMockPortalServer({ timetable, clock, seed: SIMULATION_SEED, sourceDirectory });
  const server = await startServer({
    configuration: {
      ...configuration,
      ...directories,
      portal: { ...configuration.portal, baseUrl: portal.baseUrl, apiKey: MOCK_PORTAL_API_KEY },
      delijn: { baseUrl: portal.baseUrl, apiKey: MOCK_DELIJN_API_KEY },
    },
    clock,
    logger: pino({ level: 'warn' }),
    async beforeListen(httpServer, poller) {
      registerDevRoutes(httpServer, clock, poller);
      await poller.pollAllTargets();
    },
  });
  closeOnSignal(() => server.close().then(() => portal.close()));

  console.log(`
  Data     ${isSampleNetwork ? 'SAMPLE DATA, not for travel' : sourceDirectory}; live data is simulated
  Clock    starts at ${formatIsoTime(startSec)}
  API      ${server.url}  (contract: ${server.url}/openapi.json)
  Portal   ${portal.baseUrl}  (mock)
  Phone    npm run ios, or npm run android
`);
});
