import { useStore } from '@nanostores/react';
import type { InitialState } from '@react-navigation/native';
import { formatClockTime, getEpochSec, getUtcOffsetSec } from '@transit/core';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { AppRuntime } from '../../src/runtime';
import type { AppServices } from '../../src/services/appServices';
import { THEMES } from '../../src/ui';
import type { RootRoute } from '../scenarios/scenario';

const CLOCK_TICK_INTERVAL_MS = 250;
const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function subscribeToClockTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function getInitialState(route: RootRoute | undefined): InitialState | undefined {
  return route && { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] };
}

/** The app's own clock stops while the phone is locked. */
function useDeviceTimeSec({ deviceClock }: AppServices): number {
  return useSyncExternalStore(subscribeToClockTicks, () => getEpochSec(deviceClock));
}

function SystemBars({ runtime }: { runtime: AppRuntime }): ReactElement {
  const nowSec = useDeviceTimeSec(runtime.services);
  const offsetFromBelgiumSec = runtime.services.getDeviceUtcOffsetSec(nowSec) - getUtcOffsetSec(nowSec);
  const NetworkIcon = useStore(runtime.services.connectivity.isOnline) ? Wifi : Plane;
  const { appearance } = useStore(runtime.storage.settings.values);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const color = THEMES[appearance === 'system' ? systemThemeName : appearance].colors.text;
  return (
    <div className="system-bars" style={{ color }} aria-hidden>
      <div className="status-bar">
        <time>{formatClockTime(nowSec + offsetFromBelgiumSec)}</time>
        <NetworkIcon size={17} color={color} strokeWidth={2.5} />
        <BatteryFull size={24} color={color} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}

export function PhoneScreen({
  runtime,
  route,
}: {
  runtime: AppRuntime;
  route: RootRoute | undefined;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <App runtime={runtime} initialState={getInitialState(route)} />
        <SystemBars runtime={runtime} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
