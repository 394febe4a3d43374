import { getHeadsign } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const endRide = (): void => controller.endRide();

  const headsign = (
    <Text role="heading" variant="destination" style={!isStacked && styles.headsign}>
      {getHeadsign(display.leg.response.trip, language)}
    </Text>
  );

  return (
    <View>
      <Row isSpread isWrapping={isStacked} gap={10}>
        <LineBadge route={display.route} isCancelled={display.phase === 'cancelled'} />
        {!isStacked && headsign}
        {isInProgress(display) ? (
          <Row gap={SPACING.sm - COMPACT_CONTROL_INSET} style={styles.actions}>
            <Button isCompact variant="destructive" label={t('ride.end')} onPress={endRide} />
            <IconButton icon={ChevronDown} label={t('ride.minimize')} onPress={onMinimize} />
          </Row>
        ) : (
          <Button isCompact variant="neutral" label={t('general.close')} onPress={endRide} />
        )}
      </Row>
      {isStacked && headsign}
    </View>
  );
}

const styles = StyleSheet.create({
  headsign: { flex: 1 },
  actions: { marginRight: -COMPACT_CONTROL_INSET },
});
