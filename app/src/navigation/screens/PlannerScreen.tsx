import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PlannerView } from '../../features/planner';
import type { PlanStackParamList } from '../routes/paramLists';
import { useAppNavigation } from '../routes/useAppNavigation';

export function PlannerScreen({
  route,
  navigation,
}: NativeStackScreenProps<PlanStackParamList, 'Planner'>): ReactElement {
  const { openSearch } = useAppNavigation();
  return (
    <PlannerView
      form={{ origin: { type: 'currentLocation' }, ...route.params }}
      onChange={(changes) => navigation.setParams(changes)}
      onEditEndpoint={openSearch}
      onOpenItinerary={(itineraryId, journey) => navigation.navigate('Itinerary', { itineraryId, journey })}
    />
  );
}
