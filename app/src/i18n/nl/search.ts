import type { Messages } from '../en';

export const search: Messages['search'] = {
  placeholders: {
    map: 'Halte, station of adres',
    origin: 'Waar vertrek je?',
    destination: 'Waar naartoe?',
    favourite: 'Halte of station',
  },
  shortPlaceholder: 'Halte of adres',
  clearText: 'Zoektekst wissen',
  clearRecent: 'Recente zoekopdrachten wissen',
  sections: {
    favourites: 'Favorieten',
    recent: 'Recent',
    stops: 'Haltes en stations',
    addresses: 'Plaatsen en adressen',
    more: 'Meer resultaten',
  },
  municipality: 'Gemeente',
  unknownHouseNumber: 'nr.\u00A0{{number}} niet gevonden',
  stopsOnly: {
    offline: 'Offline · alleen haltes en stations',
    reconnecting: 'Opnieuw verbinden… Alleen haltes en stations',
    unavailable: 'Adressen zoeken lukt momenteel niet',
  },
  start: {
    title: 'Zoek in heel België',
    message: 'Typ een naam in het Nederlands, Frans, Duits of Engels. Twee letters volstaan om te beginnen.',
  },
  noMatch: {
    title: 'Niets gevonden',
    message:
      'Controleer de spelling. Zoek je een winkel, hotel of ziekenhuis? Typ dan de straat of een halte in de buurt.',
    cacheMessage: 'Niets gevonden tussen de haltes op dit toestel. Ga online om alles te doorzoeken.',
    action: 'Opnieuw zoeken',
  },
};
