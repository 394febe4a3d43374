import { HOUR_SEC } from '@transit/core';
import { z } from 'zod';
import { writeFileAtomically } from '../files/atomicFile';
import { findJsonFile } from '../files/jsonFile';

/** 12 requests a day, in bursts that let a restart with a corrected configuration retry at once. */
const MAX_ATTEMPT_COUNT = 3;
const WINDOW_HOURS = 6;

/**
 * Records an attempt to download `filePath`, or throws when the limit is reached. The attempts are stored beside
 * the file, so that the limit holds for a process that restarts in a loop.
 */
export async function recordAttempt(filePath: string, nowSec: number): Promise<void> {
  const attemptsPath = `${filePath}.attempts.json`;
  const attemptTimesSec = (await findJsonFile(attemptsPath, z.array(z.number()))) ?? [];
  const recentTimesSec = attemptTimesSec.filter((timeSec) => nowSec - timeSec < WINDOW_HOURS * HOUR_SEC);
  if (recentTimesSec.length >= MAX_ATTEMPT_COUNT) {
    throw new Error(
      `${filePath} has reached the limit of ${MAX_ATTEMPT_COUNT} download attempts in ${WINDOW_HOURS} hours; "npm run download" has no limit`,
    );
  }
  await writeFileAtomically(attemptsPath, JSON.stringify([...recentTimesSec, nowSec]));
}
