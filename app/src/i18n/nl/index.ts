import type { Messages } from '../en';
import { alerts } from './alerts';
import { departures } from './departures';
import { favourites } from './favourites';
import { general } from './general';
import { map } from './map';
import { planner } from './planner';
import { ride } from './ride';
import { search } from './search';
import { settings } from './settings';
import { vehicles } from './vehicles';

export const nl: Messages = {
  alerts,
  departures,
  favourites,
  general,
  map,
  planner,
  ride,
  search,
  settings,
  vehicles,
};
