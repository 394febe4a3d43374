import { formatClockTime, getBelgianDate, type ItineraryResponse, type TransitLeg } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  BelgianTimeNote,
  Button,
  Callout,
  Divider,
  SheetHeader,
  SheetScrollView,
  SPACING,
  Text,
} from '../../../ui';
import { useGetEndpointName } from '../../search';
import type { Journey } from '../form/journeyForm';
import { SaveRouteButton } from '../form/SaveRouteButton';
import { getDepartureDisplay, getDisplayedTimes } from '../itinerary/displayedTimes';
import { findCancelledLeg, getRoute } from '../itinerary/itineraryData';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import { ShareButton } from './ShareButton';
import { Timeline } from './Timeline';
import { buildTimelinePoints } from './timelinePoints';

export interface ItineraryActions {
  onClose: () => void;
  onPlanAgain: () => void;
  onShowVehicle: (leg: TransitLeg) => void;
}

interface ItineraryDetailProps extends ItineraryActions {
  data: ItineraryResponse;
  journey: Journey;
  statusBanner: ReactNode;
}

function CancellationCallout({
  data,
  onPlanAgain,
}: Pick<ItineraryDetailProps, 'data' | 'onPlanAgain'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const leg = findCancelledLeg(data.itinerary);
  if (!leg) return null;

  const message = t(leg.status === 'skipped' ? 'planner.detail.skipped' : 'planner.detail.cancelled', {
    line: formatLineName(getRoute(data, leg.routeId)),
    time: formatClockTime(getDepartureDisplay(leg).scheduledSec),
  });
  return (
    <Callout tone="danger" icon={CircleX} title={t('planner.detail.cancelledTitle')} message={message}>
      <Button
        isCompact
        label={t('planner.summary.planAgain')}
        onPress={onPlanAgain}
        style={styles.planAgain}
      />
    </Callout>
  );
}

export function ItineraryDetail(props: ItineraryDetailProps): ReactElement {
  const { data, journey, statusBanner, onClose, onPlanAgain, onShowVehicle } = props;
  const { itinerary } = data;
  const nowSec = useNowSec();
  const getEndpointName = useGetEndpointName();
  const { formatDay } = useFormatters();
  const { formatTimeRange, formatTotalDuration, formatTransferCount } = useItineraryFormatters();
  const names = {
    origin: getEndpointName(journey.origin),
    destination: getEndpointName(journey.destination),
  };
  const points = buildTimelinePoints(data, names, useLanguage());
  const { departSec } = getDisplayedTimes(itinerary);
  const isToday = getBelgianDate(departSec) === getBelgianDate(nowSec);
  const details = [
    !isToday && capitalizeText(formatDay(departSec, nowSec)),
    formatTotalDuration(itinerary),
    formatTransferCount(itinerary),
  ];
  const actions = (
    <>
      <ShareButton data={data} points={points} />
      <SaveRouteButton {...journey} />
    </>
  );

  return (
    <>
      <SheetHeader title={formatTimeRange(itinerary)} actions={actions} onClose={onClose}>
        <Text variant="detail" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </SheetHeader>
      <Divider />
      <SheetScrollView contentContainerStyle={styles.content}>
        {statusBanner}
        <CancellationCallout data={data} onPlanAgain={onPlanAgain} />
        <Timeline data={data} points={points} onShowVehicle={onShowVehicle} />
        <BelgianTimeNote nowSec={nowSec} />
      </SheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter, padding: SPACING.gutter, paddingBottom: SPACING.xl },
  planAgain: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
