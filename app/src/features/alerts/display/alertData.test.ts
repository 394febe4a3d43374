import { getMemberStop, STOPS } from '../../../../dev/fixtures/stops';
import { listStopGroups } from './alertData';

it('lists two member stops of one group as that group', () => {
  const memberStops = [getMemberStop(STOPS.leuven, '1'), getMemberStop(STOPS.leuven, '2')];

  expect(listStopGroups(memberStops, 'fr')).toEqual([{ id: STOPS.leuven.id, name: 'Leuven' }]);
});
