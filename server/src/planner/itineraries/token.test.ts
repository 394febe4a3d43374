import { TRANSIT_MODES } from '@transit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { InvalidParameterError } from '../../timetable/queryErrors';
import { decodeCursor, encodeCursor } from './cursor';
import { decodeItineraryId, encodeItineraryId } from './itineraryId';
import { encodeToken } from './token';

const idArbitrary = fc.string({ unit: 'grapheme', minLength: 1 });
const stopTimeArbitrary = fc.tuple(idArbitrary, fc.nat());
const endpointArbitrary = fc.oneof(
  fc.record({ stopId: idArbitrary }),
  fc.record({
    lat: fc.double({ min: 49, max: 52, noNaN: true }),
    lon: fc.double({ min: 2, max: 7, noNaN: true }),
  }),
);
const referenceArbitrary = fc.record({
  from: endpointArbitrary,
  to: endpointArbitrary,
  modes: fc.subarray([...TRANSIT_MODES]),
  walkSpeedMps: fc.double({ min: 0.5, max: 2.5, noNaN: true }),
  rides: fc.array(
    fc.tuple(idArbitrary, fc.constant('2026-03-24'), stopTimeArbitrary, stopTimeArbitrary, fc.boolean()),
    { minLength: 1 },
  ),
  isLastConnection: fc.boolean(),
});
const cursorArbitrary = fc.record({
  direction: fc.constantFrom(FORWARD, BACKWARD),
  timeSec: fc.nat(),
  boundarySec: fc.nat(),
});

describe('an itinerary id', () => {
  it('decodes to what it encodes', () => {
    fc.assert(
      fc.property(referenceArbitrary, (reference) => {
        expect(decodeItineraryId(encodeItineraryId(reference))).toEqual(reference);
      }),
    );
  });

  it('needs no escaping in a URL', () => {
    fc.assert(
      fc.property(referenceArbitrary, (reference) => {
        expect(encodeItineraryId(reference)).toMatch(/^[\w-]+$/);
      }),
    );
  });

  it('is refused when truncated', () => {
    fc.assert(
      fc.property(referenceArbitrary, fc.integer({ min: 1, max: 100 }), (reference, cutLength) => {
        expect(() => decodeItineraryId(encodeItineraryId(reference).slice(0, -cutLength))).toThrow(
          InvalidParameterError,
        );
      }),
    );
  });
});

describe('a cursor', () => {
  it('decodes to what it encodes', () => {
    fc.assert(
      fc.property(cursorArbitrary, (cursor) => {
        expect(decodeCursor(encodeCursor(cursor))).toEqual(cursor);
      }),
    );
  });
});

describe('text that the planner did not issue', () => {
  it.each([
    ['id', decodeItineraryId],
    ['cursor', decodeCursor],
  ])('is refused as %s by name', (parameterName, decode) => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.jsonValue().map(encodeToken)), (text) => {
        expect(() => decode(text)).toThrow(`${parameterName}: expected a value from a /plan response`);
      }),
    );
  });
});
