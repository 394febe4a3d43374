export const settings = {
  title: 'Settings',
  dataSources: { title: 'Data sources' },
  privacy: { title: 'Privacy' },
} as const;
