import { findMunicipalityName, TRANSIT_MODES, type Language, type Route } from '@transit/core';
import type { TFunction } from 'i18next';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatOperatorNames, formatSpokenParts } from '../../i18n/formatters';
import { useLanguage } from '../../storage/storageHooks';
import {
  formatLineList,
  IconDisc,
  InlineText,
  LineBadgeList,
  MODE_ICONS,
  Row,
  SPACING,
  Text,
  Touchable,
  listDistinctLines,
  useIsNarrowScreen,
} from '../../ui';
import { splitMatchedSpans } from './matchedSpans';
import type { SearchResult } from './searchSections';
import { useGetEndpointName } from './useGetEndpointName';

interface SearchResultRowProps {
  result: SearchResult;
  searchText: string;
  onPress: () => void;
}

const MAX_LINE_COUNT = 3;
const MAX_NARROW_LINE_COUNT = 2;

function ResultIcon({ result: { endpoint, favouriteLabel, place } }: { result: SearchResult }): ReactElement {
  if (favouriteLabel !== undefined) return <IconDisc icon={Star} tone="warning" />;
  if (endpoint.type === 'address') return <IconDisc icon={place?.isMunicipality ? Building : MapPin} />;
  const mainMode = TRANSIT_MODES.find((mode) => endpoint.stop.modes.includes(mode)) ?? 'bus';
  return <IconDisc icon={MODE_ICONS[mainMode]} tone={mainMode === 'rail' ? 'primary' : 'neutral'} />;
}

function MatchedText({ text, searchText }: { text: string; searchText: string }): ReactElement {
  return (
    <InlineText>
      {splitMatchedSpans(text, searchText).map((span, index) =>
        span.isMatch ? (
          <InlineText key={index} weight="bold">
            {span.text}
          </InlineText>
        ) : (
          span.text
        ),
      )}
    </InlineText>
  );
}

function listDetails(
  { endpoint, place }: SearchResult,
  hasOtherName: boolean,
  language: Language,
  t: TFunction,
): (string | null)[] {
  if (endpoint.type === 'stop') {
    const operatorNames = formatOperatorNames(endpoint.stop.operatorIds);
    return [hasOtherName ? null : findMunicipalityName(endpoint.stop, language), operatorNames];
  }
  const postcode = place?.postcode ?? null;
  const isVillage = endpoint.name !== endpoint.municipality;
  if (place?.isMunicipality && !isVillage) return [t('search.municipality'), postcode];
  const houseNumber = place?.unknownHouseNumber ?? null;
  return [
    [postcode, findMunicipalityName(endpoint, language)].filter(Boolean).join(' '),
    houseNumber && t('search.unknownHouseNumber', { number: houseNumber }),
  ];
}

/** Riders know a station by its name, and other stops also by their lines. */
function getIdentifyingRoutes({ routes = [] }: SearchResult): Route[] {
  return routes.some(({ mode }) => mode === 'rail') ? [] : routes;
}

export function SearchResultRow({ result, searchText, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = useGetEndpointName()(result.endpoint);
  const title = result.favouriteLabel ?? name;
  const otherName = title.includes(name) ? (result.place?.matchedAlias ?? '') : name;
  const subtitle = [otherName, ...listDetails(result, otherName !== '', language, t)]
    .filter(Boolean)
    .join(' · ');
  const maxLineCount = useIsNarrowScreen() ? MAX_NARROW_LINE_COUNT : MAX_LINE_COUNT;
  const routes = getIdentifyingRoutes(result);
  const shownRoutes = listDistinctLines(routes.slice(0, maxLineCount));
  const lineList = { routes: shownRoutes, omittedCount: routes.length - shownRoutes.length };
  const label = formatSpokenParts([title, subtitle, formatLineList(lineList)]);

  return (
    <Touchable feedback="highlight" aria-label={label} onPress={onPress}>
      <Row gap={SPACING.md} style={styles.row}>
        <ResultIcon result={result} />
        <View style={styles.text}>
          <Text variant="destination" weight="regular">
            <MatchedText text={title} searchText={searchText} />
          </Text>
          <Row isWrapping style={routes.length > 0 && styles.detailsWithLines}>
            <Text variant="detail" color="secondary" style={styles.subtitle}>
              <MatchedText text={otherName} searchText={searchText} />
              {subtitle.slice(otherName.length)}
            </Text>
            <LineBadgeList {...lineList} isCompact />
          </Row>
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
  text: { flex: 1 },
  detailsWithLines: { marginTop: 2 },
  subtitle: { flexShrink: 1 },
});
