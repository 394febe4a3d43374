import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEndpointKey } from '../../../storage/endpoints';
import { truncateLabel } from '../../../storage/label';
import { MAX_SAVED_ROUTE_COUNT } from '../../../storage/savedRouteRepository';
import { useStorage } from '../../../storage/storageContext';
import { useSavedRoutes } from '../../../storage/storageHooks';
import { IconButton, useShowToast } from '../../../ui';
import { useGetEndpointName } from '../../search';
import type { Journey } from './journeyForm';

/** Saves the journey under the name of its destination, or removes it with Undo when it is already saved. */
export function SaveRouteButton({ origin, destination }: Journey): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getEndpointName = useGetEndpointName();
  const repository = useStorage().savedRoutes;
  const savedRoutes = useSavedRoutes();
  const savedRoute = savedRoutes.find(
    (route) =>
      getEndpointKey(route.origin) === getEndpointKey(origin) &&
      getEndpointKey(route.destination) === getEndpointKey(destination),
  );

  function toggleSavedRoute(): void {
    if (savedRoute) {
      if (repository.removeItem(savedRoute.id) !== 'ok') return;
      const action = { label: t('general.undo'), onPress: () => repository.restoreItem(savedRoute) };
      showToast({ message: t('planner.savedRoute.removed'), action });
    } else if (savedRoutes.length >= MAX_SAVED_ROUTE_COUNT) {
      showToast({
        message: t('planner.savedRoute.limitReached', { maxCount: MAX_SAVED_ROUTE_COUNT }),
        isError: true,
      });
    } else {
      const label = truncateLabel(getEndpointName(destination));
      if (repository.addItem({ label, origin, destination }) === 'ok')
        showToast({ message: t('planner.savedRoute.saved') });
    }
  }

  return (
    <IconButton
      icon={Bookmark}
      label={t(savedRoute ? 'planner.savedRoute.remove' : 'planner.savedRoute.save')}
      color={savedRoute && 'action'}
      fill={savedRoute && 'action'}
      onPress={toggleSavedRoute}
    />
  );
}
