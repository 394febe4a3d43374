import { getStopName, MINUTE_SEC } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClockSelector } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { InlineText, Row, Text, useIsLargeText } from '../../../ui';
import { isBeforeBoarding, type RideDisplay } from '../display/rideDisplay';
import { useTranslator } from '../display/useRideDisplay';
import { isServed, listLegStops } from '../model/legStops';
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

function VehicleLocation({ display }: { display: RideDisplay }): ReactElement {
  const { t, language } = useTranslator();
  const { leg } = display;
  if (!isBeforeBoarding(display)) {
    return (
      <InlineText>
        {t('ride.nextStop')}{' '}
        <InlineText color="text" weight="semibold">
          {display.nextStop && getStopName(display.nextStop.stop, language)}
        </InlineText>
      </InlineText>
    );
  }
  if (leg.response.lastDepartedStopSequence === null)
    return <InlineText>{t('ride.waiting.notStarted')}</InlineText>;

  const count = listLegStops(leg)
    .filter(isServed)
    .filter(({ isDeparted, stopSequence }) => !isDeparted && stopSequence < leg.boardStopSequence).length;
  return (
    <InlineText>
      {count === 0 ? t('ride.waiting.approaching') : t('ride.waiting.distance', { count })}
    </InlineText>
  );
}

export function NextStopLine({ display }: { display: RideDisplay }): ReactElement {
  return (
    <Row isSpread isWrapping={useIsLargeText()} style={styles.line}>
      <Text color="secondary" style={styles.location}>
        <VehicleLocation display={display} />
      </Text>
      <UpdateAge updatedAtSec={getLastUpdateSec(display.leg)} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'baseline' }, location: { flexShrink: 1 } });
