import { parseIsoTime } from '@transit/core';
import { z } from 'zod';
import { createNestedListSchema, idSchema, parseRows } from './dataset';
import { getPointId } from './network';

/** A live prediction that some vehicle of a line arrives at a stop. */
export interface WaitingTime {
  lineId: string;
  pointId: string;
  expectedSec: number;
  /** In French capitals. */
  destination: string;
  canBoard: boolean;
}

const NOT_LIVE_MESSAGES = ['Theoretical time', 'End of service'];
const NO_BOARDING_MESSAGE = 'Do not embark';
const LAST_DEPARTURE_MESSAGE = 'Last departure';

/** Further entries of a row repeat these. */
const ARRIVALS_PER_ROW = 2;

const passingTimeSchema = z.object({
  expectedArrivalTime: z.iso.datetime({ offset: true }),
  destination: z.object({ fr: z.string() }).nullish(),
  message: z.object({ en: z.string().optional() }).nullish(),
});
type PassingTime = z.infer<typeof passingTimeSchema>;

const rowSchema = z.object({
  lineid: idSchema,
  pointid: idSchema,
  passingtimes: createNestedListSchema(passingTimeSchema),
});

/**
 * An entry without a destination pads the row, and has the time at which STIB computed it.
 * A last departure keeps that time too, all night after it has left.
 */
function isLive({ destination, message, expectedArrivalTime }: PassingTime, row: PassingTime[]): boolean {
  if (!destination || NOT_LIVE_MESSAGES.includes(message?.en ?? '')) return false;
  const paddingEntry = row.find((passingTime) => !passingTime.destination);
  return message?.en !== LAST_DEPARTURE_MESSAGE || expectedArrivalTime !== paddingEntry?.expectedArrivalTime;
}

export function parseWaitingTimes(pages: readonly Uint8Array[]): WaitingTime[] {
  // A row occurs on two pages when the dataset changes between their requests.
  const rows = new Map(parseRows(pages, rowSchema).map((row) => [`${row.lineid}/${row.pointid}`, row]));
  return [...rows.values()].flatMap(({ lineid, pointid, passingtimes }) =>
    passingtimes
      .slice(0, ARRIVALS_PER_ROW)
      .filter((passingTime) => isLive(passingTime, passingtimes))
      .map(({ expectedArrivalTime, destination, message }) => ({
        lineId: lineid,
        pointId: getPointId(pointid),
        expectedSec: parseIsoTime(expectedArrivalTime),
        destination: destination?.fr ?? '',
        canBoard: message?.en !== NO_BOARDING_MESSAGE,
      })),
  );
}
