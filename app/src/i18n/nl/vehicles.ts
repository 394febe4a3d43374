import type { Messages } from '../en';

export const vehicles: Messages['vehicles'] = {
  title: 'Voertuig',
  offlineMessage: 'De haltes en de positie van dit voertuig verschijnen zodra je weer online bent.',
  position: {
    reported: 'gemeten positie',
    estimated: 'berekende positie',
    notStarted: 'nog niet vertrokken',
    none: 'geen positie',
  },
  phases: {
    notStarted: 'Deze rit rijdt {{day}}',
    finished: 'Deze rit is afgelopen',
    cancelled: 'Deze rit is afgeschaft',
  },
  skipped: 'Niet bediend',
  earlierStops_one: '{{count}} vorige halte',
  earlierStops_other: '{{count}} vorige haltes',
  stopsBeforeRider_one: 'Nog {{count}} halte voor de jouwe',
  stopsBeforeRider_other: 'Nog {{count}} haltes voor de jouwe',
  hideEarlierStops: 'Vorige haltes verbergen',
  continuesTo: 'Rijdt door naar {{headsign}}. Je kunt blijven zitten.',
  notFound: {
    title: 'Deze rit bestaat niet meer',
    message: 'De vervoerder heeft de rit uit de dienstregeling gehaald.',
    action: 'Terug naar de kaart',
  },
};
