import type { Messages } from '../en';

export const search: Messages['search'] = {
  placeholders: {
    map: 'Arrêt, gare, adresse',
    origin: 'D’où partez-vous\u00A0?',
    destination: 'Où allez-vous\u00A0?',
    favourite: 'Arrêt ou gare',
  },
  shortPlaceholder: 'Arrêt ou adresse',
  clearText: 'Effacer le texte',
  clearRecent: 'Effacer les recherches récentes',
  sections: {
    favourites: 'Favoris',
    recent: 'Récents',
    stops: 'Arrêts et gares',
    addresses: 'Lieux et adresses',
    more: 'Autres résultats',
  },
  municipality: 'Commune',
  unknownHouseNumber: 'nº\u00A0{{number}} introuvable',
  stopsOnly: {
    offline: 'Hors ligne · arrêts et gares uniquement',
    reconnecting: 'Reconnexion… Arrêts et gares uniquement',
    unavailable: 'Recherche d’adresses indisponible',
  },
  start: {
    title: 'Cherchez dans toute la Belgique',
    message: 'Tapez un nom en français, néerlandais, allemand ou anglais. Deux lettres suffisent.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message:
      'Vérifiez l’orthographe. Pour un magasin, un hôtel ou un hôpital, tapez sa rue ou un arrêt proche.',
    cacheMessage: 'Aucun arrêt de ce téléphone ne correspond. Repassez en ligne pour chercher partout.',
    action: 'Nouvelle recherche',
  },
};
