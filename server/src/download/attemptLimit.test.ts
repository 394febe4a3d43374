import path from 'node:path';
import { DAY_SEC } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { getNextAttemptSec, recordAttempt } from './attemptLimit';

const NOW_SEC = 1_800_000_000;
const SOURCE = {
  fileName: 'tec.zip',
  url: 'http://127.0.0.1/tec',
  secretHeaders: { key: 'wrong' },
  maxBytes: 100,
  checkIntervalDays: 1,
};

/** Returns the path of the file that was attempted. */
async function recordAttempts(attemptCount: number, timeSec = NOW_SEC) {
  const filePath = path.join(await createTemporaryDirectory(), SOURCE.fileName);
  for (let index = 0; index < attemptCount; index++) await recordAttempt(SOURCE, filePath, timeSec);
  return filePath;
}

describe('getNextAttemptSec', () => {
  it.each([
    [0, 0],
    [1, 0],
    [2, 60],
    [4, 1800],
    [5, 7200],
    [9, 7200],
  ])('after %i attempts is %i s ahead', async (attemptCount, expectedDelaySec) => {
    const filePath = await recordAttempts(attemptCount);

    expect(await getNextAttemptSec(SOURCE, filePath, NOW_SEC)).toBe(NOW_SEC + expectedDelaySec);
  });

  it.each([
    ['key', { secretHeaders: { key: 'corrected' } }],
    ['URL', { url: 'http://127.0.0.1/corrected' }],
  ])('ignores the attempts with another %s', async (_, correction) => {
    const filePath = await recordAttempts(5);

    expect(await getNextAttemptSec({ ...SOURCE, ...correction }, filePath, NOW_SEC)).toBe(NOW_SEC);
  });

  it.each([
    ['of a day ago', NOW_SEC - DAY_SEC],
    ['of a clock that was ahead', NOW_SEC + DAY_SEC],
  ])('ignores the attempts %s', async (_, timeSec) => {
    const filePath = await recordAttempts(5, timeSec);

    expect(await getNextAttemptSec(SOURCE, filePath, NOW_SEC)).toBe(NOW_SEC);
  });
});
