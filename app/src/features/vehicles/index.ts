export { VehicleSheet } from './VehicleSheet';
