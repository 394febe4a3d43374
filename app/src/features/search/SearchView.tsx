import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_SEARCH_TEXT_LENGTH, usePlaceSearch } from '../../api/hooks/usePlaceSearch';
import type { QueryStatus } from '../../api/queryState';
import type { JourneyEndpoint } from '../../storage/records';
import { useStorage } from '../../storage/storageContext';
import { useFavourites, useRecentSearches } from '../../storage/storageHooks';
import {
  Banner,
  Divider,
  LIST_ROW_TEXT_INSET,
  ListRow,
  Screen,
  SectionHeader,
  SPACING,
  StateView,
  TextButton,
} from '../../ui';
import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';
import { buildResultSections, buildSuggestionSections, filterSections } from './searchSections';
import { SearchSkeleton } from './SearchSkeleton';

export type SearchPurpose = 'map' | 'origin' | 'destination' | 'favourite';

interface SearchViewProps {
  purpose: SearchPurpose;
  onChoose: (endpoint: JourneyEndpoint) => void;
  onCancel: () => void;
}

function StopsOnlyBanner({
  status,
  onRetry,
}: {
  status: QueryStatus;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status !== 'offline' && status !== 'reconnecting' && status !== 'unavailable') return null;
  return (
    <Banner
      icon={status === 'offline' ? WifiOff : CloudOff}
      message={t(`search.stopsOnly.${status}`)}
      action={status === 'unavailable' ? { label: t('general.retry'), onPress: onRetry } : undefined}
      style={styles.banner}
    />
  );
}

interface EmptySearchProps {
  text: string;
  hasResponse: boolean;
  onClear: () => void;
}

function EmptySearch({ text, hasResponse, onClear }: EmptySearchProps): ReactElement {
  const { t } = useTranslation();
  if (text.trim().length < MIN_SEARCH_TEXT_LENGTH) {
    return <StateView icon={Search} title={t('search.start.title')} message={t('search.start.message')} />;
  }
  if (!hasResponse) return <SearchSkeleton />;
  return (
    <StateView
      icon={SearchX}
      title={t('search.noMatch.title')}
      message={t('search.noMatch.message')}
      action={{ label: t('search.noMatch.action'), onPress: onClear }}
    />
  );
}

export function SearchView({ purpose, onChoose, onCancel }: SearchViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const storage = useStorage();
  const favourites = useFavourites();
  const recentSearches = useRecentSearches();
  const [text, setText] = useState('');
  const { data, status, refresh } = usePlaceSearch(text);

  const sections = filterSections(
    data ? buildResultSections(text, favourites, data) : buildSuggestionSections(favourites, recentSearches),
    (endpoint) => purpose !== 'favourite' || endpoint.type === 'stop',
  );

  function chooseEndpoint(endpoint: JourneyEndpoint): void {
    storage.recentSearches.add(endpoint);
    onChoose(endpoint);
  }

  return (
    <Screen surface="card">
      <SearchField
        placeholder={t(`search.placeholders.${purpose}`)}
        text={text}
        onChangeText={setText}
        onCancel={onCancel}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + SPACING.gutter }}
        >
          <StopsOnlyBanner status={status} onRetry={refresh} />
          {(purpose === 'origin' || purpose === 'destination') && !data && (
            <ListRow
              icon={LocateFixed}
              iconTone="action"
              title={t('general.myLocation')}
              trailing={null}
              onPress={() => chooseEndpoint({ type: 'currentLocation' })}
              style={styles.currentLocation}
            />
          )}
          {sections.map(({ name, results }) => (
            <Fragment key={name}>
              <SectionHeader title={t(`search.sections.${name}`)} style={styles.gutter} />
              {results.map((result, index) => (
                <Fragment key={index}>
                  {index > 0 && <Divider inset={LIST_ROW_TEXT_INSET} />}
                  <SearchResultRow
                    result={result}
                    searchText={text}
                    onPress={() => chooseEndpoint(result.endpoint)}
                  />
                </Fragment>
              ))}
              {name === 'recent' && (
                <TextButton
                  label={t('search.clearRecent')}
                  onPress={storage.recentSearches.clear}
                  style={styles.gutter}
                />
              )}
            </Fragment>
          ))}
          {sections.length === 0 && (
            <EmptySearch text={text} hasResponse={data !== undefined} onClear={() => setText('')} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  gutter: { paddingHorizontal: SPACING.gutter },
  banner: { marginHorizontal: SPACING.gutter, marginTop: SPACING.sm },
  currentLocation: { marginTop: SPACING.sm },
});
