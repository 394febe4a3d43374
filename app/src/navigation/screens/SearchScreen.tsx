import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SearchView } from '../../features/search';
import type { JourneyEndpoint } from '../../storage/records';
import type { RootStackParamList } from '../routes/paramLists';
import { useAppNavigation } from '../routes/useAppNavigation';

export function SearchScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Search'>): ReactElement {
  const { purpose } = route.params;
  const { openTab, showOnMap, updatePlanner } = useAppNavigation();

  function deliverChoice(endpoint: JourneyEndpoint): void {
    if (purpose === 'origin' || purpose === 'destination') {
      updatePlanner({ [purpose]: endpoint });
    } else if (endpoint.type === 'address') {
      showOnMap({ type: 'address', address: endpoint });
    } else if (endpoint.type === 'stop' && purpose === 'favourite') {
      openTab({ screen: 'Favourites', params: { chosenStop: endpoint.stop } });
    } else if (endpoint.type === 'stop') {
      showOnMap({ type: 'stop', stopId: endpoint.stop.id });
    }
  }

  return <SearchView purpose={purpose} onChoose={deliverChoice} onCancel={() => navigation.goBack()} />;
}
