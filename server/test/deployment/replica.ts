/** `serve` on a clock that stands still at START_SEC until the test sets another time. */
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

await runCommand((configuration) =>
  startServer({
    configuration,
    clock: { getEpochMs: () => nowSec * 1000 },
    logger: pino(),
    beforeListen: registerClockRoute,
  }),
);
