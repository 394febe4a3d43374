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

export const en = { alerts, departures, favourites, general, map, planner, ride, search, settings, vehicles };

type Translated<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translated<Source[Key]>;
};

/** English defines the keys: a missing or extra key in another language fails to compile. */
export type Messages = Translated<typeof en>;
