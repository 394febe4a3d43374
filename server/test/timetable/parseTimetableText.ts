import { getBoundsAround, type Coordinate } from '@transit/core';

type Options = Partial<Record<string, string>>;

export interface TextStop extends Coordinate {
  options: Options;
}

export interface TextTrip {
  id: string;
  options: Options & { operator: string; route: string };
  stopTimes: { stopId: string; cell: string }[];
}

export interface TextTransfer {
  fromId: string;
  toId: string;
  rule: string;
  options: Options;
}

export interface TextTimetable {
  stops: Map<string, TextStop>;
  trips: TextTrip[];
  transfers: TextTransfer[];
  shapes: Map<string, Coordinate[]>;
}

interface Line {
  keyword: string;
  values: string[];
  options: Options;
}

export const TEST_OPERATOR_ID = 'delijn';

const FIRST_STOP_COORDINATE = { lat: 50.85, lon: 4 };
const STOP_SPACING_DEGREES = 0.05;

function parseLine(text: string): Line {
  const tokens = (text.match(/(?:[^\s"]|"[^"]*")+/g) ?? []).map((token) => token.replaceAll('"', ''));
  const [keyword, ...values] = tokens.filter((token) => !token.includes('='));
  const options = Object.fromEntries(
    tokens.filter((token) => token.includes('=')).map((token) => token.split('=')),
  );
  return { keyword, values, options };
}

/** Parses `50.85,4.35`, the id of a stop, or `A+300m`, which is 300 m east of stop A. */
function parsePosition(position: string, getStop: (stopId: string) => Coordinate): Coordinate {
  if (position.includes(',')) {
    const [lat, lon] = position.split(',').map(Number);
    return { lat, lon };
  }
  const [stopId, distance = '0m'] = position.split('+');
  const origin = getStop(stopId);
  return { lat: origin.lat, lon: getBoundsAround(origin, parseFloat(distance)).east };
}

function parseTrips(lines: Line[]): TextTrip[] {
  const headers: Line[] = [];
  const trips: TextTrip[] = [];
  for (const line of lines.filter(({ keyword }) => !['stop', 'transfer', 'shape'].includes(keyword))) {
    if (line.keyword === 'trip') {
      headers.push(line);
      continue;
    }
    const header = headers[headers.length - 1];
    if (line.values.length !== header.values.length) {
      throw new Error(
        `Trip ${line.keyword} has ${line.values.length} times for ${header.values.length} stops`,
      );
    }
    trips.push({
      id: line.keyword,
      options: {
        operator: TEST_OPERATOR_ID,
        route: `R${headers.length}`,
        ...header.options,
        ...line.options,
      },
      stopTimes: header.values
        .map((stopId, column) => ({ stopId, cell: line.values[column] }))
        .filter(({ cell }) => cell !== '-'),
    });
  }
  return trips;
}

export function parseTimetableText(text: string): TextTimetable {
  const lines = text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(parseLine);
  const getLines = (keyword: string) => lines.filter((line) => line.keyword === keyword);
  const stopLines = new Map(getLines('stop').map((line) => [line.values[0], line]));
  const stopIds = [...new Set([...getLines('trip').flatMap(({ values }) => values), ...stopLines.keys()])];

  function getStop(stopId: string): TextStop {
    const { values: [, position] = [], options = {} } = stopLines.get(stopId) ?? {};
    if (position) return { ...parsePosition(position, getStop), options };

    const firstPlatformId = stopIds.find(
      (id) => options.station && stopLines.get(id)?.options.station === options.station,
    );
    if (firstPlatformId && firstPlatformId !== stopId) return { ...getStop(firstPlatformId), options };

    const { lat, lon } = FIRST_STOP_COORDINATE;
    return { lat, lon: Number((lon + stopIds.indexOf(stopId) * STOP_SPACING_DEGREES).toFixed(2)), options };
  }

  return {
    stops: new Map(stopIds.map((stopId) => [stopId, getStop(stopId)])),
    trips: parseTrips(lines),
    transfers: getLines('transfer').map(({ values: [fromId, toId, rule], options }) => ({
      fromId,
      toId,
      rule,
      options,
    })),
    shapes: new Map(
      getLines('shape').map(({ values: [shapeId, ...positions] }) => [
        shapeId,
        positions.map((position) => parsePosition(position, getStop)),
      ]),
    ),
  };
}
