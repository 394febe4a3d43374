import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedRoute } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import { IconButton, useShowToast } from '../../../ui';
import type { Journey } from '../../planner';
import { useGetEndpointName } from '../../search';
import { isDefaultLabel } from '../card/defaultLabel';
import { RecordCard } from '../card/RecordCard';
import { NextJourney } from './NextJourney';

interface SavedRouteCardProps {
  route: SavedRoute;
  isVisible: boolean;
  onPress: (journey: Journey) => void;
  onOpenItinerary: (itineraryId: string, journey: Journey) => void;
}

/** A default label names the destination, so it follows the destination when the route is reversed. */
function useRouteHeading({ label, origin, destination }: SavedRoute): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const getEndpointName = useGetEndpointName();
  const [originName, destinationName] = [getEndpointName(origin), getEndpointName(destination)];
  const startsAtLocation = origin.type === 'currentLocation';

  if (isDefaultLabel(label, origin) || isDefaultLabel(label, destination)) {
    const subtitle = startsAtLocation
      ? t('favourites.route.fromMyLocation')
      : t('favourites.route.from', { name: originName });
    return { title: destinationName, subtitle };
  }
  const subtitle = startsAtLocation
    ? t('favourites.route.to', { name: destinationName })
    : `${originName} → ${destinationName}`;
  return { title: label, subtitle };
}

export const SavedRouteCard = memo(function SavedRouteCard({
  route,
  isVisible,
  onPress,
  onOpenItinerary,
}: SavedRouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { savedRoutes } = useStorage();
  const showToast = useShowToast();
  const heading = useRouteHeading(route);
  const journey = { origin: route.origin, destination: route.destination };
  const openPlanner = (): void => onPress(journey);

  function reverseRoute(): void {
    if (savedRoutes.reverseRoute(route.id) === 'duplicate')
      showToast({ message: t('favourites.route.reverseExists'), isError: true });
  }

  const reverseButton = (
    <IconButton
      variant="plain"
      icon={ArrowRightLeft}
      color="secondary"
      label={t('favourites.actions.reverse', { label: heading.title })}
      onPress={reverseRoute}
    />
  );

  return (
    <RecordCard
      {...heading}
      record={route}
      repository={savedRoutes}
      headerButton={reverseButton}
      onPress={openPlanner}
    >
      <NextJourney
        journey={journey}
        isVisible={isVisible}
        onPress={openPlanner}
        onOpenItinerary={(itineraryId) => onOpenItinerary(itineraryId, journey)}
      />
    </RecordCard>
  );
});
