import type { Messages } from '../en';

export const vehicles: Messages['vehicles'] = {
  title: 'Véhicule',
  offlineMessage: 'Les arrêts et la position de ce véhicule s’afficheront dès le retour de la connexion.',
  position: {
    reported: 'position transmise',
    estimated: 'position calculée',
    notStarted: 'pas encore parti',
    none: 'pas de position',
  },
  phases: {
    notStarted: 'Ce trajet a lieu {{day}}',
    finished: 'Ce trajet est terminé',
    cancelled: 'Ce trajet est supprimé',
  },
  skipped: 'Non desservi',
  earlierStops_one: '{{count}} arrêt précédent',
  earlierStops_other: '{{count}} arrêts précédents',
  stopsBeforeRider_one: 'Encore {{count}} arrêt avant le vôtre',
  stopsBeforeRider_other: 'Encore {{count}} arrêts avant le vôtre',
  hideEarlierStops: 'Masquer les précédents',
  continuesTo: 'Continue vers {{headsign}}. Vous pouvez rester à bord.',
  notFound: {
    title: 'Ce trajet n’existe plus',
    message: 'L’opérateur l’a retiré de l’horaire.',
    action: 'Retour à la carte',
  },
};
