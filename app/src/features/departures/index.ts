export { FilterChips } from './filters/FilterChips';
export { hasFilterChoices, listFilterOptions } from './filters/filterOptions';
export { AddressSheet } from './nearby/AddressSheet';
export { NearbySheet } from './nearby/NearbySheet';
export type { DepartureItem } from './row/departureItems';
export { DepartureDivider, DepartureRow } from './row/DepartureRow';
export { DepartureSkeleton } from './row/DepartureSkeleton';
export { useDepartureItems } from './row/useDepartureItems';
export { StopSheet } from './stop/StopSheet';
