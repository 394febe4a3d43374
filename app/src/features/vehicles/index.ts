export { TripRowLayout } from './TripRowLayout';
export { VehicleSheet } from './VehicleSheet';
