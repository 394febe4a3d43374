import { getHeadsign } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  COMPACT_CONTROL_INSET,
  IconButton,
  LineBadge,
  Row,
  SPACING,
  Text,
  useIsLargeText,
} from '../../../ui';
import { useRideController } from '../control/rideContext';
import { isInProgress, type RideDisplay } from '../display/rideDisplay';
import { useTranslator } from '../display/useTranslator';

export function RideHeader({
  display,
  onMinimize,
}: {
  display: RideDisplay;
  onMinimize: () => void;
}): ReactElement {
  const { t, language } = useTranslator();
  const controller = useRideController();
  const isStacked = useIsLargeText();
  const endRide = (): void => controller.end();

  return (
    <Row isWrapping={isStacked}>
      <Row gap={10} style={isStacked ? styles.stackedHeading : styles.heading}>
        <LineBadge route={display.route} isCancelled={display.phase === 'cancelled'} />
        <Text role="heading" variant="destination" style={styles.headsign}>
          {getHeadsign(display.leg.response.trip, language)}
        </Text>
      </Row>
      {isInProgress(display) ? (
        <Row gap={SPACING.sm - COMPACT_CONTROL_INSET} style={styles.actions}>
          <Button isCompact variant="destructive" label={t('ride.end')} onPress={endRide} />
          <IconButton icon={ChevronDown} label={t('ride.minimize')} onPress={onMinimize} />
        </Row>
      ) : (
        <Button isCompact variant="neutral" label={t('general.close')} onPress={endRide} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  stackedHeading: { width: '100%' },
  headsign: { flexShrink: 1 },
  actions: { marginRight: -COMPACT_CONTROL_INSET },
});
