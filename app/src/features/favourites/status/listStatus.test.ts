import { getFixtureSec, getFixtureTime } from '../../../../dev/fixtures/fixtureTime';
import { getListStatus } from './listStatus';

function buildCard(status, time = '17:36', unavailableOperatorIds = []) {
  return { status, response: { serverTime: getFixtureTime(time), unavailableOperatorIds } };
}

it('reports the most severe failure of any card', () => {
  const cards = [buildCard('live'), buildCard('reconnecting'), buildCard('unavailable')];

  expect(getListStatus(cards).status).toBe('unavailable');
});

it('treats a removed stop as no connection failure', () => {
  expect(getListStatus([buildCard('notFound')]).status).toBe('live');
});

it('takes asOfSec from the oldest stale card', () => {
  const cards = [buildCard('offline', '17:30'), buildCard('offline', '17:10')];

  expect(getListStatus(cards).asOfSec).toBe(getFixtureSec('17:10'));
});

it('names each unavailable operator once', () => {
  const cards = [buildCard('live', '17:36', ['nmbs']), buildCard('live', '17:36', ['nmbs', 'stib'])];

  expect(getListStatus(cards).unavailableOperatorIds).toEqual(['nmbs', 'stib']);
});
