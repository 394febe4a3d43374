import type { Coordinate } from '@transit/core';
import type { Shape } from '../timetable/shape';
import { getVectorLength } from './planarPoint';

/** About 100 m. A stated segment that is this much farther from its stop than the best one is a fault of the feed. */
const MAX_STATED_DEVIATION_DEGREES = 0.001;

/** The best projections of the stops so far, by the segment on which the latest stop lies. */
interface Projections {
  /** The sum of the distances between those stops and the shape, in degrees of latitude. */
  costs: Float64Array;
  /** How far along the segment the latest stop lies, from 0 to 1. */
  fractions: Float32Array;
  /** The segment on which the previous stop lies. */
  previousSegments: Int32Array;
}

/** Updates `costs`, which all projections of one shape share. */
function projectStop(
  { lats, lons }: Shape,
  stop: Coordinate,
  previous: Projections,
  current: Projections,
): void {
  const { costs } = current;
  const lonScale = Math.cos((stop.lat * Math.PI) / 180);
  let bestEarlierCost = Infinity;
  let bestEarlierSegment = 0;
  for (let segment = 0; segment < costs.length; segment++) {
    const segmentX = (lons[segment + 1] - lons[segment]) * lonScale;
    const segmentY = lats[segment + 1] - lats[segment];
    const stopX = (stop.lon - lons[segment]) * lonScale;
    const stopY = stop.lat - lats[segment];
    const lineFraction =
      (stopX * segmentX + stopY * segmentY) / (segmentX * segmentX + segmentY * segmentY || 1);
    const nearestFraction = Math.min(Math.max(lineFraction, 0), 1);
    const forwardFraction = Math.max(nearestFraction, previous.fractions[segment]);

    const previousCost = costs[segment];
    const costFromEarlierSegment =
      bestEarlierCost +
      getVectorLength(stopX - nearestFraction * segmentX, stopY - nearestFraction * segmentY);
    const costFromSameSegment =
      previousCost + getVectorLength(stopX - forwardFraction * segmentX, stopY - forwardFraction * segmentY);
    const isSameSegment = costFromSameSegment < costFromEarlierSegment;
    costs[segment] = isSameSegment ? costFromSameSegment : costFromEarlierSegment;
    current.fractions[segment] = isSameSegment ? forwardFraction : nearestFraction;
    current.previousSegments[segment] = isSameSegment ? segment : bestEarlierSegment;

    if (previousCost < bestEarlierCost) {
      bestEarlierCost = previousCost;
      bestEarlierSegment = segment;
    }
  }
}

function findCheapestSegment(costs: Float64Array): number {
  return costs.indexOf(costs.reduce((least, cost) => Math.min(least, cost)));
}

/** Excludes every other segment for the latest stop. */
function requireSegment(costs: Float64Array, segment: number): void {
  if (costs[segment] - costs[findCheapestSegment(costs)] > MAX_STATED_DEVIATION_DEGREES) return;
  costs.fill(Infinity, 0, segment).fill(Infinity, segment + 1);
}

function allocateProjections(count: number, segmentCount: number): Projections[] {
  const costs = new Float64Array(segmentCount);
  const fractions = new Float32Array(count * segmentCount);
  const previousSegments = new Int32Array(count * segmentCount);
  return Array.from({ length: count }, (_, index) => ({
    costs,
    fractions: fractions.subarray(index * segmentCount),
    previousSegments: previousSegments.subarray(index * segmentCount),
  }));
}

/**
 * Returns each stop's metres along `shape`, never decreasing, with the least total distance to the shape.
 * The nearest point alone is wrong where a route passes one street twice, so this is a dynamic program.
 * `statedSegments` is parallel to `stops`, and holds the segments that the feed states.
 */
export function projectStops(
  shape: Shape,
  stops: readonly Coordinate[],
  statedSegments: readonly (number | undefined)[],
): number[] {
  const [start, ...projections] = allocateProjections(stops.length + 1, shape.lats.length - 1);
  stops.forEach((stop, position) => {
    projectStop(shape, stop, projections[position - 1] ?? start, projections[position]);
    const statedSegment = statedSegments[position];
    if (statedSegment !== undefined) requireSegment(start.costs, statedSegment);
  });

  const distancesMeters: number[] = [];
  let segment = findCheapestSegment(start.costs);
  for (const { fractions, previousSegments } of projections.reverse()) {
    const startMeters = shape.distancesMeters[segment];
    distancesMeters.push(
      startMeters + fractions[segment] * (shape.distancesMeters[segment + 1] - startMeters),
    );
    segment = previousSegments[segment];
  }
  return distancesMeters.reverse();
}
