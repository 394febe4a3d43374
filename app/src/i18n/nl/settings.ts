import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Instellingen',
  dataSources: { title: 'Gegevensbronnen' },
  privacy: { title: 'Privacy' },
};
