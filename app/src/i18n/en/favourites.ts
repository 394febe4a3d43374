export const favourites = {
  sections: { stops: 'Stops', routes: 'Saved routes' },
  empty: {
    title: 'No favourites yet',
    message: 'Tap the star on a stop to see its next departures here. They stay on this phone.',
    action: 'Find a stop',
  },
  hints: {
    stops: { title: 'Add a stop', subtitle: 'See its next departures here' },
    routes: { title: 'Save a route', subtitle: 'Plan a journey, then tap the bookmark' },
  },
  actions: {
    add: 'Add a favourite stop',
    menu: 'Options for {{label}}',
    rename: 'Rename',
    moveToTop: 'Move to top',
    moveUp: 'Move up',
    moveDown: 'Move down',
    delete: 'Delete',
    reverse: 'Reverse {{label}}',
  },
  deleted: '{{label}} deleted',
  addResults: {
    ok: '{{label}} added',
    duplicate: '{{label}} is already in your favourites.',
    limitReached: 'No room for {{label}}: the list is full.',
  },
  stop: {
    line: 'Line {{name}}',
    alerts_one: '{{count}} disruption',
    alerts_other: '{{count}} disruptions',
    filter: 'Filter departures',
    filterNote: 'This favourite shows only the departures that you choose.',
    oneDirection: 'One direction',
    next: 'Next departure: {{time}}',
  },
  route: {
    to: 'to {{name}}',
    from: 'from {{name}}',
    fromMyLocation: 'from my location',
    reverseExists: 'The return route is already saved.',
    needsLocation: 'Allow location to see the next journey',
  },
} as const;
