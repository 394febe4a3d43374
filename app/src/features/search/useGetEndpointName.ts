import { getStopName } from '@transit/core';
import { useTranslation } from 'react-i18next';
import type { JourneyEndpoint } from '../../storage/records';
import { useLanguage } from '../../storage/storageHooks';

/** Returns a function that names an endpoint in the rider's language. */
export function useGetEndpointName(): (endpoint: JourneyEndpoint) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (endpoint) => {
    switch (endpoint.type) {
      case 'currentLocation':
        return t('general.myLocation');
      case 'stop':
        return getStopName(endpoint.stop, language);
      case 'address':
        return endpoint.name;
    }
  };
}
