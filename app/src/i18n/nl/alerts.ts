import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  title: 'Storingen',
  languages: {
    nl: 'In het Nederlands',
    fr: 'In het Frans',
    de: 'In het Duits',
    en: 'In het Engels',
    other: 'In een andere taal',
  },
};
