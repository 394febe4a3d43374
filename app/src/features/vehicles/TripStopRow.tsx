import { formatClockTime, type Route } from '@transit/core';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSpokenParts } from '../../i18n/formatters';
import {
  Badge,
  DelayBadge,
  formatDelay,
  formatPlatformLabel,
  formatSpokenDelay,
  getTimeColor,
  PlatformLabel,
  Row,
  Text,
  Touchable,
  useFontScale,
  useIsLargeText,
  useIsNarrowScreen,
  useTheme,
} from '../../ui';
import { StopMarker } from './StopMarker';
import { TripRowLayout } from './TripRowLayout';
import type { TripStopItem } from './tripProgress';

/** The badge moves under the name when it would leave the name less than this. */
const MIN_NAME_WIDTH = 125;

interface TripStopRowProps {
  item: TripStopItem;
  route: Route;
  /** The first upcoming stop in view is the only one with a delay badge. */
  isNext: boolean;
  /** The stop from which the rider opened this trip. */
  isRiderStop: boolean;
  /** Must keep its identity, or every row renders again with its list. */
  onPress: (stopId: string) => void;
}

export const TripStopRow = memo(function TripStopRow({
  item,
  route,
  isNext,
  isRiderStop,
  onPress,
}: TripStopRowProps): ReactElement {
  const { t } = useTranslation();
  const { actionTint, muted } = useTheme().colors;
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowScreen();
  const hasAdjacentTimes = useIsLargeText() || isNarrow;
  const isCancelled = item.time.state === 'cancelled';
  const isInactive = item.isDeparted || isCancelled;
  const lineColor = item.isDeparted || (isCancelled && !item.isSkipped) ? muted : route.color;
  const platform = {
    mode: route.mode,
    platformCode: item.platformCode,
    scheduledPlatformCode: item.scheduledPlatformCode,
  };
  const liveClockTime = formatClockTime(item.time.liveSec);
  const scheduledClockTime =
    item.time.delayMin !== 0 && !item.isDeparted && formatClockTime(item.time.scheduledSec);
  const scheduledTime = scheduledClockTime !== false && (
    <Text variant="detail" color="secondary" isTabular isStruck>
      {scheduledClockTime}
    </Text>
  );
  const spokenScheduledTime = scheduledClockTime && `(${scheduledClockTime})`;
  const label = formatSpokenParts([
    liveClockTime,
    hasAdjacentTimes && spokenScheduledTime,
    item.name,
    !isInactive && formatPlatformLabel(platform, t),
    item.isSkipped && t('vehicles.skipped'),
    isNext && formatDelay(item.time, t),
    !hasAdjacentTimes && spokenScheduledTime,
    !isNext && !item.isSkipped && formatSpokenDelay(item.time, t),
  ]);

  return (
    <Touchable
      feedback="highlight"
      aria-label={label}
      onPress={() => onPress(item.stopGroupId)}
      style={isRiderStop && { backgroundColor: actionTint }}
    >
      <TripRowLayout
        time={
          <>
            <Text
              weight="semibold"
              color={isInactive ? 'secondary' : getTimeColor(item.time)}
              isTabular
              isStruck={isCancelled}
            >
              {liveClockTime}
            </Text>
            {hasAdjacentTimes && scheduledTime}
          </>
        }
        marker={<StopMarker route={route} isMuted={isInactive} />}
        upperColor={item.isFirst ? undefined : lineColor}
        lowerColor={item.isLast ? undefined : lineColor}
      >
        <Row isWrapping isSpread>
          <View style={[styles.names, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <Text
              variant="destination"
              weight={isNext || isRiderStop ? 'semibold' : 'regular'}
              color={isInactive ? 'secondary' : 'text'}
              isStruck={item.isSkipped}
              style={styles.name}
            >
              {item.name}
            </Text>
            {!isInactive && <PlatformLabel {...platform} />}
          </View>
          {item.isSkipped && <Badge tone="danger" label={t('vehicles.skipped')} />}
          {isNext && <DelayBadge time={item.time} />}
          {!hasAdjacentTimes && scheduledTime}
        </Row>
      </TripRowLayout>
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  names: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start' },
  name: { fontSize: 16 },
});
