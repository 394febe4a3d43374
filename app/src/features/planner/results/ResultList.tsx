import { LegendList } from '@legendapp/list/react-native';
import type { Itinerary } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItinerary } from '../../../api/hooks/useItinerary';
import { SectionHeader, SPACING, TextButton, useVisibleKeys } from '../../../ui';
import { PlanStatusBanner } from './PlanStatusBanner';
import { RESULT_CARD_HEIGHT, ResultCard } from './ResultCard';
import { ResultListHeader, type ResultListProps } from './ResultListHeader';

export function ResultList(props: ResultListProps): ReactElement {
  const { plan, planState, onOpen } = props;
  const { t } = useTranslation();
  const { itineraries, firstMorningItinerary } = plan;
  const isMorningSeparate =
    firstMorningItinerary !== null && !itineraries.some(({ id }) => id === firstMorningItinerary.id);
  const items = useMemo(
    () => (isMorningSeparate ? [...itineraries, firstMorningItinerary] : itineraries),
    [firstMorningItinerary, isMorningSeparate, itineraries],
  );

  const { visibleKeys: visibleIds, viewabilityProps } = useVisibleKeys<Itinerary>();

  // Observes the query that the first visible card polls; the banner reports its state for all of them.
  const refreshState = useItinerary(visibleIds[0] ?? null, { isEnabled: false });
  const { status, refreshData } = planState.status === 'live' ? refreshState : planState;

  const footer =
    plan.laterCursor === null ? null : (
      <TextButton
        icon={ChevronDown}
        label={t('planner.results.later')}
        isBusy={planState.isLoadingLater}
        onPress={planState.loadLater}
      />
    );

  function renderItem({ item }: { item: Itinerary }): ReactElement {
    return (
      <View style={styles.item}>
        {item === firstMorningItinerary && <SectionHeader title={t('planner.results.firstInMorning')} />}
        <ResultCard
          plan={plan}
          itinerary={item}
          isVisible={visibleIds.includes(item.id)}
          onOpen={onOpen}
          onPlanAgain={planState.refreshData}
        />
      </View>
    );
  }

  return (
    <>
      <LegendList
        testID="itinerary-list"
        data={items}
        extraData={renderItem}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        estimatedItemSize={RESULT_CARD_HEIGHT + SPACING.cardGap}
        recycleItems={false}
        {...viewabilityProps}
        ListHeaderComponent={<ResultListHeader {...props} />}
        ListFooterComponent={footer}
        refreshing={planState.isRefreshing}
        onRefresh={planState.refreshData}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <PlanStatusBanner status={status} response={refreshState.data ?? plan} onRetry={refreshData} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.cardGap },
});
