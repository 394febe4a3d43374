import { findLowerBound } from '../../arrays/binarySearch';
import { NO_INDEX } from '../../arrays/indexLists';
import { projectCoordinate } from '../../streets/planarPoint';
import type { StreetData } from '../../streets/streetGraph';
import { createWayGraph, type SegmentList, type WayGraph } from '../../streets/wayGraph';
import { mergeCoincidentNodes } from './mergeCoincidentNodes';
import { readOsmElements } from './readOsmElements';
import { removeIslands } from './removeIslands';
import { isRailTrack, isWalkable } from './wayRules';

/** Ends each way in a list of node ids. No OSM node has this id. */
const WAY_END_ID = 0;

/** A graph is null when the file has no way of its kind. */
export interface OsmData {
  streets: StreetData | null;
  tracks: WayGraph | null;
}

/** The nodes that the ways in use refer to. Most nodes of a real file belong to buildings. */
interface NodeTable {
  /** Ascending. */
  ids: Float64Array;
  xs: Float32Array;
  ys: Float32Array;
  /** 0 for a node that the file lacks, as at the edge of an extract. */
  isLocated: Uint8Array;
}

async function readWayNodeIds(path: string): Promise<{ streetNodeIds: number[]; trackNodeIds: number[] }> {
  const streetNodeIds: number[] = [];
  const trackNodeIds: number[] = [];
  await readOsmElements(path, (element) => {
    if (element.type !== 'way' || !element.tags) return;
    if (isWalkable(element.tags)) streetNodeIds.push(...element.refs, WAY_END_ID);
    if (isRailTrack(element.tags)) trackNodeIds.push(...element.refs, WAY_END_ID);
  });
  return { streetNodeIds, trackNodeIds };
}

async function readNodes(path: string, nodeIds: number[]): Promise<NodeTable> {
  const ids = new Float64Array(nodeIds).sort().filter((id, index, sortedIds) => id !== sortedIds[index - 1]);
  const xs = new Float32Array(ids.length);
  const ys = new Float32Array(ids.length);
  const isLocated = new Uint8Array(ids.length);
  await readOsmElements(path, (element) => {
    if (element.type !== 'node') return;
    const nodeIndex = findLowerBound(ids, element.id);
    if (ids[nodeIndex] !== element.id) return;
    const { x, y } = projectCoordinate(element);
    xs[nodeIndex] = x;
    ys[nodeIndex] = y;
    isLocated[nodeIndex] = 1;
  });
  return { ids, xs, ys, isLocated };
}

function createSegments({ ids, xs, ys, isLocated }: NodeTable, wayNodeIds: number[]): SegmentList {
  const segmentNodeIndexes = new Int32Array(wayNodeIds.length * 2);
  let length = 0;
  let previousIndex = NO_INDEX;
  for (const nodeId of wayNodeIds) {
    const nodeIndex = findLowerBound(ids, nodeId);
    if (isLocated[nodeIndex] && previousIndex !== NO_INDEX && previousIndex !== nodeIndex) {
      segmentNodeIndexes[length++] = previousIndex;
      segmentNodeIndexes[length++] = nodeIndex;
    }
    previousIndex = isLocated[nodeIndex] ? nodeIndex : NO_INDEX;
  }
  return { xs, ys, segmentNodeIndexes: segmentNodeIndexes.subarray(0, length) };
}

/** Reads the file twice, because its nodes precede the ways that tell which of them are in use. */
export async function readOsmFile(path: string): Promise<OsmData> {
  const { streetNodeIds, trackNodeIds } = await readWayNodeIds(path);
  const nodes = await readNodes(path, streetNodeIds.concat(trackNodeIds));
  return {
    streets: createWayGraph(removeIslands(createSegments(nodes, streetNodeIds))),
    tracks: createWayGraph(mergeCoincidentNodes(createSegments(nodes, trackNodeIds))),
  };
}
