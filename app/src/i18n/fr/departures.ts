import type { Messages } from '../en';

export const departures: Messages['departures'] = {};
