import { getDistanceMeters, STREET_DETOUR_FACTOR, type Coordinate, type Stop } from '@transit/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions } from 'react-native';
import { useLiveDataRefresh } from '../../../api/hooks/useLiveDataRefresh';
import { useNearbyStops } from '../../../api/hooks/useNearbyStops';
import { useNowSec } from '../../../api/useNowSec';
import { useIsOnline } from '../../../services/useIsOnline';
import { useSettings } from '../../../storage/storageHooks';
import { BelgianTimeNote, Sheet, SheetHeader, SheetScrollView, SPACING } from '../../../ui';
import type { SheetLayout } from '../../map';
import { DepartureSkeleton } from '../row/DepartureSkeleton';
import { MIN_NEARBY_STOP_HEIGHT, NearbyStop, type NearbyStopHandlers } from './NearbyStop';
import { NoNearbyStops } from './NoNearbyStops';

const COLLAPSED_HEIGHT = 72;
const INITIAL_WINDOW_SHARE = 0.41;
const STOP_COUNT = 5;
const MAX_WALK_METERS = 2500;

interface NearbySheetProps extends NearbyStopHandlers {
  title: string;
  center: Coordinate;
  /** Where walking times are counted from. */
  walkOrigin: Coordinate | null;
  layout: SheetLayout;
  onSearch: () => void;
  onClose?: () => void;
  /** Shown above the stops. */
  children?: ReactNode;
}

export function NearbySheet({
  title,
  center,
  walkOrigin,
  layout,
  onSearch,
  onClose,
  children,
  ...handlers
}: NearbySheetProps): ReactElement {
  const { refreshData, isRefreshing } = useLiveDataRefresh();
  const { walkSpeedMps, lastStaticRefresh } = useSettings();
  const nowSec = useNowSec();
  const isOnline = useIsOnline();
  const initialHeight = Math.round(useWindowDimensions().height * INITIAL_WINDOW_SHARE);
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, initialHeight, '100%'], [initialHeight]);
  // Until this sheet comes to rest, layout.height is that of the previous one.
  const [height, setHeight] = useState(initialHeight);
  const stops = useNearbyStops(center, STOP_COUNT);
  const isLoading = stops === undefined || (stops.length === 0 && lastStaticRefresh === null && isOnline);
  const isEmpty = !isLoading && stops.length === 0;
  // The empty state has its own title, and needs the room.
  const hasHeader = !isEmpty || onClose !== undefined;

  function changeHeight(restingHeight: number): void {
    setHeight(restingHeight);
    // Expanding the list must not move the centre of the map, which would change the list.
    layout.sheetProps.onHeightChange(Math.min(restingHeight, initialHeight));
  }

  function estimateWalkSec(stop: Stop): number | undefined {
    if (walkOrigin === null) return undefined;
    const walkMeters = getDistanceMeters(walkOrigin, stop) * STREET_DETOUR_FACTOR;
    return walkMeters > MAX_WALK_METERS ? undefined : walkMeters / walkSpeedMps;
  }

  return (
    <Sheet
      {...layout.sheetProps}
      snapPoints={snapPoints}
      index={1}
      onHeightChange={changeHeight}
      onBack={onClose}
    >
      {hasHeader && <SheetHeader title={title} onClose={onClose} />}
      <SheetScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshData} />}
        contentContainerStyle={[styles.content, !hasHeader && { minHeight: initialHeight - SPACING.lg }]}
      >
        {children}
        <BelgianTimeNote nowSec={nowSec} />
        {isLoading && <DepartureSkeleton rowCount={STOP_COUNT} />}
        {isEmpty && <NoNearbyStops hasStopCache={lastStaticRefresh !== null} onSearch={onSearch} />}
        {stops?.map((stop, index) => (
          <NearbyStop
            key={stop.id}
            stop={stop}
            walkSec={estimateWalkSec(stop)}
            isVisible={height > initialHeight || (index + 1) * MIN_NEARBY_STOP_HEIGHT < height}
            {...handlers}
          />
        ))}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gutter },
});
