import { selectDepartures } from './departureSelection';

it.each([
  { states: ['countdown', 'cancelled', 'countdown'], expectedIndexes: [0, 1] },
  { states: ['cancelled', 'cancelled', 'cancelled', 'countdown'], expectedIndexes: [0, 3] },
  { states: ['cancelled', 'cancelled', 'cancelled'], expectedIndexes: [0, 1] },
])('selects the indexes $expectedIndexes of $states', ({ states, expectedIndexes }) => {
  const items = states.map((state) => ({ display: { state } }));

  expect(selectDepartures(items).map((item) => items.indexOf(item))).toEqual(expectedIndexes);
});
