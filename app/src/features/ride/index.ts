export { RideBar } from './bar/RideBar';
export { useRideSnapshot } from './control/rideContext';
export { getRideMapContent, type RideMapContent } from './display/rideMapContent';
export { RideSheet } from './sheet/RideSheet';
export { FollowJourneyButton, FollowRideButton } from './start/FollowButtons';
