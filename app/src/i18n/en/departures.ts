export const departures = {
  title: 'Departures',
  offlineMessage: 'No upcoming departures are saved for this stop. They load as soon as you are back online.',
  row: { previousDelay: 'was {{delay}}' },
  filters: { all: 'All', line: 'Line', memberStop: 'Direction', towards: 'Towards {{name}}' },
  favourite: {
    add: 'Add to favourites',
    remove: 'Remove from favourites',
    removed: 'Removed from favourites',
    limitReached: 'You can keep {{limit}} favourites. Delete one first.',
  },
  plan: { open: 'Plan trip', from: 'Plan from here', to: 'Plan to here' },
  wheelchair: { yes: 'Wheelchair accessible', no: 'No wheelchair access' },
  later: { open: 'Later departures', until: 'Shown until {{time}}' },
  allCancelled: { message: 'All these departures are cancelled', action: 'Alternatives' },
  none: {
    title: 'Nothing for 90 minutes',
    next: 'Next departure: {{time}}, {{line}} to {{headsign}}.',
    noNext: 'The timetable has no departure from this stop in the coming days.',
  },
  noMatch: {
    title: 'Nothing for this filter',
    message: 'This stop has other departures in the next 90 minutes.',
    action: 'Show all',
  },
  notFound: {
    title: 'This stop no longer exists',
    message: 'It is not in the operator’s current timetable.',
    action: 'Find a stop',
  },
  nearby: {
    title: 'Nearby',
    nothingSaved: 'No saved departures',
    noStops: { title: 'No stops around here', message: 'Move the map, or search for a stop.' },
    notDownloaded: { title: 'No stops saved yet', message: 'They download as soon as you are online.' },
  },
} as const;
