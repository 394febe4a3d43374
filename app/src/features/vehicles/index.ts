export { StopMarker } from './StopMarker';
export { TripRowLayout } from './TripRowLayout';
export { VEHICLE_MARKER_SIZE, VehicleMarker } from './VehicleMarker';
export { VehicleSheet } from './VehicleSheet';
