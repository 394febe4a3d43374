import type { Messages } from '../en';

export const map: Messages['map'] = {
  label: 'Kaart',
  search: 'Zoek een halte, station of adres',
  settings: 'Instellingen',
  locate: 'Toon mijn locatie',
  offline: 'Offline · geen realtime-info',
  operatorDown: 'Geen realtime-info van {{operators}}',
  styleFailed: 'Kaart niet geladen',
  noTrains: 'Er rijden nu geen treinen',
  noVehicles: 'Hier rijden nu geen voertuigen',
  legend: {
    reported: 'Gemeten',
    estimated: 'Berekend',
    description:
      'Legende: een vol gekleurd voertuig stuurt zijn positie door, van de andere is de positie berekend.',
  },
  location: {
    undetermined: {
      title: 'Ritten in je buurt',
      message: 'Je exacte locatie blijft op dit toestel.',
      action: 'Aanzetten',
    },
    denied: {
      title: 'Locatie staat uit',
      message: 'Zet ze aan, of zoom in om vertrektijden te zien.',
      action: 'Aanzetten',
    },
    blocked: {
      title: 'Locatie geblokkeerd',
      message: 'Sta ze toe in de instellingen van je toestel.',
      action: 'Wijzigen',
    },
    granted: {
      title: 'Ritten in je buurt',
      message: 'Of zoom in om elders vertrektijden te zien.',
      action: 'Tonen',
    },
    outsideBelgium: {
      title: 'Je bent niet in België',
      message: 'Zoek een halte, of zoom in om vertrektijden te zien.',
      action: 'Zoeken',
    },
    approximate: 'Locatie bij benadering',
    notFound: 'Je locatie is niet gevonden. Controleer of locatie aanstaat.',
  },
};
