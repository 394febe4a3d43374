import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Réglages',
  dataSources: { title: 'Sources des données' },
  privacy: { title: 'Vie privée' },
};
