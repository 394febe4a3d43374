import { buildAlert } from '../../../../dev/fixtures/alerts';
import { buildAlertItems } from './alertItems';

const NOW_SEC = 1000;

it('lists an announced strike, then current alerts, then planned ones', () => {
  const alerts = [
    buildAlert({ id: 'works', activeFrom: NOW_SEC + 1 }),
    buildAlert({ id: 'withoutPeriod', activeFrom: null }),
    buildAlert({ id: 'detour', activeFrom: NOW_SEC }),
    buildAlert({ id: 'strike', activeFrom: NOW_SEC + 1, isOperatorWide: true }),
  ];

  expect(
    buildAlertItems(alerts, NOW_SEC).map(({ alert, startedSection }) => [alert.id, startedSection]),
  ).toEqual([
    ['strike', 'operatorWide'],
    ['withoutPeriod', 'current'],
    ['detour', undefined],
    ['works', 'planned'],
  ]);
});
