import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Fragment, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlaceSearch } from '../../api/hooks/usePlaceSearch';
import type { JourneyEndpoint } from '../../storage/records';
import { useStorage } from '../../storage/storageContext';
import { useFavourites, useRecentSearches } from '../../storage/storageHooks';
import { DividedRows, ListRow, Screen, SectionHeader, SPACING, TextButton } from '../../ui';
import { EmptySearch } from './EmptySearch';
import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';
import { buildResultSections, buildSuggestionSections, filterSections } from './searchSections';
import { StopsOnlyBanner } from './StopsOnlyBanner';

export type SearchPurpose = 'map' | 'origin' | 'destination' | 'favourite';

interface SearchViewProps {
  purpose: SearchPurpose;
  onChoose: (endpoint: JourneyEndpoint) => void;
  onCancel: () => void;
}

export function SearchView({ purpose, onChoose, onCancel }: SearchViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const storage = useStorage();
  const favourites = useFavourites();
  const recentSearches = useRecentSearches();
  const [text, setText] = useState('');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { data, status, refreshData } = usePlaceSearch(text);

  const sections = filterSections(
    data ? buildResultSections(text, favourites, data) : buildSuggestionSections(favourites, recentSearches),
    (endpoint) => purpose !== 'favourite' || endpoint.type === 'stop',
  );

  function changeText(newText: string): void {
    setText(newText);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function chooseEndpoint(endpoint: JourneyEndpoint): void {
    storage.recentSearches.addItem(endpoint);
    onChoose(endpoint);
  }

  return (
    <Screen surface="card">
      <SearchField
        placeholder={t(`search.placeholders.${purpose}`)}
        shortPlaceholder={purpose === 'map' ? t('search.shortPlaceholder') : undefined}
        text={text}
        onChangeText={changeText}
        onCancel={onCancel}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + SPACING.gutter }}
        >
          <StopsOnlyBanner status={status} onRetry={refreshData} />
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
              <DividedRows>
                {results.map((result, index) => (
                  <SearchResultRow
                    key={index}
                    result={result}
                    searchText={text}
                    onPress={() => chooseEndpoint(result.endpoint)}
                  />
                ))}
              </DividedRows>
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
            <EmptySearch
              status={status}
              text={text}
              hasResponse={data !== undefined}
              onClear={() => setText('')}
            />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  gutter: { paddingHorizontal: SPACING.gutter },
  currentLocation: { marginTop: SPACING.sm },
});
