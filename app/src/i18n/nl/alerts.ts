import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  title: 'Storingen',
  scopeLabel: 'Gebied',
  scopes: { nearMe: 'In de buurt', favourites: 'Favorieten', everywhere: 'Overal' },
  allOperators: 'Alle',
  sections: { operatorWide: 'Hele net', current: 'Actuele meldingen', planned: 'Gepland' },
  showOnMap: 'Toon op kaart',
  showDetail: 'Details',
  showMore: 'Meer tonen',
  namesAndMore_one: '{{names}} en\u00A0{{count}}\u00A0andere',
  namesAndMore_other: '{{names}} en\u00A0{{count}}\u00A0andere',
  incomplete: 'Geen updates van {{operators}}. Deze lijst is mogelijk onvolledig.',
  effects: {
    NO_SERVICE: 'Onderbreking',
    REDUCED_SERVICE: 'Minder ritten',
    SIGNIFICANT_DELAYS: 'Vertragingen',
    DETOUR: 'Omleiding',
    ADDITIONAL_SERVICE: 'Extra ritten',
    MODIFIED_SERVICE: 'Aangepaste dienst',
    STOP_MOVED: 'Halte verplaatst',
    ACCESSIBILITY_ISSUE: 'Beperkt toegankelijk',
    OTHER_EFFECT: 'Melding',
    UNKNOWN_EFFECT: 'Melding',
    NO_EFFECT: 'Informatie',
  },
  period: {
    since: { time: 'Sinds {{instant}}', date: 'Sinds {{instant}}' },
    from: { time: 'Vanaf {{instant}}', date: 'Vanaf {{instant}}' },
    until: { time: 'Tot {{instant}}', date: 'T.e.m. {{instant}}' },
    unspecified: 'Eventuele datums in de tekst',
    more_one: 'en nog {{count}} periode',
    more_other: 'en nog {{count}} periodes',
  },
  detail: {
    title: 'Storing',
    routeStops_one: '{{count}} halte op het traject',
    routeStops_other: '{{count}} haltes op het traject',
    stops_one: '{{count}} betrokken halte',
    stops_other: '{{count}} betrokken haltes',
  },
  languages: {
    nl: 'In het Nederlands',
    fr: 'In het Frans',
    de: 'In het Duits',
    en: 'In het Engels',
    other: 'In een andere taal',
  },
  actions: { showAll: 'Alle storingen tonen', refresh: 'Vernieuwen', allowLocation: 'Locatie aanzetten' },
  states: {
    none: {
      title: 'Geen storingen',
      message: 'Geen enkele vervoerder meldt een storing of geplande werken.',
    },
    noneForFilter: {
      title: 'Niets voor deze filter',
      message: 'Hier is geen storing gemeld. Elders misschien wel.',
    },
    noFavourites: {
      title: 'Nog geen favoriete haltes',
      message: 'Voeg een halte toe aan je favorieten, dan zie je hier de storingen op die lijnen.',
    },
    locationRefused: {
      title: 'Locatie staat uit',
      message:
        'Sta locatie toe om de storingen in je buurt te zien. Je exacte locatie blijft op dit toestel.',
    },
    locationFailed: {
      title: 'Locatie niet gevonden',
      message: 'Controleer of locatie aanstaat, of kies Overal.',
    },
    outsideBelgium: {
      title: 'Je bent niet in België',
      message: 'Je ziet hier alleen storingen van de Belgische vervoerders.',
    },
    offline: {
      title: 'Je bent offline',
      message: 'Er kunnen storingen zijn. Ze verschijnen zodra je weer online bent.',
    },
    unavailable: {
      title: 'Realtime-info niet beschikbaar',
      message: 'Er kunnen storingen zijn, maar de server antwoordt momenteel niet.',
    },
    operatorDown: {
      title: 'Er ontbreekt informatie',
      message: 'Er zijn momenteel geen updates van {{operators}}, dus er kunnen storingen zijn.',
    },
  },
};
