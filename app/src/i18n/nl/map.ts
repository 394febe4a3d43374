import type { Messages } from '../en';

export const map: Messages['map'] = {};
