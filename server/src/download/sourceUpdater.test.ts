import { DAY_SEC, HOUR_SEC } from '@transit/core';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { createDevClock } from '../../dev/devClock';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { startLoopbackServer } from '../../test/startLoopbackServer';
import { SourceUpdater } from './sourceUpdater';

/** Runs a first check of a daily timetable and a monthly street file. */
async function setUpUpdater({ failingPath = '' } = {}) {
  const server = await startLoopbackServer(({ url }, response) =>
    response.writeHead(url === failingPath ? 500 : 200).end('data'),
  );
  const defaults = { secretHeaders: {}, maxBytes: 100 };
  const sources = [
    { ...defaults, fileName: 'tec', url: `${server.url}/tec`, checkIntervalSec: DAY_SEC, operatorId: 'tec' },
    { ...defaults, fileName: 'streets', url: `${server.url}/streets`, checkIntervalSec: 30 * DAY_SEC },
  ];
  const options = { sourceDirectory: await createTemporaryDirectory(), clock: createDevClock(0) };
  const createUpdater = () => new SourceUpdater(sources, options, pino({ level: 'silent' }));
  const updater = createUpdater();
  await updater.downloadDueSources();
  const firstPaths = server.requests.splice(0).map(({ url }) => url);
  return {
    updater,
    createUpdater,
    clock: options.clock,
    firstPaths,
    getLaterPaths: () => server.requests.map(({ url }) => url),
  };
}

describe('SourceUpdater', () => {
  it.each([
    [23, []],
    [24, ['/tec']],
    [30 * 24, ['/tec', '/streets']],
  ])('after %i hours checks %j', async (hourCount, expectedPaths) => {
    const { updater, clock, getLaterPaths } = await setUpUpdater();
    clock.advanceTime(hourCount * HOUR_SEC);

    await updater.downloadDueSources();

    expect(getLaterPaths()).toEqual(expectedPaths);
  });

  it('remembers its checks across a restart', async () => {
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
});
