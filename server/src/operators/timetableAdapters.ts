import type { TimetableAdapter } from '../importer/timetableAdapter';
import { adaptDeLijnFeed } from './delijn/adaptDeLijnFeed';
import { adaptNmbsFeed } from './nmbs/adaptNmbsFeed';
import { stripPortalPrefix } from './portal';
import { adaptStibFeed } from './stib/adaptStibFeed';
import { adaptTecFeed } from './tec/adaptTecFeed';

export const TIMETABLE_ADAPTERS: readonly TimetableAdapter[] = [
  { operatorId: 'nmbs', getLocalId: stripPortalPrefix, adaptFeed: adaptNmbsFeed },
  { operatorId: 'stib', getLocalId: stripPortalPrefix, adaptFeed: adaptStibFeed },
  { operatorId: 'delijn', getLocalId: stripPortalPrefix, adaptFeed: adaptDeLijnFeed },
  { operatorId: 'tec', getLocalId: stripPortalPrefix, adaptFeed: adaptTecFeed },
];
