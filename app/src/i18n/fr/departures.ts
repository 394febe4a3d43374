import type { Messages } from '../en';

export const departures: Messages['departures'] = {
  title: 'Départs',
  offlineMessage:
    'Aucun départ n’est enregistré pour cet arrêt. Ils s’afficheront dès le retour de la connexion.',
  row: { previousDelay: 'était à {{delay}}' },
  filters: { all: 'Tout', line: 'Ligne', memberStop: 'Direction', towards: 'Vers {{name}}' },
  favourite: {
    add: 'Ajouter aux favoris',
    remove: 'Retirer des favoris',
    removed: 'Retiré des favoris',
    limitReached: 'Vous pouvez garder {{limit}} favoris. Supprimez-en un d’abord.',
  },
  plan: { open: 'Itinéraire', from: 'Partir d’ici', to: 'S’y rendre' },
  wheelchair: { yes: 'Accessible aux PMR', no: 'Pas d’accès PMR' },
  later: { open: 'Départs suivants', until: 'Affichés jusqu’à {{time}}' },
  allCancelled: { message: 'Tous ces départs sont supprimés', action: 'Alternatives' },
  none: {
    title: 'Aucun départ d’ici 90\u00A0minutes',
    next: 'Prochain départ\u00A0: {{time}}, {{line}} vers {{headsign}}.',
    noNext: 'L’horaire ne prévoit aucun départ de cet arrêt ces prochains jours.',
  },
  noMatch: {
    title: 'Rien pour ce filtre',
    message: 'Il y a d’autres départs de cet arrêt d’ici 90\u00A0minutes.',
    action: 'Tout afficher',
  },
  notFound: {
    title: 'Cet arrêt n’existe plus',
    message: 'Il ne figure pas dans l’horaire actuel.',
    action: 'Chercher un arrêt',
  },
  nearby: {
    title: 'À proximité',
    nothingSaved: 'Aucun départ enregistré',
    noStops: { title: 'Aucun arrêt à proximité', message: 'Déplacez la carte ou cherchez un arrêt.' },
    notDownloaded: {
      title: 'Aucun arrêt enregistré',
      message: 'Ils seront téléchargés dès le retour de la connexion.',
    },
  },
};
