import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeStibPage } from '../../../../test/realtime/stibFeed';
import { buildTimetable } from '../../../../test/timetable/buildTimetable';
import { describeDataset } from './dataset';
import { getPointId } from './network';
import { parseNotices } from './notices';
import { parseVehiclePositions } from './vehiclePositions';
import { parseWaitingTimes } from './waitingTimes';

const timetable = buildTimetable(`
  trip  1001   1002   operator=stib line=7
  T1    10:00  10:05`);

const DATASETS = [
  {
    field: 'vehiclepositions',
    item: { pointId: '1001', distanceFromPoint: 5 },
    parsePages: parseVehiclePositions,
  },
  {
    field: 'passingtimes',
    item: { destination: { fr: 'PARC' }, expectedArrivalTime: '2026-03-24T10:00:18.1+01:00' },
    parsePages: parseWaitingTimes,
  },
  {
    field: 'content',
    item: { text: [{ en: 'Works.' }] },
    parsePages: (pages: Uint8Array[]) => parseNotices(pages, timetable),
  },
];

describe.each(DATASETS)('the rows with $field', ({ field, item, parsePages }) => {
  const buildRow = (value: unknown) => ({ lineid: '7', pointid: '1001', [field]: value });
  const validRow = buildRow(JSON.stringify([item]));
  const parseResults = (...results: unknown[]) => parsePages([encodeStibPage(results)]);

  it('are read beside any JSON value as another row', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (row) => {
        expect(parseResults(row, validRow)).toHaveLength(1);
      }),
    );
  });

  it('are read beside any text in the nested JSON of another row', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
        expect(parseResults(buildRow(text), validRow)).toHaveLength(1);
      }),
    );
  });

  it('are read beside any JSON value as another item', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (otherItem) => {
        expect(parseResults(buildRow(JSON.stringify([otherItem, item])))).toHaveLength(1);
      }),
    );
  });

  it('are refused when the page is truncated anywhere', () => {
    const page = encodeStibPage([validRow]);

    fc.assert(
      fc.property(fc.nat(page.length - 1), (byteCount) => {
        expect(() => parsePages([page.subarray(0, byteCount)])).toThrow('Invalid STIB page');
      }),
    );
  });

  it('give the same result when the nested JSON is not in a string', () => {
    expect(parseResults(buildRow([item]))).toEqual(parseResults(validRow));
  });

  it('are refused when none has the expected fields', () => {
    expect(() => parseResults({ line: '7' })).toThrow('none of 1 results');
  });
});

describe('getPointId', () => {
  it('gives a stop id and its live form the same point id', () => {
    fc.assert(
      fc.property(fc.nat(9999), fc.constantFrom('', 'A', 'F'), (stopNumber, suffix) => {
        const liveId = String(stopNumber).padStart(4, '0');

        expect(getPointId(`stib:${liveId}${suffix}`)).toBe(getPointId(liveId));
      }),
    );
  });
});

describe('paging', () => {
  const { paging } = describeDataset({ name: 'WaitingTimes', expectedPageCount: 4 });
  const encodePage = (rowCount: number, total: object) => encodeStibPage(Array(rowCount).fill({}), total);

  it.each([{ total_count: 2001 }, { totalCount: 2001 }, {}])(
    'continues after a full second page with %j',
    (total) => {
      expect(paging?.findNextPath(encodePage(1000, total), 1)).toBe(
        '/api/datasets/stibmivb/rt/WaitingTimes?limit=1000&offset=2000',
      );
    },
  );

  it('ends at the total', () => {
    expect(paging?.findNextPath(encodePage(1000, { total_count: 2000 }), 1)).toBeUndefined();
  });

  it('ends at a page that is not full', () => {
    expect(paging?.findNextPath(encodePage(999, {}), 0)).toBeUndefined();
  });

  it('refuses an eleventh page', () => {
    expect(() => paging?.findNextPath(encodePage(1000, { total_count: 1e9 }), 9)).toThrow('exceeds 10 pages');
  });
});
