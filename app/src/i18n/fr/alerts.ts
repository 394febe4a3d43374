import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  title: 'Perturbations',
  languages: {
    nl: 'En néerlandais',
    fr: 'En français',
    de: 'En allemand',
    en: 'En anglais',
    other: 'Dans une autre langue',
  },
};
