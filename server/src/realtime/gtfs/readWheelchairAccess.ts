import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

const { WheelchairAccessible } = bindings.transit_realtime.VehicleDescriptor;

const WHEELCHAIR_ACCESS: Partial<Record<number, boolean | null>> = {
  [WheelchairAccessible.UNKNOWN]: null,
  [WheelchairAccessible.WHEELCHAIR_ACCESSIBLE]: true,
  [WheelchairAccessible.WHEELCHAIR_INACCESSIBLE]: false,
};

/** Returns null for UNKNOWN, which replaces the timetable's value, and nothing for NO_VALUE, which keeps it. */
export function readWheelchairAccess(
  vehicle: transit_realtime.IVehicleDescriptor | null | undefined,
): boolean | null | undefined {
  return WHEELCHAIR_ACCESS[vehicle?.wheelchairAccessible ?? WheelchairAccessible.NO_VALUE];
}
