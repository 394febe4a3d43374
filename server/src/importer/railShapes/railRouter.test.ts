import { describe, expect, it } from 'vitest';
import { buildWayGraph, formatMapPath, getMapCoordinate } from '../../../test/geography/buildWayGraph';
import { RailRouter } from './railRouter';

describe('RailRouter', () => {
  it('follows the track between two stops', () => {
    const router = new RailRouter(buildWayGraph('0,0 2000,500 4000,0'));

    const shape = router.findShape([getMapCoordinate(0, 0), getMapCoordinate(4000, 0)]);

    expect(formatMapPath(shape?.positions)).toBe('0,0 2000,500 4000,0');
  });

  it('snaps a stop to a segment rather than to its nearest node', () => {
    const router = new RailRouter(buildWayGraph('0,0 5000,0'));

    const shape = router.findShape([getMapCoordinate(4000, 20), getMapCoordinate(400, -20)]);

    expect(formatMapPath(shape?.positions)).toBe('4000,0 400,0');
  });

  it('reaches a stop 150 m beyond the end of the first segment', () => {
    const router = new RailRouter(buildWayGraph('0,0 3000,0 5000,0'));

    const shape = router.findShape([getMapCoordinate(1000, 0), getMapCoordinate(3150, 0)]);

    expect(formatMapPath(shape?.positions)).toBe('1000,0 3000,0 3150,0');
  });

  it('gives each stop its point on the shape', () => {
    const router = new RailRouter(buildWayGraph('0,0 1000,0 3000,0 5000,0'));

    const shape = router.findShape([
      getMapCoordinate(0, 0),
      getMapCoordinate(2000, 0),
      getMapCoordinate(4000, 0),
    ]);

    expect(formatMapPath(shape?.stopPointIndexes.map((index) => shape.positions[index]))).toBe(
      '0,0 2000,0 4000,0',
    );
  });

  it('uses the main line when the nearest track is a siding that connects beyond the stop', () => {
    const router = new RailRouter(buildWayGraph('0,0 5000,0', '5000,0 4500,20 3500,20'));

    const shape = router.findShape([getMapCoordinate(0, 0), getMapCoordinate(4000, 25)]);

    expect(formatMapPath(shape?.positions)).toBe('0,0 4000,0');
  });

  it('takes a longer curve instead of reversing at a switch', () => {
    const mainLine = '0,0 2000,0';
    const trailingBranch = '2000,0 1500,500 1500,2000';
    const curve = '2000,0 2500,500 2500,1500 1500,2000';
    const router = new RailRouter(buildWayGraph(mainLine, trailingBranch, curve));

    const shape = router.findShape([getMapCoordinate(0, 0), getMapCoordinate(1500, 2000)]);

    expect(formatMapPath(shape?.positions)).toBe(`0,0 ${curve}`);
  });

  it('returns no shape when the tracks have a gap', () => {
    const router = new RailRouter(buildWayGraph('0,0 2000,0', '2100,0 4000,0'));

    expect(router.findShape([getMapCoordinate(0, 0), getMapCoordinate(4000, 0)])).toBeUndefined();
  });

  it('returns no shape when a stop is far from every track', () => {
    const router = new RailRouter(buildWayGraph('0,0 4000,0'));

    expect(router.findShape([getMapCoordinate(0, 0), getMapCoordinate(4000, 2000)])).toBeUndefined();
  });

  it('returns no shape when the only path is an implausible detour', () => {
    const router = new RailRouter(buildWayGraph('0,0 0,20000 1000,21000 2000,21000 3000,20000 3000,0'));

    expect(router.findShape([getMapCoordinate(0, 0), getMapCoordinate(3000, 0)])).toBeUndefined();
  });
});
