export const alerts = {
  title: 'Disruptions',
  languages: {
    nl: 'In Dutch',
    fr: 'In French',
    de: 'In German',
    en: 'In English',
    other: 'In another language',
  },
} as const;
