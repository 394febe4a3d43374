import { parseIsoTime, type PlanResponse } from '@transit/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItinerary } from '../../../api/hooks/useItinerary';
import { useIsQueryEnabled } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { formatOperatorNames } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING, useIsNarrowScreen } from '../../../ui';
import { ResultCard, useLiveItinerary } from '../../planner';
import { CardFooter } from '../card/CardNote';
import { hasDeparted, selectItinerary } from './itinerarySelection';

interface NextItineraryProps {
  plan: PlanResponse;
  isVisible: boolean;
  onPress: () => void;
  onPlanAgain: () => void;
}

/** Observes the query that `ResultCard` polls. */
function StatusFooter({
  plan,
  itineraryId,
}: {
  plan: PlanResponse;
  itineraryId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: response = plan, status } = useItinerary(itineraryId, { isEnabled: false });
  const time = useFormatters().formatDayAndTime(parseIsoTime(response.serverTime), useNowSec());
  const operators = formatOperatorNames(response.unavailableOperatorIds);

  if (status === 'offline' || status === 'unavailable' || status === 'notFound') {
    const cause = t(status === 'offline' ? 'general.liveData.offline' : 'general.liveData.unavailable');
    return <CardFooter icon={History} text={`${cause} · ${t('general.liveData.asOf', { time })}`} />;
  }
  return operators === '' ? null : <CardFooter icon={CloudOff} text={t('map.operatorDown', { operators })} />;
}

/** Shows one itinerary of `plan` until its live departure, then the next, and plans again after the last. */
export function NextItinerary({ plan, isVisible, onPress, onPlanAgain }: NextItineraryProps): ReactElement {
  const nowSec = useNowSec();
  const isNarrow = useIsNarrowScreen();
  const [selectionTimeSec, setSelectionTimeSec] = useState(nowSec);
  const itinerary = selectItinerary(plan, selectionTimeSec);
  const liveItinerary = useLiveItinerary(plan, itinerary, false).itinerary;
  const needsNext = useIsQueryEnabled({ isEnabled: isVisible }) && hasDeparted(liveItinerary, nowSec);

  const selectNext = useEffectEvent(() => {
    setSelectionTimeSec(nowSec);
    if (hasDeparted(selectItinerary(plan, nowSec), nowSec)) onPlanAgain();
  });
  useEffect(() => {
    if (needsNext) selectNext();
  }, [needsNext, nowSec]);

  return (
    <>
      <View style={isNarrow && styles.narrowCard}>
        <ResultCard
          plan={plan}
          itinerary={itinerary}
          isVisible={isVisible}
          onOpen={onPress}
          onPlanAgain={onPlanAgain}
        />
      </View>
      <StatusFooter plan={plan} itineraryId={itinerary.id} />
    </>
  );
}

// On a narrow screen ResultCard has less padding than the header above it.
const styles = StyleSheet.create({ narrowCard: { paddingHorizontal: SPACING.xs } });
