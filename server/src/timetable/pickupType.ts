/** `pickup_type` or `drop_off_type` → whether a rider without a booking can use the stop. */
export const IS_AVAILABLE_BY_PICKUP_TYPE = [true, false, false, true];
