import { getReadableTextColor } from '@transit/core';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles, MODE_ICONS, needsOutline, RADIUS, useTheme } from '../../../ui';
import { isBeforeBoarding, type RideDisplay } from '../display/rideDisplay';
import { getVehicleProgress } from '../display/vehicleProgress';

const VEHICLE_SIZE = 28;
const ALIGHTING_STOP_SIZE = 18;
const STOP_SIZE = 12;
const SMALL_STOP_SIZE = 3;
const TRACK_HEIGHT = 6;
/** More rings than this would touch each other on a narrow phone. */
const MAX_RING_COUNT = 14;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function VehicleMarker({ display, progress }: { display: RideDisplay; progress: number }): ReactElement {
  const styles = useStyles();
  const { card, muted, text } = useTheme().colors;
  const { color, mode } = display.route;
  const ModeIcon = MODE_ICONS[mode];
  const isReported =
    display.progressSource === 'reported' && display.leg.response.vehicle?.positionSource === 'reported';
  const appearance = {
    left: formatPercentage(progress),
    backgroundColor: isReported ? color : card,
    borderColor: display.isLost || needsOutline(color, card) ? muted : color,
  };
  return (
    <View style={[styles.marker, styles.vehicle, appearance]}>
      <ModeIcon size={15} color={isReported ? getReadableTextColor(color) : text} />
    </View>
  );
}

/** A drawing of the vehicle's way to the stop that the rider waits for. The text around it says the same. */
export function RideProgress({ display }: { display: RideDisplay }): ReactElement | null {
  const styles = useStyles();
  const { card, muted, secondary } = useTheme().colors;
  const { route, phase, nowSec } = display;
  const stops = isBeforeBoarding(display) ? display.approachStops : display.stops;
  const segmentCount = stops.length - 1;
  if (segmentCount < 1) return null;

  const color = needsOutline(route.color, card) ? secondary : route.color;
  const progress = getVehicleProgress(stops, nowSec);
  const stopStyle = stops.length > MAX_RING_COUNT ? styles.smallStop : styles.stop;

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.track} />
      <View style={[styles.track, { left: formatPercentage(progress), backgroundColor: color }]} />
      {stops.slice(0, -1).map(({ isDeparted }, index) => (
        <View
          key={index}
          style={[
            styles.marker,
            index === 0 ? styles.stop : stopStyle,
            { left: formatPercentage(index / segmentCount), borderColor: isDeparted ? muted : color },
          ]}
        />
      ))}
      <View style={[styles.marker, styles.alightingStop, { borderColor: color }]} />
      {progress > 0 && phase !== 'arrived' && <VehicleMarker display={display} progress={progress} />}
    </View>
  );
}

function createDiscStyle(size: number): { width: number; height: number; marginLeft: number } {
  return { width: size, height: size, marginLeft: -size / 2 };
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: VEHICLE_SIZE,
    justifyContent: 'center',
    marginLeft: STOP_SIZE / 2,
    marginRight: ALIGHTING_STOP_SIZE / 2,
  },
  track: { position: 'absolute', left: 0, right: 0, height: TRACK_HEIGHT, backgroundColor: colors.hairline },
  marker: { position: 'absolute', borderRadius: RADIUS.capsule, backgroundColor: colors.card },
  stop: { ...createDiscStyle(STOP_SIZE), borderWidth: 2.5 },
  smallStop: createDiscStyle(SMALL_STOP_SIZE),
  alightingStop: { ...createDiscStyle(ALIGHTING_STOP_SIZE), left: '100%', borderWidth: 4.5 },
  vehicle: {
    ...createDiscStyle(VEHICLE_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
}));
