import { z } from 'zod';
import { createNestedListSchema, idSchema, parseRows } from './dataset';
import { getPointId } from './network';

/** A vehicle in one poll. Nothing identifies it or its trip. */
export interface ObservedVehicle {
  lineId: string;
  /** The last stop that it reached. */
  pointId: string;
  /** 0 at that stop. The metro reports 1 for any distance. */
  distanceMeters: number;
  /** Often not the last stop of its trip, or no served stop at all. */
  destinationPointId: string;
}

const rowSchema = z.object({
  lineid: idSchema,
  vehiclepositions: createNestedListSchema(
    z.object({ pointId: idSchema, distanceFromPoint: z.number().min(0), directionId: idSchema.catch('') }),
  ),
});

export function parseVehiclePositions(pages: readonly Uint8Array[]): ObservedVehicle[] {
  return parseRows(pages, rowSchema).flatMap(({ lineid, vehiclepositions }) =>
    vehiclepositions.map(({ pointId, distanceFromPoint, directionId }) => ({
      lineId: lineid,
      pointId: getPointId(pointId),
      distanceMeters: distanceFromPoint,
      destinationPointId: getPointId(directionId),
    })),
  );
}
