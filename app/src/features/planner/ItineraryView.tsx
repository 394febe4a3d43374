import type { ItineraryResponse } from '@transit/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItinerary } from '../../api/hooks/useItinerary';
import { Button, Sheet, SheetHeader, SheetScrollView, useIsLargeText } from '../../ui';
import { getItineraryFocus, ItineraryOverlay, TransitMap, useSheetLayout, type MapFocus } from '../map';
import { CancellationBanner } from './detail/CancellationBanner';
import { ItineraryDetail, type ItineraryDetailProps } from './detail/ItineraryDetail';
import { TimelineSkeleton } from './detail/TimelineSkeleton';
import type { Journey } from './form/journeyForm';
import { findCancelledLeg, isWalkOnly } from './itinerary/itineraryData';
import { PlanProblemView } from './results/PlanProblemView';
import { PlanStatusBanner } from './results/PlanStatusBanner';

interface ItineraryViewProps extends Omit<ItineraryDetailProps, 'data'> {
  itineraryId: string;
  onPlanAgain: () => void;
  /** Called only for an itinerary that has a vehicle and no cancelled leg. */
  renderFollowButton: (response: ItineraryResponse) => ReactNode;
}

const SNAP_POINTS = ['24%', '72%', '100%'];

/** What the map shows until the itinerary has loaded. */
function getJourneyFocus({ origin, destination }: Journey): MapFocus {
  const coordinates = [origin, destination]
    .filter((endpoint) => endpoint.type !== 'currentLocation')
    .map((endpoint) => (endpoint.type === 'stop' ? endpoint.stop : endpoint));
  return { key: 'journey', coordinates };
}

export function ItineraryView({
  itineraryId,
  onPlanAgain,
  renderFollowButton,
  ...detailProps
}: ItineraryViewProps): ReactElement {
  const { t } = useTranslation();
  const { data, status, refreshData } = useItinerary(itineraryId);
  const { height: sheetHeight, sheetProps } = useSheetLayout();
  const isLargeText = useIsLargeText();
  const { journey } = detailProps;
  const itinerary = data?.itinerary;
  const focus = useMemo(
    () => (itinerary ? getItineraryFocus(itinerary) : getJourneyFocus(journey)),
    [itinerary, journey],
  );
  const cancelledLeg = itinerary && findCancelledLeg(itinerary);
  const hasFailed = status === 'offline' || status === 'unavailable' || status === 'notFound';

  function renderBanner(): ReactNode {
    if (!data) return null;
    if (cancelledLeg) return <CancellationBanner data={data} leg={cancelledLeg} />;
    return <PlanStatusBanner status={status} response={data} onRetry={refreshData} />;
  }

  function renderFooter(): ReactNode {
    if (cancelledLeg || status === 'notFound')
      return <Button icon={RefreshCw} label={t('planner.summary.planAgain')} onPress={onPlanAgain} />;
    return data && !isWalkOnly(data.itinerary) && renderFollowButton(data);
  }

  return (
    <View style={styles.screen}>
      <TransitMap focus={focus} bottomInset={sheetHeight} sheetPosition={sheetProps.animatedPosition}>
        {data && <ItineraryOverlay itinerary={data.itinerary} routes={data.routes} stops={data.stops} />}
      </TransitMap>
      <Sheet
        snapPoints={SNAP_POINTS}
        index={isLargeText ? 2 : 1}
        {...sheetProps}
        banner={renderBanner()}
        footer={renderFooter()}
      >
        {data ? (
          <ItineraryDetail {...detailProps} data={data} />
        ) : (
          <>
            <SheetHeader title={t('planner.detail.title')} onClose={detailProps.onClose} />
            <SheetScrollView>
              {hasFailed ? (
                <PlanProblemView problem={status} actions={{ tryAgain: refreshData }} />
              ) : (
                <TimelineSkeleton />
              )}
            </SheetScrollView>
          </>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
