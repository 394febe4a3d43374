import { systemClock } from '@transit/core';
import { pino } from 'pino';
import { runCommand } from './runCommand';
import { closeOnSignal } from './shutdown';
import { startServer } from './startServer';

await runCommand(async (configuration) => {
  const logger = pino({ level: configuration.logLevel });
  const server = await startServer({ configuration, clock: systemClock, logger });
  closeOnSignal(server.close);
});
