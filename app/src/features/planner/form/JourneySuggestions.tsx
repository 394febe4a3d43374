import { findMunicipalityName } from '@transit/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import RouteIcon from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEndpointKey } from '../../../storage/endpoints';
import { useFavourites, useLanguage, useRecentSearches, useSavedRoutes } from '../../../storage/storageHooks';
import { ListRow, RowGroup, StateView, type RowContent } from '../../../ui';
import { buildSuggestionSections, useGetEndpointName } from '../../search';
import type { Journey, JourneyForm } from './journeyForm';

interface JourneySuggestionsProps {
  form: JourneyForm;
  onChange: (changes: JourneyForm) => void;
  onEdit: (field: keyof Journey) => void;
}

const MAX_DESTINATION_COUNT = 5;

function SuggestionGroup({
  title,
  rows,
}: {
  title: string;
  rows: (RowContent & { onPress: () => void })[];
}): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <RowGroup title={title}>
      {rows.map((row, index) => (
        <ListRow key={index} {...row} />
      ))}
    </RowGroup>
  );
}

/** Fills the space under an incomplete form with journeys that one press completes. */
export function JourneySuggestions({
  form: { origin },
  onChange,
  onEdit,
}: JourneySuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getEndpointName = useGetEndpointName();

  const routeRows = useSavedRoutes().map((route) => ({
    icon: Bookmark,
    title: route.label,
    subtitle: `${getEndpointName(route.origin)} → ${getEndpointName(route.destination)}`,
    onPress: () => onChange({ origin: route.origin, destination: route.destination }),
  }));
  const destinationRows = buildSuggestionSections(useFavourites(), useRecentSearches())
    .flatMap(({ results }) => results)
    .filter(({ endpoint }) => origin && getEndpointKey(endpoint) !== getEndpointKey(origin))
    .slice(0, MAX_DESTINATION_COUNT)
    .map(({ endpoint, favouriteLabel }) => ({
      icon: favouriteLabel === undefined ? History : Star,
      title: favouriteLabel ?? getEndpointName(endpoint),
      subtitle:
        findMunicipalityName(endpoint.type === 'stop' ? endpoint.stop : endpoint, language) ?? undefined,
      onPress: () => onChange({ destination: endpoint }),
    }));

  if (routeRows.length === 0 && destinationRows.length === 0) {
    const label = t(origin ? 'planner.actions.chooseDestination' : 'planner.actions.chooseOrigin');
    return (
      <StateView
        icon={RouteIcon}
        title={t('planner.start.title')}
        message={t('planner.start.message')}
        action={{ label, onPress: () => onEdit(origin ? 'destination' : 'origin') }}
      />
    );
  }
  return (
    <View>
      <SuggestionGroup title={t('planner.start.savedRoutes')} rows={routeRows} />
      <SuggestionGroup title={t('planner.start.destinations')} rows={destinationRows} />
    </View>
  );
}
