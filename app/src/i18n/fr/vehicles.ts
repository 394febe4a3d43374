import type { Messages } from '../en';

export const vehicles: Messages['vehicles'] = {};
