import { MICRODEGREES_PER_DEGREE, type LonLat } from '@transit/core';
import { DistinctStrings } from '../../arrays/distinctStrings';
import { NO_INDEX } from '../../arrays/indexLists';
import { Int32List } from '../../arrays/int32List';
import { createFeedShape } from '../gtfs/feedShape';
import type { FeedShape } from '../gtfs/gtfsFeed';
import { getCoordinate, getInteger, getText } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

const REQUIRED_COLUMNS = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];

export interface ShapesTable {
  shapes: FeedShape[];
  shapeIndexesById: Map<string, number>;
}

/** A shape with fewer than two valid points is omitted. */
export async function readShapes(tables: GtfsTables): Promise<ShapesTable> {
  const shapeIds = new DistinctStrings();
  // Rows come in any order, so the points of each shape form a linked list.
  const lastPoints: number[] = [];
  const [previousPoints, sequences, lats, lons] = Array.from({ length: 4 }, () => new Int32List());
  await tables.readTable('shapes.txt', REQUIRED_COLUMNS, (row) => {
    const idIndex = shapeIds.add(getText(row, 'shape_id'));
    const { lat, lon } = getCoordinate(row, 'shape_pt_lat', 'shape_pt_lon');
    sequences.push(getInteger(row, 'shape_pt_sequence'));
    lats.push(Math.round(lat * MICRODEGREES_PER_DEGREE));
    lons.push(Math.round(lon * MICRODEGREES_PER_DEGREE));
    previousPoints.push(lastPoints[idIndex] ?? NO_INDEX);
    lastPoints[idIndex] = sequences.length - 1;
  });

  const table: ShapesTable = { shapes: [], shapeIndexesById: new Map() };
  for (const [idIndex, shapeId] of shapeIds.values.entries()) {
    const lastPoint = lastPoints[idIndex] ?? NO_INDEX;
    const points: number[] = [];
    for (let point = lastPoint; point !== NO_INDEX; point = previousPoints.get(point)) points.push(point);
    if (points.length < 2) continue;

    const positions = points
      .reverse()
      .sort((first, second) => sequences.get(first) - sequences.get(second))
      .map((point): LonLat => [
        lons.get(point) / MICRODEGREES_PER_DEGREE,
        lats.get(point) / MICRODEGREES_PER_DEGREE,
      ]);
    table.shapeIndexesById.set(shapeId, table.shapes.push(createFeedShape(positions)) - 1);
  }
  return table;
}
