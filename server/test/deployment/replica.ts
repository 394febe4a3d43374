/** `serve` on a clock that is fixed at START_SEC until the test sets another time. */
import { pino } from 'pino';
import { runCommand } from '../../src/commands/runCommand';
import { startServer } from '../../src/commands/startServer';

let nowSec = Number(process.env.START_SEC);

async function registerClockRoute(httpServer, poller) {
  httpServer.put('/clock/:epochSec', async ({ params }) => {
    nowSec = Number(params.epochSec);
    await poller.pollDueTargets();
    return {};
  });
}

await runCommand(async (configuration) => {
  await startServer({
    configuration,
    clock: { getEpochMs: () => nowSec * 1000 },
    logger: pino(),
    beforeListen: registerClockRoute,
  });
});
