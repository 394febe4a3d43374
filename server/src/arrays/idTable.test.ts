import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createIdTable, findIdIndex } from './idTable';

const distinctIds = fc.uniqueArray(fc.string({ unit: 'grapheme' }), { minLength: 1 });

describe('an id table', () => {
  it('finds each id at its index', () => {
    fc.assert(
      fc.property(distinctIds, (ids) => {
        const table = createIdTable(ids);

        expect(ids.map((id) => findIdIndex(table, id))).toEqual([...ids.keys()]);
      }),
    );
  });

  it('does not find an absent id', () => {
    fc.assert(
      fc.property(distinctIds, ([absentId, ...ids]) => {
        expect(findIdIndex(createIdTable(ids), absentId)).toBeUndefined();
      }),
    );
  });

  it('distinguishes ids that differ only in case', () => {
    expect(findIdIndex(createIdTable(['LHUgare*', 'Lhugare*']), 'Lhugare*')).toBe(1);
  });
});
