import { getStopName, LANGUAGES } from '@transit/core';
import { truncateLabel } from '../../../storage/label';
import type { JourneyEndpoint } from '../../../storage/records';

/** True if `label` is the name of `endpoint` in the language that was set when it was saved. */
export function isDefaultLabel(label: string, endpoint: JourneyEndpoint): boolean {
  switch (endpoint.type) {
    case 'stop':
      return LANGUAGES.some((language) => truncateLabel(getStopName(endpoint.stop, language)) === label);
    case 'address':
      return truncateLabel(endpoint.name) === label;
    case 'currentLocation':
      return false;
  }
}
