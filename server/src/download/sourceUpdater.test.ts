import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_SEC, MINUTE_SEC, parseBelgianTime } from '@transit/core';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { createDevClock } from '../../dev/devClock';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { startLoopbackServer } from '../../test/startLoopbackServer';
import { SourceUpdater } from './sourceUpdater';

/** At 12:00, runs a first check of a daily timetable and a monthly street file. */
async function setUpUpdater({ failingPath = '' } = {}) {
  const server = await startLoopbackServer(({ url }, response) =>
    response.writeHead(url === failingPath ? 500 : 200).end('data'),
  );
  const defaults = { secretHeaders: {}, maxBytes: 100 };
  const sources = [
    { ...defaults, fileName: 'tec', url: `${server.url}/tec`, checkIntervalDays: 1, operatorId: 'tec' },
    { ...defaults, fileName: 'streets', url: `${server.url}/streets`, checkIntervalDays: 30 },
  ];
  const options = {
    sourceDirectory: await createTemporaryDirectory(),
    clock: createDevClock(parseBelgianTime('2026-01-05', '12:00')),
  };
  const createUpdater = () => new SourceUpdater(sources, options, pino({ level: 'silent' }));
  const updater = createUpdater();
  await updater.downloadDueSources();
  const firstPaths = server.requests.splice(0).map(({ url }) => url);
  return {
    updater,
    createUpdater,
    ...options,
    firstPaths,
    getLaterPaths: () => server.requests.map(({ url }) => url),
  };
}

describe('SourceUpdater', () => {
  it.each([
    ['the next day at 03:00', 15, []],
    ['the next day at 04:00', 16, ['/tec']],
    ['30 days later', 30 * 24, ['/tec', '/streets']],
  ])('%s (%i hours later) checks %j', async (_, hourCount, expectedPaths) => {
    const { updater, clock, getLaterPaths } = await setUpUpdater();
    clock.advanceTime(hourCount * HOUR_SEC);

    await updater.downloadDueSources();

    expect(getLaterPaths()).toEqual(expectedPaths);
  });

  it('repeats no check after a restart', async () => {
    const { createUpdater, getLaterPaths } = await setUpUpdater();

    await createUpdater().downloadDueSources();

    expect(getLaterPaths()).toEqual([]);
  });

  it.each([
    [0.02, []],
    [0.3, ['/tec']],
  ])('with an unmatched share of %d checks %j early', async (share, expectedPaths) => {
    const { updater, clock, getLaterPaths } = await setUpUpdater();
    clock.advanceTime(2 * HOUR_SEC);

    await updater.downloadDueSources({ unmatchedShares: new Map([['tec', share]]) });

    expect(getLaterPaths()).toEqual(expectedPaths);
  });

  it('makes no early check within 2 hours of one before a restart', async () => {
    const { createUpdater, getLaterPaths } = await setUpUpdater();

    await createUpdater().downloadDueSources({ unmatchedShares: new Map([['tec', 0.3]]) });

    expect(getLaterPaths()).toEqual([]);
  });

  it.each(['{"checkedAt', '{}'])('replaces the corrupt record %j with one download', async (recordText) => {
    const { createUpdater, sourceDirectory, getLaterPaths } = await setUpUpdater();
    await writeFile(path.join(sourceDirectory, 'tec.download.json'), recordText);

    await createUpdater().downloadDueSources();
    await createUpdater().downloadDueSources();

    expect(getLaterPaths()).toEqual(['/tec']);
  });

  it('continues with the other sources after a failure', async () => {
    const { firstPaths } = await setUpUpdater({ failingPath: '/tec' });

    expect(firstPaths).toEqual(['/tec', '/streets']);
  });

  it.each([
    [1, []],
    [2, ['/tec']],
  ])('%i hours after a failure checks %j', async (hourCount, expectedPaths) => {
    const { updater, clock, getLaterPaths } = await setUpUpdater({ failingPath: '/tec' });
    clock.advanceTime(hourCount * HOUR_SEC);

    await updater.downloadDueSources();

    expect(getLaterPaths()).toEqual(expectedPaths);
  });

  it('postpones the retry at a second restart', async () => {
    const { createUpdater, getLaterPaths } = await setUpUpdater({ failingPath: '/tec' });

    await createUpdater().downloadDueSources();
    await createUpdater().downloadDueSources();

    expect(getLaterPaths()).toEqual(['/tec']);
  });

  it('makes a postponed attempt as soon as its delay ends', async () => {
    const { createUpdater, clock, getLaterPaths } = await setUpUpdater({ failingPath: '/tec' });
    await createUpdater().downloadDueSources();
    const postponedUpdater = createUpdater();
    await postponedUpdater.downloadDueSources();
    clock.advanceTime(MINUTE_SEC);

    await postponedUpdater.downloadDueSources();

    expect(getLaterPaths()).toEqual(['/tec', '/tec']);
  });
});
