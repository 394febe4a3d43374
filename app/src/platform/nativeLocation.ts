import { LocationManager, type GeolocationPosition } from '@maplibre/maplibre-react-native';
import type { Clock } from '@transit/core';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { isApproximatePosition, type LocationService } from '../services/location';
import type { PermissionService } from '../services/permission';
import { createPermissionService } from './nativePermission';

const MIN_DISPLACEMENT_METERS = 10;
const MAX_PRECISE_POSITION_AGE_MS = 120_000;
/** Both systems compute an approximate position only a few times an hour. */
const MAX_APPROXIMATE_POSITION_AGE_MS = 1_200_000;
/** MapLibre gives a position's timestamp in seconds on iOS and in milliseconds on Android. */
const TIMESTAMP_UNIT_MS = Platform.OS === 'ios' ? 1000 : 1;

function createLocationPermission(): PermissionService {
  if (Platform.OS === 'ios') {
    const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
    return createPermissionService({
      checkStatus: () => check(permission),
      showPrompt: () => request(permission),
    });
  }

  // Android grants the coarse permission for both "Precise" and "Approximate".
  const { ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine } = PERMISSIONS.ANDROID;
  return createPermissionService({
    checkStatus: () => check(coarse),
    showPrompt: async () => (await requestMultiple([fine, coarse]))[coarse],
  });
}

/** MapLibre's location engine needs no Google Play services. */
export function createNativeLocation(clock: Clock): LocationService {
  return {
    ...createLocationPermission(),
    watchPosition(listener) {
      function handleUpdate({ coords, timestamp }: GeolocationPosition): void {
        const position = { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
        const maxAgeMs = isApproximatePosition(position)
          ? MAX_APPROXIMATE_POSITION_AGE_MS
          : MAX_PRECISE_POSITION_AGE_MS;
        // The library and iOS both begin with their last known position, however old.
        if (clock.getEpochMs() - timestamp * TIMESTAMP_UNIT_MS <= maxAgeMs) listener(position);
      }

      LocationManager.setMinDisplacement(MIN_DISPLACEMENT_METERS);
      LocationManager.addListener(handleUpdate);
      return () => LocationManager.removeListener(handleUpdate);
    },
  };
}
