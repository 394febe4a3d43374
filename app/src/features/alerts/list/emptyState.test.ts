import { getEmptyState } from './emptyState';

const EMPTY_RESPONSE = {
  serverTime: '2026-03-24T17:36:00+01:00',
  alerts: [],
  routes: [],
  stops: [],
  nextCursor: null,
  unavailableOperatorIds: [],
};

it.each([
  [{ scope: 'everywhere' }, 'none'],
  [{ scope: 'everywhere', operatorId: 'tec' }, 'noneForFilter'],
  [{ scope: 'nearMe' }, 'noneForFilter'],
])('reports an empty live response for %j as %s', (filter, expected) => {
  expect(getEmptyState({ status: 'live', data: EMPTY_RESPONSE }, filter)).toBe(expected);
});

it.each(['offline', 'unavailable'])(
  'does not report an older empty response as no alerts while %s',
  (status) => {
    expect(getEmptyState({ status, data: EMPTY_RESPONSE }, { scope: 'everywhere' })).toBe(status);
  },
);

it('does not report a response that lacks an operator as no alerts', () => {
  const data = { ...EMPTY_RESPONSE, unavailableOperatorIds: ['nmbs'] };

  expect(getEmptyState({ status: 'live', data }, { scope: 'everywhere' })).toBe('operatorDown');
});
