import type { Messages } from '../en';

export const planner: Messages['planner'] = {};
