import { formatClockTime, getHeadsign, getStopName } from '@transit/core';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  DelayBadge,
  getTimeDisplay,
  LineBadge,
  PlatformLabel,
  Row,
  SPACING,
  Text,
} from '../../../ui';
import { getBoardingPlatform, TransferNote } from '../../planner';
import { getLegRoute } from '../display/rideDisplay';
import { useTranslator } from '../display/useRideDisplay';
import { getAlightingStop } from '../model/legStops';
import { getLeg, type Ride } from '../model/ride';
import { needsNewPlan, type RideTransfer } from '../model/rideTransfers';

interface TransferProps {
  ride: Ride;
  transfer: RideTransfer;
}

/** The live status of a transfer, and a new plan if it no longer works. */
export function TransferStatus({
  ride,
  transfer,
  onPlanAgain,
}: TransferProps & { onPlanAgain: () => void }): ReactElement {
  const { t, language } = useTranslator();
  const stop = getStopName(getAlightingStop(getLeg(ride, transfer.legIndex - 1)).stop, language);
  return (
    <>
      {ride.itineraryResponse && transfer.walk && transfer.status !== 'cancelled' && (
        <TransferNote data={ride.itineraryResponse} transfer={transfer.walk} />
      )}
      {needsNewPlan(transfer) && (
        <Button
          isCompact
          icon={RouteIcon}
          label={t('ride.transfer.planFrom', { stop })}
          onPress={onPlanAgain}
        />
      )}
    </>
  );
}

/** The vehicle that the rider takes after the current one. */
export function NextVehicle({ ride, transfer }: TransferProps): ReactElement {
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
