import { getHeadsign, getOperatorName, getStopName, type TransitLeg } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRoute, getStop } from '../../../api/references';
import { formatSpokenParts } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  DelayBadge,
  formatDelay,
  getTimeDisplay,
  Icon,
  IconButton,
  LineBadge,
  Row,
  SPACING,
  Text,
  TextButton,
  Touchable,
  TYPOGRAPHY,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../ui';
import { AlertsBanner } from '../../alerts';
import { getArrivalDisplay, getDepartureDisplay } from '../itinerary/displayedTimes';
import { getLegAlerts, type ItineraryData } from '../itinerary/itineraryData';
import { StopRow } from './StopRow';
import { TimelineRow, type Track } from './TimelineRow';

interface TransitLegRowsProps {
  data: ItineraryData;
  leg: TransitLeg;
  track: Track;
  onShowVehicle: (leg: TransitLeg) => void;
}

/** The vehicle of a leg, which expands to its intermediate stops, and the leg's alerts. */
export function TransitLegRows({ data, leg, track, onShowVehicle }: TransitLegRowsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDuration, formatLineName } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const alerts = getLegAlerts(data, leg);
  // A banner that a refresh adds would move the rows under it, so a later alert first appears as a button.
  const [isBannerShown, setIsBannerShown] = useState(alerts.length > 0);
  const route = getRoute(data, leg.routeId);
  const departure = getDepartureDisplay(leg);
  const headsign = getHeadsign(leg, language);
  const stopTimes = leg.intermediateStopTimes ?? [];
  const tracks = { trackAbove: track, trackBelow: track };
  const isLargeText = useIsLargeText();
  const detailSeparator = useIsNarrowScreen() || isLargeText ? '\n' : ' · ';
  const serviceName = [getOperatorName(route.operatorId), leg.mode === 'rail' && leg.tripShortName]
    .filter(Boolean)
    .join(' ');
  const details = [
    t('planner.detail.stops', { count: stopTimes.filter(({ status }) => status !== 'skipped').length + 1 }),
    formatDuration(getArrivalDisplay(leg).liveSec - departure.liveSec),
  ];
  // Large text names the operator only when expanded, which keeps the summary on one line.
  const summaryParts = [(isExpanded || !isLargeText) && serviceName, details.join(' · ')].filter(Boolean);
  const label = formatSpokenParts([
    formatLineName(route),
    headsign,
    formatDelay(departure, t),
    ...summaryParts,
  ]);
  const newAlertButton = alerts.length > 0 && !isBannerShown && (
    <IconButton
      icon={TriangleAlert}
      tone="warning"
      label={t('planner.detail.newAlert')}
      onPress={() => setIsBannerShown(true)}
      style={isLargeText ? styles.trailingNewAlert : styles.newAlert}
    />
  );

  return (
    <>
      <TimelineRow time={newAlertButton} {...tracks}>
        <Touchable
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.vehicle}
        >
          <Row isWrapping>
            <Row style={styles.shrinking}>
              <LineBadge route={route} />
              <Text weight="semibold" style={styles.shrinking}>
                {headsign}
              </Text>
            </Row>
            <DelayBadge time={departure} />
          </Row>
          <Row gap={SPACING.xs}>
            <Text variant="detail" color="secondary" style={styles.shrinking}>
              {summaryParts.join(detailSeparator)}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="secondary" />
          </Row>
        </Touchable>
        {isLargeText && newAlertButton}
        {isBannerShown && <AlertsBanner alerts={alerts} style={styles.alerts} />}
      </TimelineRow>
      {isExpanded && (
        <>
          {stopTimes.map(({ stopId, stopSequence, scheduledDeparture, departureDelaySec, status }) => (
            <StopRow
              key={stopSequence}
              isIntermediate
              name={getStopName(getStop(data, stopId), language)}
              time={getTimeDisplay(scheduledDeparture, departureDelaySec, status)}
              {...tracks}
            />
          ))}
          <TimelineRow {...tracks}>
            <TextButton
              icon={MapIcon}
              label={t('planner.detail.showVehicle')}
              onPress={() => onShowVehicle(leg)}
            />
          </TimelineRow>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  vehicle: { gap: 6, paddingTop: SPACING.md, paddingBottom: SPACING.gutter },
  shrinking: { flexShrink: 1 },
  // Clears the scheduled time, which extends into this row from the one above.
  newAlert: { alignSelf: 'flex-start', marginTop: TYPOGRAPHY.detail.lineHeight, marginLeft: -SPACING.xs },
  trailingNewAlert: { position: 'absolute', right: -SPACING.sm, bottom: SPACING.sm },
  alerts: { paddingBottom: SPACING.gutter },
});
