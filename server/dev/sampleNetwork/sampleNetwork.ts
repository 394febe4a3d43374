/** Resolves the sample lines into stops and geometry. Names and positions are real; the service is invented. */
import type { Coordinate, LonLat } from '@transit/core';
import type { OperatorId } from '../../src/operators/portal';
import { DELIJN_LINES } from './lines/delijn';
import { NMBS_LINES } from './lines/nmbs';
import type { SampleLine } from './lines/sampleLine';
import { SAMPLE_STATIONS } from './lines/stations';
import { STIB_LINES } from './lines/stib';
import { TEC_LINES } from './lines/tec';
import { createSplineSegment } from './spline';

export interface SampleStop extends Coordinate {
  /** Digits, unique within one operator. */
  code: string;
  /** The French name for NMBS and STIB, whose feeds are in French. */
  name: string;
  nameNl: string;
}

export interface SamplePatternStop {
  stop: SampleStop;
  isPassingPoint: boolean;
}

export interface SampleRoute extends Omit<SampleLine, 'stops'> {
  patternStops: SamplePatternStop[];
  /** The geometry from each stop to the next. */
  segments: LonLat[][];
}

export type SampleNetwork = Record<OperatorId, SampleRoute[]>;

const STOP_TEXT_PATTERN = /^\(?(?<names>.+?)\)?( (?<lat>\d+\.\d+) (?<lon>\d+\.\d+))?$/;
const FIRST_STOP_CODE = 101;

function parsePatternStop(text: string, stopByName: Map<string, SampleStop>): SamplePatternStop {
  const { names, lat, lon } = STOP_TEXT_PATTERN.exec(text)?.groups ?? {};
  const [name, nameNl = name] = names.split('/');
  if (lat) {
    const code = String(FIRST_STOP_CODE + stopByName.size);
    stopByName.set(name, { code, name, nameNl, lat: Number(lat), lon: Number(lon) });
  }
  const stop = stopByName.get(name);
  if (!stop) throw new Error(`Sample stop "${name}" has no coordinates on this or an earlier line`);
  return { stop, isPassingPoint: text.startsWith('(') };
}

/** Lines that connect the same two stops share one geometry, so that the map shows one street or track. */
function createSegments(
  patternStops: SamplePatternStop[],
  segmentByStopPair: Map<string, LonLat[]>,
): LonLat[][] {
  const positions = patternStops.map(({ stop }): LonLat => [stop.lon, stop.lat]);
  return patternStops.slice(1).map(({ stop: to }, index) => {
    const from = patternStops[index].stop;
    const segment = segmentByStopPair.get(`${from.code}-${to.code}`) ?? createSplineSegment(positions, index);
    segmentByStopPair
      .set(`${from.code}-${to.code}`, segment)
      .set(`${to.code}-${from.code}`, segment.toReversed());
    return segment;
  });
}

function createRoutes(lines: SampleLine[], stopByName: Map<string, SampleStop> = new Map()): SampleRoute[] {
  const segmentByStopPair = new Map<string, LonLat[]>();
  return lines.map(({ stops, ...line }) => {
    const patternStops = stops.split(';').map((text) => parsePatternStop(text.trim(), stopByName));
    return { ...line, patternStops, segments: createSegments(patternStops, segmentByStopPair) };
  });
}

export function createSampleNetwork(): SampleNetwork {
  const stationByName = new Map(
    SAMPLE_STATIONS.map(({ code, localName, nameFr, nameNl, lat, lon }) => [
      localName.split('/')[0],
      { code, name: nameFr || localName, nameNl: nameNl || localName, lat, lon },
    ]),
  );
  return {
    nmbs: createRoutes(NMBS_LINES, stationByName),
    stib: createRoutes(STIB_LINES),
    delijn: createRoutes(DELIJN_LINES),
    tec: createRoutes(TEC_LINES),
  };
}
