import { parseIsoTime } from '@transit/core';
import { z } from 'zod';
import { createNestedListSchema, idSchema, parseRows } from './dataset';
import { getPointId } from './network';

/** A live prediction that some vehicle of the line arrives at a stop. */
export interface WaitingTime {
  pointId: string;
  expectedSec: number;
  /** In French capitals, and sometimes abbreviated. */
  destination: string;
  canBoard: boolean;
}

/** What STIB says about one line at one stop. */
export interface WaitingTimeRow {
  lineId: string;
  pointId: string;
  /** The line is diverted and does not serve the stop. */
  isSkipped: boolean;
  waitingTimes: WaitingTime[];
}

const NOT_LIVE_MESSAGES = ['Theoretical time', 'End of service'];
const NO_BOARDING_MESSAGE = 'Do not embark';
const LAST_DEPARTURE_MESSAGE = 'Last departure';
const DIVERSION_MESSAGE = 'Line diverted';

/** Further entries of a row repeat these. */
const ENTRIES_PER_ROW = 2;

const entrySchema = z
  .object({
    expectedArrivalTime: z.iso.datetime({ offset: true }),
    destination: z.object({ fr: z.string() }).nullish(),
    message: z.object({ en: z.string().optional() }).nullish(),
  })
  .transform(({ expectedArrivalTime, destination, message }) => ({
    expectedSec: parseIsoTime(expectedArrivalTime),
    destination: destination?.fr ?? '',
    message: message?.en ?? '',
  }));
type Entry = z.infer<typeof entrySchema>;

const rowSchema = z.object({
  lineid: idSchema,
  pointid: idSchema,
  passingtimes: createNestedListSchema(entrySchema),
});

/** A row with no arrival to announce still has two entries, both with the time at which STIB computed it. */
function hasOnlyMessage(entries: Entry[], message: string): boolean {
  return (
    entries.length > 1 && entries[0].message === message && entries[0].expectedSec === entries[1].expectedSec
  );
}

/** An entry without a destination only pads its row. */
function isLive({ destination, message }: Entry): boolean {
  return destination !== '' && !NOT_LIVE_MESSAGES.includes(message);
}

function readRow({
  lineid: lineId,
  pointid,
  passingtimes: entries,
}: z.infer<typeof rowSchema>): WaitingTimeRow {
  const pointId = getPointId(pointid);
  const isSkipped = hasOnlyMessage(entries, DIVERSION_MESSAGE);
  const hasArrivals = !isSkipped && !hasOnlyMessage(entries, LAST_DEPARTURE_MESSAGE);
  const liveEntries = hasArrivals ? entries.slice(0, ENTRIES_PER_ROW).filter(isLive) : [];
  const waitingTimes = liveEntries.map(({ message, ...entry }) => ({
    ...entry,
    pointId,
    canBoard: message !== NO_BOARDING_MESSAGE,
  }));
  return { lineId, pointId, isSkipped, waitingTimes };
}

/** Omits the rows that have nothing live. */
export function parseWaitingTimes(pages: readonly Uint8Array[]): WaitingTimeRow[] {
  const rows = parseRows(pages, rowSchema)
    .map(readRow)
    .filter(({ isSkipped, waitingTimes }) => isSkipped || waitingTimes.length > 0);
  // A row occurs on two pages when the dataset changes between their requests.
  return [...new Map(rows.map((row) => [`${row.lineId}/${row.pointId}`, row])).values()];
}
