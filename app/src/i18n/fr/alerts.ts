import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  title: 'Perturbations',
  scopeLabel: 'Zone',
  scopes: { nearMe: 'À proximité', favourites: 'Favoris', everywhere: 'Partout' },
  allOperators: 'Tous',
  sections: { operatorWide: 'Tout le réseau', current: 'En cours', planned: 'À venir' },
  showOnMap: 'Voir la carte',
  showDetail: 'Détails',
  showMore: 'Afficher la suite',
  namesAndMore_one: '{{names}} et\u00A0{{count}}\u00A0autre',
  namesAndMore_other: '{{names}} et\u00A0{{count}}\u00A0autres',
  incomplete: 'Pas de mise à jour pour {{operators}}. Cette liste peut être incomplète.',
  effects: {
    NO_SERVICE: 'Interruption',
    REDUCED_SERVICE: 'Service réduit',
    SIGNIFICANT_DELAYS: 'Retards',
    DETOUR: 'Déviation',
    ADDITIONAL_SERVICE: 'Service renforcé',
    MODIFIED_SERVICE: 'Service adapté',
    STOP_MOVED: 'Arrêt déplacé',
    ACCESSIBILITY_ISSUE: 'Accès limité',
    OTHER_EFFECT: 'Avis',
    UNKNOWN_EFFECT: 'Avis',
    NO_EFFECT: 'Information',
  },
  period: {
    since: { time: 'Depuis {{instant}}', date: 'Depuis le {{instant}}' },
    from: { time: 'Dès {{instant}}', date: 'Dès le {{instant}}' },
    until: { time: 'Jusqu’à {{instant}}', date: 'Jusqu’au {{instant}}' },
    unspecified: 'Dates éventuelles dans le texte',
    more_one: 'et {{count}} autre période',
    more_other: 'et {{count}} autres périodes',
  },
  detail: {
    title: 'Perturbation',
    routeStops_one: '{{count}} arrêt sur le parcours',
    routeStops_other: '{{count}} arrêts sur le parcours',
    stops_one: '{{count}} arrêt concerné',
    stops_other: '{{count}} arrêts concernés',
  },
  languages: {
    nl: 'En néerlandais',
    fr: 'En français',
    de: 'En allemand',
    en: 'En anglais',
    other: 'Dans une autre langue',
  },
  actions: { showAll: 'Tout afficher', refresh: 'Actualiser', allowLocation: 'Activer la localisation' },
  states: {
    none: {
      title: 'Aucune perturbation',
      message: 'Aucun opérateur ne signale de perturbation ni de travaux.',
    },
    noneForFilter: {
      title: 'Rien pour ce filtre',
      message: 'Aucune perturbation n’est signalée ici. Il peut y en avoir ailleurs.',
    },
    noFavourites: {
      title: 'Aucun arrêt favori',
      message: 'Ajoutez un arrêt à vos favoris pour voir ici les perturbations de ses lignes.',
    },
    locationRefused: {
      title: 'Localisation désactivée',
      message:
        'Autorisez-la pour voir les perturbations autour de vous. Votre position exacte reste sur ce téléphone.',
    },
    locationFailed: {
      title: 'Position introuvable',
      message: 'Vérifiez que la localisation est activée, ou choisissez Partout.',
    },
    outsideBelgium: {
      title: 'Vous êtes hors de Belgique',
      message: 'Seules les perturbations des opérateurs belges sont reprises ici.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'Il peut y avoir des perturbations. Elles s’afficheront dès le retour de la connexion.',
    },
    unavailable: {
      title: 'Temps réel indisponible',
      message: 'Il peut y avoir des perturbations, mais le serveur ne répond pas pour le moment.',
    },
    operatorDown: {
      title: 'Informations manquantes',
      message: 'Pas de mise à jour pour {{operators}} en ce moment\u00A0: il peut y avoir des perturbations.',
    },
  },
};
