import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles, needsOutline, RADIUS, useTheme } from '../../../ui';
import { VEHICLE_MARKER_SIZE, VehicleMarker } from '../../vehicles';
import { isBeforeBoarding, type RideDisplay } from '../display/rideDisplay';
import { getVehicleProgress } from '../display/vehicleProgress';

const ALIGHTING_STOP_SIZE = 18;
const STOP_SIZE = 12;
const SMALL_STOP_SIZE = 3;
const TRACK_HEIGHT = 6;
/** More rings than this would touch each other on a narrow phone. */
const MAX_RING_COUNT = 14;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function isPositionReported({ progressSource, leg }: RideDisplay): boolean {
  return progressSource === 'reported' && leg.response.vehicle?.positionSource === 'reported';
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
      {progress > 0 && phase !== 'arrived' && (
        <VehicleMarker
          route={route}
          isReported={isPositionReported(display)}
          isMuted={display.isLost}
          style={[styles.vehicle, { left: formatPercentage(progress) }]}
        />
      )}
    </View>
  );
}

function createDiscStyle(size: number): { width: number; height: number; marginLeft: number } {
  return { width: size, height: size, marginLeft: -size / 2 };
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: VEHICLE_MARKER_SIZE,
    justifyContent: 'center',
    marginLeft: STOP_SIZE / 2,
    marginRight: ALIGHTING_STOP_SIZE / 2,
  },
  track: { position: 'absolute', left: 0, right: 0, height: TRACK_HEIGHT, backgroundColor: colors.hairline },
  marker: { position: 'absolute', borderRadius: RADIUS.capsule, backgroundColor: colors.card },
  stop: { ...createDiscStyle(STOP_SIZE), borderWidth: 2.5 },
  smallStop: createDiscStyle(SMALL_STOP_SIZE),
  alightingStop: { ...createDiscStyle(ALIGHTING_STOP_SIZE), left: '100%', borderWidth: 4.5 },
  vehicle: { position: 'absolute', marginLeft: -VEHICLE_MARKER_SIZE / 2 },
}));
