import { getBelgianDate, type ItineraryResponse, type TransitLeg } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  BelgianTimeNote,
  Divider,
  SheetHeader,
  SheetScrollView,
  SPACING,
  Text,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../ui';
import { useGetEndpointName } from '../../search';
import type { Journey } from '../form/journeyForm';
import { SaveRouteButton } from '../form/SaveRouteButton';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import { findCancelledLeg } from '../itinerary/itineraryData';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import { ShareButton } from './ShareButton';
import { Timeline } from './Timeline';
import { buildTimelinePoints } from './timelinePoints';

export interface ItineraryDetailProps {
  data: ItineraryResponse;
  journey: Journey;
  onClose: () => void;
  onShowVehicle: (leg: TransitLeg) => void;
}

export function ItineraryDetail({
  data,
  journey,
  onClose,
  onShowVehicle,
}: ItineraryDetailProps): ReactElement {
  const { t } = useTranslation();
  // The three buttons leave the header too little width for a subtitle in large text.
  const isLargeText = useIsLargeText();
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
  const timing = [!isToday && capitalizeText(formatDay(departSec, nowSec)), formatTotalDuration(itinerary)];
  // A narrow header would break the line just after the separator.
  const separator = useIsNarrowScreen() && itinerary.transfers > 0 ? '\n' : ' · ';
  const subtitle = findCancelledLeg(itinerary) ? (
    <Text variant="detail" weight="semibold" color="danger">
      {t('planner.detail.cancelledTitle')}
    </Text>
  ) : (
    <Text variant="detail" color="secondary">
      {[timing.filter(Boolean).join(' · '), formatTransferCount(itinerary)].join(separator)}
    </Text>
  );
  const actions = (
    <>
      <ShareButton data={data} points={points} />
      <SaveRouteButton {...journey} />
    </>
  );

  return (
    <>
      <SheetHeader title={formatTimeRange(itinerary)} actions={actions} onClose={onClose}>
        {!isLargeText && subtitle}
      </SheetHeader>
      <Divider />
      <SheetScrollView contentContainerStyle={styles.content}>
        {isLargeText && subtitle}
        <BelgianTimeNote nowSec={nowSec} style={styles.timeNote} />
        <Timeline data={data} points={points} onShowVehicle={onShowVehicle} />
      </SheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter, padding: SPACING.gutter },
  timeNote: { marginVertical: -SPACING.sm },
});
