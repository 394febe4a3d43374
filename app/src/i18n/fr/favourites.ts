import type { Messages } from '../en';

export const favourites: Messages['favourites'] = {
  sections: { stops: 'Arrêts', routes: 'Trajets enregistrés' },
  empty: {
    title: 'Pas encore de favoris',
    message:
      'Touchez l’étoile d’un arrêt pour voir ici ses prochains départs. Vos favoris restent sur ce téléphone.',
    action: 'Chercher un arrêt',
  },
  hints: {
    stops: { title: 'Ajouter un arrêt', subtitle: 'Ses prochains départs s’affichent ici' },
    routes: { title: 'Enregistrer un trajet', subtitle: 'Planifiez-le, puis touchez le signet' },
  },
  actions: {
    add: 'Ajouter un arrêt favori',
    menu: 'Options pour {{label}}',
    rename: 'Renommer',
    moveToTop: 'Placer en premier',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    delete: 'Supprimer',
    reverse: 'Inverser {{label}}',
  },
  deleted: '«\u00A0{{label}}\u00A0» supprimé',
  addResults: {
    ok: '«\u00A0{{label}}\u00A0» ajouté',
    duplicate: '«\u00A0{{label}}\u00A0» est déjà dans vos favoris.',
    limitReached: 'Plus de place pour «\u00A0{{label}}\u00A0»\u00A0: la liste est pleine.',
  },
  stop: {
    line: 'Ligne {{name}}',
    alerts_one: '{{count}} perturbation',
    alerts_other: '{{count}} perturbations',
    filter: 'Filtrer les départs',
    filterNote: 'Ce favori n’affiche que les départs que vous choisissez.',
    oneDirection: 'Un seul sens',
    next: 'Prochain départ\u00A0: {{time}}',
  },
  route: {
    to: 'vers {{name}}',
    from: 'depuis {{name}}',
    fromMyLocation: 'depuis ma position',
    reverseExists: 'Le trajet retour est déjà enregistré.',
    needsLocation: 'Autorisez la localisation pour voir le prochain trajet',
  },
};
