import type { Coordinate } from '@transit/core';
import type { Shape } from '../timetable/shape';
import { getVectorLength } from './planarPoint';

/** About 200 m. Farther segments are searched only when the stops have no ordered projections within this radius. */
const SEARCH_RADIUS_DEGREES = 0.002;
/** About 100 m. A stated segment that is this much farther from its stop than the best one is a fault of the feed. */
const MAX_STATED_DEVIATION_DEGREES = 0.001;

/** Stop position → the segment on which the feed's `shape_dist_traveled` puts the stop. */
type StatedSegments = readonly (number | undefined)[];

/** A stop's point on one segment, after the best projections of the stops before it. */
interface Projection {
  segment: number;
  /** How far along the segment the stop lies, from 0 to 1. */
  fraction: number;
  /** The sum of the distances between these stops and their points, in degrees of latitude. */
  cost: number;
  previous: Projection | undefined;
}

const START: Projection = { segment: -1, fraction: 0, cost: 0, previous: undefined };

function getLonScale({ lat }: Coordinate): number {
  return Math.cos((lat * Math.PI) / 180);
}

function overlapsRange(degrees: Float32Array, segment: number, min: number, max: number): boolean {
  const start = degrees[segment];
  const end = degrees[segment + 1];
  return (start >= min || end >= min) && (start <= max || end <= max);
}

/** Returns the segments whose bounding box is within `radiusDegrees` of `stop`, ascending. */
function findSegments({ lats, lons }: Shape, stop: Coordinate, radiusDegrees: number): number[] {
  const { lat, lon } = stop;
  const lonRadius = radiusDegrees / getLonScale(stop);
  const segments: number[] = [];
  for (let segment = 0; segment < lats.length - 1; segment++) {
    if (
      overlapsRange(lats, segment, lat - radiusDegrees, lat + radiusDegrees) &&
      overlapsRange(lons, segment, lon - lonRadius, lon + lonRadius)
    )
      segments.push(segment);
  }
  return segments;
}

/** Returns the point of `segment` that is nearest to `stop` and not before `previous`. */
function projectOntoSegment(
  { lats, lons }: Shape,
  segment: number,
  stop: Coordinate,
  previous: Projection,
): Projection {
  const lonScale = getLonScale(stop);
  const segmentX = (lons[segment + 1] - lons[segment]) * lonScale;
  const segmentY = lats[segment + 1] - lats[segment];
  const stopX = (stop.lon - lons[segment]) * lonScale;
  const stopY = stop.lat - lats[segment];
  const lineFraction =
    (stopX * segmentX + stopY * segmentY) / (segmentX * segmentX + segmentY * segmentY || 1);
  const minFraction = previous.segment === segment ? previous.fraction : 0;
  const fraction = Math.min(Math.max(lineFraction, minFraction), 1);
  const distanceDegrees = getVectorLength(stopX - fraction * segmentX, stopY - fraction * segmentY);
  return { segment, fraction, cost: previous.cost + distanceDegrees, previous };
}

export function isNearShape(shape: Shape, stop: Coordinate, radiusDegrees: number): boolean {
  return findSegments(shape, stop, radiusDegrees).some(
    (segment) => projectOntoSegment(shape, segment, stop, START).cost <= radiusDegrees,
  );
}

/** Prefers `first` when the costs are equal. */
function chooseCheaper(first: Projection | undefined, second: Projection): Projection {
  return first && first.cost <= second.cost ? first : second;
}

/** Returns the best projection onto each of `segments`. Both lists of projections are ordered by segment. */
function projectStop(
  shape: Shape,
  stop: Coordinate,
  segments: readonly number[],
  previousProjections: readonly Projection[],
): Projection[] {
  const projections: Projection[] = [];
  let cheapestEarlier: Projection | undefined;
  let index = 0;
  for (const segment of segments) {
    for (; index < previousProjections.length && previousProjections[index].segment < segment; index++)
      cheapestEarlier = chooseCheaper(cheapestEarlier, previousProjections[index]);

    let projection = cheapestEarlier && projectOntoSegment(shape, segment, stop, cheapestEarlier);
    const previous = previousProjections.at(index);
    if (previous?.segment === segment)
      projection = chooseCheaper(projection, projectOntoSegment(shape, segment, stop, previous));
    if (projection) projections.push(projection);
  }
  return projections;
}

function applyStatedSegment(projections: Projection[], statedSegment: number | undefined): Projection[] {
  const stated = projections.find(({ segment }) => segment === statedSegment);
  const isPlausible =
    stated && projections.every(({ cost }) => stated.cost - cost <= MAX_STATED_DEVIATION_DEGREES);
  return isPlausible ? [stated] : projections;
}

/** Returns the projections of the last stop. */
function findProjections(
  shape: Shape,
  stops: readonly Coordinate[],
  statedSegments: StatedSegments,
  radiusDegrees: number,
): Projection[] {
  let projections = [START];
  for (const [position, stop] of stops.entries()) {
    const segments = findSegments(shape, stop, radiusDegrees);
    projections = applyStatedSegment(
      projectStop(shape, stop, segments, projections),
      statedSegments[position],
    );
  }
  return projections;
}

function getShapeMeters({ distancesMeters }: Shape, { segment, fraction }: Projection): number {
  return distancesMeters[segment] + fraction * (distancesMeters[segment + 1] - distancesMeters[segment]);
}

/**
 * Returns each stop's metres along `shape`, never decreasing, with the least total distance to the shape.
 * The nearest point alone is wrong where a route passes one street twice, so this is a dynamic program.
 */
export function projectStops(
  shape: Shape,
  stops: readonly Coordinate[],
  statedSegments: StatedSegments = [],
): number[] {
  const nearProjections = findProjections(shape, stops, statedSegments, SEARCH_RADIUS_DEGREES);
  const lastProjections =
    nearProjections.length > 0 ? nearProjections : findProjections(shape, stops, statedSegments, Infinity);

  const distancesMeters: number[] = [];
  let projection = lastProjections.reduce(chooseCheaper);
  for (; projection.previous; projection = projection.previous)
    distancesMeters.push(getShapeMeters(shape, projection));
  return distancesMeters.reverse();
}
