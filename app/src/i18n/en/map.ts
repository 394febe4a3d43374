export const map = {
  label: 'Map',
  search: 'Search for a stop, station or address',
  settings: 'Settings',
  locate: 'Locate me',
  offline: 'Offline · no live data',
  operatorDown: 'No live data from {{operators}}',
  styleFailed: 'Background map unavailable',
  noTrains: 'No trains running right now',
  noVehicles: 'No vehicles here right now',
  legend: {
    reported: 'Reported',
    estimated: 'Calculated',
    description:
      'Legend: a solid vehicle reports its position, and the position of the others is calculated.',
  },
  location: {
    undetermined: {
      title: 'See what leaves near you',
      message: 'Your exact position stays on this phone.',
      action: 'Turn on',
    },
    denied: {
      title: 'Location is off',
      message: 'Turn it on, or zoom in to see departures.',
      action: 'Turn on',
    },
    blocked: {
      title: 'Location is blocked',
      message: 'Allow it in your phone’s settings, or zoom in.',
      action: 'Change',
    },
    granted: {
      title: 'See what leaves near you',
      message: 'Or zoom in to see departures anywhere.',
      action: 'Show',
    },
    outsideBelgium: {
      title: 'You are outside Belgium',
      message: 'Search for a stop, or zoom in to see departures.',
      action: 'Search',
    },
    approximate: 'Your location is approximate',
    notFound: 'Can’t find your location. Check that location is on.',
  },
} as const;
