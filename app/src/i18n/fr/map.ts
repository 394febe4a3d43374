import type { Messages } from '../en';

export const map: Messages['map'] = {
  label: 'Carte',
  search: 'Rechercher\u00A0: arrêt, gare, adresse',
  settings: 'Réglages',
  locate: 'Me localiser',
  offline: 'Hors ligne · pas de temps réel',
  operatorDown: 'Pas de temps réel pour {{operators}}',
  styleFailed: 'Fond de carte indisponible',
  noTrains: 'Aucun train ne circule',
  noVehicles: 'Aucun véhicule par ici',
  legend: {
    reported: 'Transmise',
    estimated: 'Calculée',
    description:
      'Légende\u00A0: un véhicule en couleur pleine transmet sa position, celle des autres est calculée.',
  },
  location: {
    undetermined: {
      title: 'Départs près de vous',
      message: 'Votre position exacte reste sur ce téléphone.',
      action: 'Activer',
    },
    denied: {
      title: 'Position désactivée',
      message: 'Activez-la, ou zoomez pour voir les départs.',
      action: 'Activer',
    },
    blocked: {
      title: 'Position bloquée',
      message: 'Autorisez-la dans les réglages du téléphone.',
      action: 'Modifier',
    },
    granted: {
      title: 'Départs près de vous',
      message: 'Ou zoomez pour voir les départs ailleurs.',
      action: 'Afficher',
    },
    outsideBelgium: {
      title: 'Vous êtes hors de Belgique',
      message: 'Cherchez un arrêt, ou zoomez sur la carte.',
      action: 'Chercher',
    },
    approximate: 'Position approximative',
    notFound: 'Position introuvable. Vérifiez que la localisation est activée.',
  },
};
