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

function VehicleLocation({ display }: { display: RideDisplay }): ReactElement {
  const { t, language } = useTranslator();
  if (isBeforeBoarding(display)) return <InlineText>{formatApproach(display, t)}</InlineText>;
  return (
    <InlineText>
      {t('ride.nextStop')}{' '}
      <InlineText color="text" weight="semibold">
        {display.nextStop && getStopName(display.nextStop.stop, language)}
      </InlineText>
    </InlineText>
  );
}

export function NextStopLine({ display }: { display: RideDisplay }): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const hasRoomForAge = !useIsLargeText() && !isNarrowScreen;
  return (
    <Row isSpread style={styles.line}>
      {/* The age changes width, which would otherwise rewrap this text and resize the sheet. */}
      <Text color="secondary" numberOfLines={hasRoomForAge ? 1 : undefined} style={styles.location}>
        <VehicleLocation display={display} />
      </Text>
      {hasRoomForAge && <UpdateAge updatedAtSec={getLastUpdateSec(display.leg)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'baseline' }, location: { flexShrink: 1 } });
