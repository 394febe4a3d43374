export const settings = {
  title: 'Settings',
  sections: { display: 'Display', journeys: 'Journeys', data: 'Data' },
  system: 'System',
  systemNote: 'Follows your phone',
  language: 'Language',
  languageNote: 'Stop names stay as they are on the signs.',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  dimEstimated: { title: 'Dim calculated positions', subtitle: 'Vehicles that report no position' },
  walkSpeed: '{{distance}}/h',
  dataSources: {
    title: 'Data sources',
    lastRefresh: 'Last refreshed {{day}} at {{time}}',
    neverRefreshed: 'Not refreshed yet',
    summary: 'Official open data',
    validUntil: 'Timetables run until {{date}}',
    operators: 'Operators',
    otherSources: 'Portal, map and addresses',
    licence: 'Licence: {{licence}}',
    feeds: { up: 'Live', partial: 'Partly live', down: 'Timetable only' },
    purposes: {
      portal: 'Open data portal',
      basemap: 'Map',
      streets: 'Streets and railways',
      addresses: 'Addresses',
      stations: 'Station names',
      other: 'Other data',
    },
    modificationNotice:
      'Contains data originally published by these operators, modified by Belgian Public Transport.',
    disclaimer: 'This app is not made or endorsed by the operators.',
    linkFailed: 'Could not open {{url}}',
  },
  privacy: {
    title: 'Privacy',
    summary: 'No account, no tracking, no ads',
    introduction: 'The app talks to its own server and to nobody else.',
    sections: { local: 'Stays on this phone', sent: 'Sent to our server', kept: 'Kept by our server' },
    topics: {
      position: {
        title: 'Your exact position',
        message:
          'It is never sent and never stored. A journey that you follow keeps its start, rounded to about 100\u00A0m, until the ride ends.',
      },
      savedData: {
        title: 'What you save',
        message:
          'Favourites, routes, the names you give them, recent searches and settings are stored only here.',
      },
      mapArea: {
        title: 'The map area',
        message: 'Widened to blocks of more than a kilometre, also for disruptions near you.',
      },
      searchText: { title: 'Search text', message: 'What you type to find a stop or an address.' },
      stops: {
        title: 'Stops',
        message:
          'Those that you open, those nearby and those in Favourites, to get their departures and disruptions.',
      },
      trip: {
        title: 'The trip you follow',
        message:
          'Also a vehicle that you open, to get its live times, and the lines of a disruption that you open.',
      },
      journey: {
        title: 'Start and destination',
        message: 'Of a journey that you plan or have saved, rounded to about 100\u00A0m.',
      },
      logs: {
        title: 'Nothing about you',
        message: 'Its logs hold no IP address, search text, stop or map area.',
      },
    },
  },
  deleteAll: {
    action: 'Delete all local data',
    title: 'Delete all local data?',
    message:
      'This removes your favourites, saved routes, recent searches, settings and offline data, and ends the ride you follow. It cannot be undone.',
    confirm: 'Delete everything',
    done: 'All local data deleted',
  },
} as const;
