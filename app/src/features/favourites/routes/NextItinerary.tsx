import type { PlanResponse } from '@transit/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItinerary } from '../../../api/hooks/useItinerary';
import { useIsQueryEnabled } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { SPACING, useIsNarrowScreen } from '../../../ui';
import { ResultCard, useLiveItinerary } from '../../planner';
import { useReportCardStatus } from '../status/cardStatusContext';
import { hasDeparted, selectItinerary } from './itinerarySelection';

interface NextItineraryProps {
  plan: PlanResponse;
  isVisible: boolean;
  onOpen: (itineraryId: string) => void;
  onPlanAgain: () => void;
}

/** Shows one itinerary of `plan` until its live departure, then the next, and plans again after the last. */
export function NextItinerary({ plan, isVisible, onOpen, onPlanAgain }: NextItineraryProps): ReactElement {
  const nowSec = useNowSec();
  const isNarrow = useIsNarrowScreen();
  const [selectionTimeSec, setSelectionTimeSec] = useState(nowSec);
  const itinerary = selectItinerary(plan, selectionTimeSec);
  const liveItinerary = useLiveItinerary(plan, itinerary, false).itinerary;
  const needsNext = useIsQueryEnabled({ isEnabled: isVisible }) && hasDeparted(liveItinerary, nowSec);

  // Observes the query that ResultCard polls.
  const { data: response = plan, status } = useItinerary(itinerary.id, { isEnabled: false });
  // An itinerary that the server no longer finds stays on the card, with times that are no longer live.
  useReportCardStatus({ status: status === 'notFound' ? 'unavailable' : status, response }, isVisible);

  const selectNext = useEffectEvent(() => {
    setSelectionTimeSec(nowSec);
    if (hasDeparted(selectItinerary(plan, nowSec), nowSec)) onPlanAgain();
  });
  useEffect(() => {
    if (needsNext) selectNext();
  }, [needsNext, nowSec]);

  return (
    <View style={isNarrow && styles.narrowCard}>
      <ResultCard
        plan={plan}
        itinerary={itinerary}
        isVisible={isVisible}
        onOpen={onOpen}
        onPlanAgain={onPlanAgain}
      />
    </View>
  );
}

// On a narrow screen ResultCard has less padding than the header above it.
const styles = StyleSheet.create({ narrowCard: { paddingHorizontal: SPACING.xs } });
