import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ItineraryView } from '../../features/planner';
import { FollowJourneyButton } from '../../features/ride';
import type { PlanStackParamList } from '../routes/paramLists';
import { useAppNavigation } from '../routes/useAppNavigation';

export function ItineraryScreen({
  route,
  navigation,
}: NativeStackScreenProps<PlanStackParamList, 'Itinerary'>): ReactElement {
  const { itineraryId, journey } = route.params;
  const { showOnMap, updatePlanner } = useAppNavigation();
  return (
    <ItineraryView
      itineraryId={itineraryId}
      journey={journey}
      onClose={() => navigation.goBack()}
      onPlanAgain={() => updatePlanner(journey)}
      onShowVehicle={({ tripId, serviceDate }) => showOnMap({ type: 'vehicle', tripId, serviceDate })}
      renderFollowButton={(response) => (
        <FollowJourneyButton
          response={response}
          destination={journey.destination}
          onShowRide={() => showOnMap({ type: 'ride' })}
        />
      )}
    />
  );
}
