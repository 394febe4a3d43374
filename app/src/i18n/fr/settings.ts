import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Réglages',
  sections: { display: 'Affichage', journeys: 'Trajets', data: 'Données' },
  system: 'Système',
  systemNote: 'Comme votre téléphone',
  language: 'Langue',
  languageNote: 'Les noms d’arrêts restent ceux des panneaux.',
  appearance: { title: 'Apparence', light: 'Clair', dark: 'Sombre' },
  dimEstimated: { title: 'Positions calculées', subtitle: 'Les atténuer sur la carte' },
  walkSpeed: '{{distance}}/h',
  dataSources: {
    title: 'Sources',
    lastRefresh: 'Mise à jour\u00A0: {{day}}\u00A0à\u00A0{{time}}',
    neverRefreshed: 'Pas encore de mise à jour',
    summary: 'Données officielles',
    validUntil: 'Horaires jusqu’au {{date}}',
    operators: 'Opérateurs',
    otherSources: 'Portail, carte et adresses',
    licence: 'Licence\u00A0: {{licence}}',
    feeds: { up: 'Temps réel', partial: 'Temps réel partiel', down: 'Théorique' },
    purposes: {
      portal: 'Portail de données',
      basemap: 'Carte',
      streets: 'Rues et voies ferrées',
      addresses: 'Adresses',
      stations: 'Noms des gares',
      other: 'Autres données',
    },
    modificationNotice:
      'Contient des données publiées par ces opérateurs, modifiées par Belgian Public Transport.',
    disclaimer: 'Cette app n’est ni éditée ni approuvée par les opérateurs.',
    linkFailed: 'Impossible d’ouvrir {{url}}',
  },
  privacy: {
    title: 'Vie privée',
    summary: 'Ni compte, ni pistage, ni pub',
    introduction: 'L’app ne communique qu’avec son propre serveur.',
    sections: {
      local: 'Reste sur ce téléphone',
      sent: 'Envoyé à notre serveur',
      kept: 'Conservé par notre serveur',
    },
    topics: {
      position: {
        title: 'Votre position exacte',
        message:
          'Elle n’est jamais envoyée ni enregistrée. Tant que vous suivez un trajet, l’app retient son départ, arrondi à environ 100\u00A0m.',
      },
      savedData: {
        title: 'Ce que vous enregistrez',
        message: 'Favoris, trajets, noms choisis, recherches récentes et réglages ne sont stockés qu’ici.',
      },
      mapArea: {
        title: 'La zone de la carte',
        message: 'Élargie à des cases de plus d’un kilomètre, aussi pour les perturbations à proximité.',
      },
      searchText: {
        title: 'Le texte recherché',
        message: 'Ce que vous tapez pour trouver un arrêt ou une adresse.',
      },
      stops: {
        title: 'Les arrêts',
        message:
          'Ceux que vous ouvrez, ceux à proximité et vos favoris, pour leurs départs et perturbations.',
      },
      trip: {
        title: 'Le trajet suivi',
        message:
          'Ainsi qu’un véhicule que vous ouvrez, pour ses horaires en temps réel, et les lignes d’une perturbation que vous ouvrez.',
      },
      journey: {
        title: 'Le départ et la destination',
        message: 'D’un trajet planifié ou enregistré, arrondis à environ 100\u00A0m.',
      },
      logs: {
        title: 'Rien sur vous',
        message: 'Ses journaux ne contiennent ni adresse IP, ni recherche, ni arrêt, ni zone de carte.',
      },
    },
  },
  deleteAll: {
    action: 'Supprimer toutes les données locales',
    title: 'Supprimer toutes les données locales\u00A0?',
    message:
      'Vos favoris, trajets, recherches récentes, réglages et données hors ligne seront effacés, et le suivi en cours s’arrêtera. Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Données locales supprimées',
  },
};
