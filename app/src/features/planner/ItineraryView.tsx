import type { ItineraryResponse } from '@transit/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItinerary } from '../../api/hooks/useItinerary';
import { Sheet, SheetHeader, SheetScrollView, useIsLargeText } from '../../ui';
import { getItineraryFocus, ItineraryOverlay, TransitMap, useSheetLayout, type MapFocus } from '../map';
import { ItineraryDetail, type ItineraryActions } from './detail/ItineraryDetail';
import { TimelineSkeleton } from './detail/TimelineSkeleton';
import type { Journey } from './form/journeyForm';
import { findCancelledLeg, isWalkOnly } from './itinerary/itineraryData';
import { PlanProblemView } from './results/PlanProblemView';
import { PlanStatusBanner } from './results/PlanStatusBanner';

interface ItineraryViewProps extends ItineraryActions {
  itineraryId: string;
  journey: Journey;
  /** Called only for an itinerary that has a vehicle and no cancelled leg. */
  renderFooter?: (response: ItineraryResponse) => ReactNode;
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
  renderFooter,
  ...detailProps
}: ItineraryViewProps): ReactElement {
  const { t } = useTranslation();
  const { data, status, refresh } = useItinerary(itineraryId);
  const { height: sheetHeight, sheetProps } = useSheetLayout();
  const isLargeText = useIsLargeText();
  const { journey } = detailProps;
  const itinerary = data?.itinerary;
  const focus = useMemo(
    () => (itinerary ? getItineraryFocus(itinerary) : getJourneyFocus(journey)),
    [itinerary, journey],
  );
  const canBeFollowed =
    data !== undefined && !isWalkOnly(data.itinerary) && !findCancelledLeg(data.itinerary);
  const hasFailed = status === 'offline' || status === 'unavailable' || status === 'notFound';

  return (
    <View style={styles.screen}>
      <TransitMap focus={focus} bottomInset={sheetHeight} sheetPosition={sheetProps.animatedPosition}>
        {data && <ItineraryOverlay itinerary={data.itinerary} routes={data.routes} stops={data.stops} />}
      </TransitMap>
      <Sheet
        snapPoints={SNAP_POINTS}
        index={isLargeText ? 2 : 1}
        {...sheetProps}
        footer={canBeFollowed && renderFooter?.(data)}
      >
        {data ? (
          <ItineraryDetail
            {...detailProps}
            data={data}
            statusBanner={<PlanStatusBanner status={status} response={data} onRetry={refresh} />}
          />
        ) : (
          <>
            <SheetHeader title={t('planner.detail.title')} onClose={detailProps.onClose} />
            <SheetScrollView>
              {hasFailed ? (
                <PlanProblemView problem={status} actions={{ tryAgain: refresh }} />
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
