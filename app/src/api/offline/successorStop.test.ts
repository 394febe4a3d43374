import { STOPS } from '../../../dev/fixtures/stops';
import { findSuccessorStop } from './successorStop';

const PREVIOUS_LOUISE = { ...STOPS.louise, id: 'stib:previous-id' };
const LATITUDE_DEGREES_PER_METER = 1 / 111_200;

it.each([
  ['LOUIZA', 400, true],
  ['LOUIZA', 600, false],
  ['Toison d’Or', 30, true],
  ['Toison d’Or', 100, false],
])(
  'decides whether "%s" at %d m succeeds Louise / Louiza: %s',
  (localName, distanceMeters, expectedIsSuccessor) => {
    const lat = STOPS.louise.lat + distanceMeters * LATITUDE_DEGREES_PER_METER;
    const candidate = { ...STOPS.louise, localName, nameNl: null, nameFr: null, lat };

    expect(findSuccessorStop(PREVIOUS_LOUISE, [candidate]) === candidate).toBe(expectedIsSuccessor);
  },
);
