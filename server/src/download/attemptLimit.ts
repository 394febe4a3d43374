/** The attempts to download a file are stored beside it, so that a process that restarts in a loop backs off. */
import { createHash } from 'node:crypto';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { z } from 'zod';
import { writeFileAtomically } from '../files/atomicFile';
import { findJsonFile } from '../files/jsonFile';
import type { RemoteSource } from './remoteSource';

/** Bounds retries and early checks to 12 requests per source and day. */
export const ATTEMPT_INTERVAL_SEC = 2 * HOUR_SEC;

/** The delays after the first attempts of a day. They are short, so that a brief outage delays a start only briefly. */
const FIRST_RETRY_DELAYS_SEC = [0, MINUTE_SEC, 5 * MINUTE_SEC, 30 * MINUTE_SEC];

const attemptsSchema = z.object({ requestHash: z.string(), timesSec: z.array(z.number()) });

function getAttemptsPath(filePath: string): string {
  return `${filePath}.attempts.json`;
}

function getRequestHash({ url, secretHeaders }: RemoteSource): string {
  return createHash('sha256')
    .update(JSON.stringify([url, secretHeaders]))
    .digest('hex');
}

/** Returns the attempts of the last 24 hours. Those with another URL or key do not delay a corrected configuration. */
async function readAttemptTimesSec(
  source: RemoteSource,
  filePath: string,
  nowSec: number,
): Promise<number[]> {
  const attempts = await findJsonFile(getAttemptsPath(filePath), attemptsSchema);
  if (attempts?.requestHash !== getRequestHash(source)) return [];
  return attempts.timesSec.filter((timeSec) => timeSec > nowSec - DAY_SEC && timeSec <= nowSec);
}

/** Returns the epoch second from which `source` may be downloaded to `filePath`. */
export async function getNextAttemptSec(
  source: RemoteSource,
  filePath: string,
  nowSec: number,
): Promise<number> {
  const timesSec = await readAttemptTimesSec(source, filePath, nowSec);
  if (timesSec.length === 0) return nowSec;
  return Math.max(...timesSec) + (FIRST_RETRY_DELAYS_SEC.at(timesSec.length - 1) ?? ATTEMPT_INTERVAL_SEC);
}

export async function recordAttempt(source: RemoteSource, filePath: string, nowSec: number): Promise<void> {
  const timesSec = [...(await readAttemptTimesSec(source, filePath, nowSec)), nowSec];
  const attempts = { requestHash: getRequestHash(source), timesSec };
  await writeFileAtomically(getAttemptsPath(filePath), JSON.stringify(attempts));
}
