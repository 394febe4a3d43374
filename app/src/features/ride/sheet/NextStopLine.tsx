import { getStopName, MINUTE_SEC } from '@transit/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClockSelector } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { InlineText, Row, Text, useIsLargeText, useIsNarrowScreen } from '../../../ui';
import { isBeforeBoarding, type RideDisplay } from '../display/rideDisplay';
import { useTranslator } from '../display/useTranslator';
import { getLastUpdateSec } from '../model/rideRules';

const AGE_STEP_SEC = 10;
/** A longer text takes the whole line. The age changes width, and would otherwise keep rewrapping it. */
const MAX_TEXT_LENGTH_BESIDE_AGE = 30;

function UpdateAge({ updatedAtSec }: { updatedAtSec: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const text = useClockSelector((nowSec) => {
    const seconds = Math.floor((nowSec - updatedAtSec) / AGE_STEP_SEC) * AGE_STEP_SEC;
    if (seconds <= 0) return t('ride.updatedNow');
    const age = seconds < MINUTE_SEC ? t('ride.seconds', { seconds }) : formatDuration(seconds);
    return t('ride.updated', { age });
  });
  return (
    <Text variant="detail" color="secondary" isTabular>
      {text}
    </Text>
  );
}

function formatApproach({ approachStops }: RideDisplay, t: TFunction): string {
  if (!approachStops[0]?.isDeparted) return t('ride.waiting.notStarted');
  const count = approachStops.slice(1, -1).length;
  return count === 0 ? t('ride.waiting.approaching') : t('vehicles.stopsBeforeRider', { count });
}

export function NextStopLine({ display }: { display: RideDisplay }): ReactElement | null {
  const { t, language } = useTranslator();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const isWaiting = isBeforeBoarding(display);
  // Without a response, the stops before an itinerary's next boarding stop are unknown.
  if (isWaiting && !display.hasRecentResponse) return null;

  const label = isWaiting ? formatApproach(display, t) : `${t('ride.nextStop')} `;
  const stopName = !isWaiting && display.nextStop ? getStopName(display.nextStop.stop, language) : '';
  const hasRoomForAge =
    !isLargeText && !isNarrowScreen && label.length + stopName.length <= MAX_TEXT_LENGTH_BESIDE_AGE;
  return (
    <Row isSpread style={styles.line}>
      <Text color="secondary" style={styles.location}>
        {label}
        <InlineText color="text" weight="semibold">
          {stopName}
        </InlineText>
      </Text>
      {hasRoomForAge && <UpdateAge updatedAtSec={getLastUpdateSec(display.leg)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'baseline' }, location: { flexShrink: 1 } });
