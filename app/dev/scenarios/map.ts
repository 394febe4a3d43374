import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'location-not-asked' },
  { name: 'search', route: { name: 'Search', params: { purpose: 'map' } } },
];
