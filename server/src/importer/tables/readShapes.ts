import { MICRODEGREES_PER_DEGREE } from '@transit/core';
import { DistinctStrings } from '../../arrays/distinctStrings';
import { NO_INDEX } from '../../arrays/indexLists';
import { Int32List } from '../../arrays/int32List';
import type { CsvRow } from '../files/csvRow';
import { NO_TRAVELED_DISTANCE, type FeedShape } from '../gtfs/gtfsFeed';
import { getCoordinate, getInteger, getText, getTraveledDistance } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

const REQUIRED_COLUMNS = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];

export interface ShapesTable {
  shapes: FeedShape[];
  shapeIndexesById: Map<string, number>;
}

/** Holds the rows of `shapes.txt`. They come in any order, so the points of each shape form a linked list. */
class ShapePointStore {
  private readonly lastPoints: number[] = [];
  private readonly previousPoints = new Int32List();
  private readonly sequences = new Int32List();
  private readonly lats = new Int32List();
  private readonly lons = new Int32List();
  private readonly traveledDistances = new Int32List();

  add(idIndex: number, row: CsvRow): void {
    const { lat, lon } = getCoordinate(row, 'shape_pt_lat', 'shape_pt_lon');
    this.sequences.push(getInteger(row, 'shape_pt_sequence'));
    this.lats.push(Math.round(lat * MICRODEGREES_PER_DEGREE));
    this.lons.push(Math.round(lon * MICRODEGREES_PER_DEGREE));
    this.traveledDistances.push(getTraveledDistance(row));
    this.previousPoints.push(this.lastPoints[idIndex] ?? NO_INDEX);
    this.lastPoints[idIndex] = this.sequences.length - 1;
  }

  /** Returns nothing for a shape with fewer than two points. */
  findShape(idIndex: number): FeedShape | undefined {
    const points = this.getPoints(idIndex);
    if (points.length < 2) return undefined;
    const distances = points.map((point) => this.traveledDistances.get(point));
    return {
      lats: new Float32Array(points.map((point) => this.lats.get(point) / MICRODEGREES_PER_DEGREE)),
      lons: new Float32Array(points.map((point) => this.lons.get(point) / MICRODEGREES_PER_DEGREE)),
      traveledDistances: distances.includes(NO_TRAVELED_DISTANCE) ? undefined : new Int32Array(distances),
    };
  }

  private getPoints(idIndex: number): number[] {
    const { previousPoints, sequences } = this;
    const lastPoint = this.lastPoints[idIndex] ?? NO_INDEX;
    const points: number[] = [];
    for (let point = lastPoint; point !== NO_INDEX; point = previousPoints.get(point)) points.push(point);
    return points.reverse().sort((first, second) => sequences.get(first) - sequences.get(second));
  }
}

export async function readShapes(tables: GtfsTables): Promise<ShapesTable> {
  const shapeIds = new DistinctStrings();
  const store = new ShapePointStore();
  await tables.readTable('shapes.txt', REQUIRED_COLUMNS, (row) => {
    store.add(shapeIds.add(getText(row, 'shape_id')), row);
  });

  const table: ShapesTable = { shapes: [], shapeIndexesById: new Map() };
  for (const [idIndex, shapeId] of shapeIds.values.entries()) {
    const shape = store.findShape(idIndex);
    if (shape)
      table.shapeIndexesById.set(
        shapeId,
        table.shapes.push({ ...shape, id: tables.getLocalId(shapeId) }) - 1,
      );
  }
  return table;
}
