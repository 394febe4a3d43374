import { getEmptyState } from './emptyState';

const EMPTY_RESPONSE = { alerts: [], unavailableOperatorIds: [] };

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
  const data = { alerts: [], unavailableOperatorIds: ['nmbs'] };

  expect(getEmptyState({ status: 'live', data }, { scope: 'everywhere' })).toBe('operatorDown');
});
