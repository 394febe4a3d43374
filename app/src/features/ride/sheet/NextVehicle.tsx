import { formatClockTime, getHeadsign } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayBadge, getTimeDisplay, LineBadge, PlatformLabel, Row, SPACING, Text } from '../../../ui';
import { getBoardingPlatform } from '../../planner';
import { getLegRoute } from '../display/rideDisplay';
import { useTranslator } from '../display/useTranslator';
import { getLeg, type Ride } from '../model/ride';
import type { RideTransfer } from '../model/rideTransfers';

interface NextVehicleProps {
  ride: Ride;
  transfer: RideTransfer;
}

/** The vehicle that the rider takes after the current one. */
export function NextVehicle({ ride, transfer }: NextVehicleProps): ReactElement {
  const { t, language } = useTranslator();
  const leg = transfer.departingLeg;
  const time = getTimeDisplay(leg.scheduledDepart, leg.departureDelaySec, leg.status);
  const isCancelled = transfer.status === 'cancelled';
  return (
    <View accessible style={styles.nextVehicle}>
      <Text variant="detail" color="secondary">
        {t('ride.transfer.title')}
      </Text>
      <Row isWrapping isSpread>
        <Row gap={10} style={styles.shrinking}>
          <LineBadge route={getLegRoute(getLeg(ride, transfer.legIndex))} isCancelled={isCancelled} />
          <Text variant="destination" style={styles.shrinking}>
            {getHeadsign(leg, language)}
          </Text>
        </Row>
        <Row isWrapping>
          {!isCancelled && <PlatformLabel {...getBoardingPlatform(leg)} isBadge />}
          <DelayBadge time={time} />
          <Text
            variant="destination"
            color={isCancelled ? 'secondary' : 'text'}
            isTabular
            isStruck={isCancelled}
          >
            {formatClockTime(time.liveSec)}
          </Text>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  nextVehicle: { gap: SPACING.xs, marginTop: SPACING.xs },
  shrinking: { flexShrink: 1 },
});
