import { LegendList, type OnViewableItemsChangedInfo } from '@legendapp/list/react-native';
import type { Itinerary, PlanResponse } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItinerary } from '../../../api/hooks/useItinerary';
import type { PlanState } from '../../../api/hooks/usePlan';
import { useNowSec } from '../../../api/useNowSec';
import { BelgianTimeNote, SectionHeader, SPACING, TextButton } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import { PlanCallout } from './PlanCallout';
import { PlanProblemView } from './PlanProblemView';
import { PlanStatusBanner } from './PlanStatusBanner';
import { RESULT_CARD_GAP, RESULT_CARD_HEIGHT, ResultCard } from './ResultCard';

interface ResultListProps {
  /** Scrolls with the results, which leaves them the whole screen. */
  form: ReactNode;
  plan: PlanResponse;
  planState: PlanState;
  onOpen: (itineraryId: string) => void;
}

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

export function ResultList({ form, plan, planState, onOpen }: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const { itineraries, firstMorningItinerary } = plan;
  const isMorningSeparate =
    firstMorningItinerary !== null && !itineraries.some(({ id }) => id === firstMorningItinerary.id);
  const items = useMemo(
    () => (isMorningSeparate ? [...itineraries, firstMorningItinerary] : itineraries),
    [firstMorningItinerary, isMorningSeparate, itineraries],
  );

  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const updateVisibleIds = useCallback(({ viewableItems }: OnViewableItemsChangedInfo<Itinerary>) => {
    setVisibleIds(viewableItems.map(({ key }) => key));
  }, []);

  // Observes the query that the first visible card polls; the banner reports its state for all of them.
  const refreshState = useItinerary(visibleIds[0] ?? null, { isEnabled: false });

  const header = (
    <View>
      {form}
      <View style={styles.notices}>
        <PlanStatusBanner
          status={planState.status === 'live' ? refreshState.status : planState.status}
          response={refreshState.data ?? plan}
          onRetry={planState.status === 'live' ? refreshState.refresh : planState.refresh}
        />
        <AlertsBanner alerts={plan.alerts.filter(({ isOperatorWide }) => isOperatorWide)} />
        <PlanCallout plan={plan} />
        <BelgianTimeNote nowSec={nowSec} />
        {plan.emptyReason !== null && <PlanProblemView problem={plan.emptyReason} actions={{}} />}
      </View>
      {plan.earlierCursor === null ? (
        <View style={styles.item} />
      ) : (
        <TextButton
          icon={ChevronUp}
          label={t('planner.results.earlier')}
          isBusy={planState.isLoadingEarlier}
          onPress={planState.loadEarlier}
          style={styles.earlier}
        />
      )}
    </View>
  );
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
          onPlanAgain={planState.refresh}
        />
      </View>
    );
  }

  return (
    <LegendList
      testID="itinerary-list"
      data={items}
      extraData={renderItem}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      estimatedItemSize={RESULT_CARD_HEIGHT + RESULT_CARD_GAP}
      recycleItems={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleIds}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshing={planState.isRefreshing}
      onRefresh={planState.refresh}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  notices: { gap: SPACING.sm, paddingTop: SPACING.xs },
  earlier: { marginTop: -SPACING.xs },
  item: { paddingBottom: RESULT_CARD_GAP },
});
