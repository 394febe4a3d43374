import type { Messages } from '../en';

export const ride: Messages['ride'] = {};
