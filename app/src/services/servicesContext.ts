import type { AppServices } from './appServices';
import { createRequiredContext } from './createRequiredContext';
import type { LocationTracker } from './locationTracker';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');

export const [LocationTrackerContext, useLocationTracker] =
  createRequiredContext<LocationTracker>('LocationTrackerContext');
