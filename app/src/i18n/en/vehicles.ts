export const vehicles = {
  title: 'Vehicle',
  offlineMessage: 'The stops and position of this vehicle load as soon as you are back online.',
  position: {
    reported: 'reported position',
    estimated: 'calculated position',
    notStarted: 'not started yet',
    none: 'no position',
  },
  phases: {
    notStarted: 'This trip runs {{day}}',
    finished: 'This trip has ended',
    cancelled: 'This trip is cancelled',
  },
  skipped: 'Not served',
  earlierStops_one: '{{count}} earlier stop',
  earlierStops_other: '{{count}} earlier stops',
  stopsBeforeRider_one: '{{count}} stop before yours',
  stopsBeforeRider_other: '{{count}} stops before yours',
  hideEarlierStops: 'Hide earlier stops',
  continuesTo: 'Continues to {{headsign}}. You can stay on board.',
  notFound: {
    title: 'This trip is no longer listed',
    message: 'The operator has removed it from the timetable.',
    action: 'Back to the map',
  },
} as const;
