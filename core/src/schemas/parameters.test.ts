import { describe, expect, it } from 'vitest';
import { parseIsoTime } from '../belgianTime';
import { planEndpointParameterSchema, timeParameterSchema } from './parameters';

describe('timeParameterSchema', () => {
  it.each([
    '2026-03-24T08:00:00+01:00',
    '2026-03-24T08:00:00 01:00',
    '2026-03-24T08:00:00+0100',
    '2026-03-24T08:00+01:00',
    '2026-03-24T07:00:00.000Z',
    '2026-03-24T08:00:00',
    '2026-03-24T08:00',
    '2026-03-24 08:00',
  ])('reads %s as 08:00 in Belgium', (text) => {
    expect(timeParameterSchema.parse(text)).toBe(parseIsoTime('2026-03-24T07:00:00Z'));
  });

  it.each(['03/04/2026 08:00', '2026-02-30T08:00', '2026-03-24', '08:00', '1774335600'])(
    'refuses %s',
    (text) => {
      expect(() => timeParameterSchema.parse(text)).toThrow('expected an ISO 8601 time');
    },
  );
});

describe('planEndpointParameterSchema', () => {
  it('reads a coordinate with a space after the comma', () => {
    expect(planEndpointParameterSchema.parse('50.847, 4.352')).toEqual({ lat: 50.847, lon: 4.352 });
  });

  it('keeps the case and punctuation of a stop id', () => {
    expect(planEndpointParameterSchema.parse('tec:Llg*a-B+1')).toEqual({ stopId: 'tec:Llg*a-B+1' });
  });
});
