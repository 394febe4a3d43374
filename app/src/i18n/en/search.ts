export const search = {
  placeholders: {
    map: 'Stop, station or address',
    origin: 'Where from?',
    destination: 'Where to?',
    favourite: 'Stop or station',
  },
  shortPlaceholder: 'Stop or address',
  clearText: 'Clear the search text',
  clearRecent: 'Clear recent searches',
  sections: {
    favourites: 'Favourites',
    recent: 'Recent',
    stops: 'Stops and stations',
    addresses: 'Places and addresses',
    more: 'More results',
  },
  municipality: 'Municipality',
  unknownHouseNumber: 'no.\u00A0{{number}} not found',
  stopsOnly: {
    offline: 'Offline · stops and stations only',
    reconnecting: 'Reconnecting… Stops and stations only',
    unavailable: 'Address search unavailable',
  },
  start: {
    title: 'Search all of Belgium',
    message: 'Type a name in Dutch, French, German or English. Two letters are enough to start.',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'Check the spelling. For a shop, a hotel or a hospital, type its street or a stop nearby.',
    cacheMessage: 'No stop stored on this phone matches. Connect to search everything.',
    action: 'Search again',
  },
} as const;
