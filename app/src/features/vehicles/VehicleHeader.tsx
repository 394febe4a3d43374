import { getHeadsign, getOperatorName, type Route, type Trip } from '@transit/core';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../storage/storageHooks';
import { Badge, LineBadge, Row, SheetHeader, SPACING, Text, useIsLargeText, WheelchairBadge } from '../../ui';

const POSITION_BADGES = {
  reported: { icon: CircleDot, tone: 'positive' },
  estimated: { icon: CircleDashed, color: 'secondary' },
  notStarted: { icon: Clock, color: 'secondary' },
  none: { icon: CircleOff, color: 'secondary' },
} as const;

interface VehicleHeaderProps {
  trip: Trip;
  route: Route;
  position: keyof typeof POSITION_BADGES;
  onBack: (() => void) | undefined;
  onClose: () => void;
}

export function VehicleHeader({ trip, route, position, onBack, onClose }: VehicleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const headsign = getHeadsign(trip, useLanguage());
  const trainNumber = route.mode === 'rail' ? trip.tripShortName : null;
  const vehicleName = [t(`general.modes.${route.mode}`), trainNumber].filter(Boolean).join(' ');
  const isLargeText = useIsLargeText();
  const badge = <LineBadge route={route} />;
  return (
    <>
      <SheetHeader title={headsign} leading={!isLargeText && badge} onBack={onBack} onClose={onClose} />
      <Row isWrapping style={styles.details}>
        {isLargeText && badge}
        <Text
          variant="detail"
          color="secondary"
        >{`${vehicleName} · ${getOperatorName(route.operatorId)}`}</Text>
        <Badge {...POSITION_BADGES[position]} label={t(`vehicles.position.${position}`)} />
        <WheelchairBadge isAccessible={trip.wheelchairAccessible} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexShrink: 0,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
});
