import { findAgedPositionSource, type TripResponse } from '@transit/core';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import type { QueryState } from '../../api/queryState';
import { useClockSelector } from '../../api/useNowSec';
import {
  ConnectionStateView,
  Divider,
  Sheet,
  SheetHeader,
  SheetScrollView,
  SPACING,
  StateView,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../ui';
import type { SheetLayout } from '../map';
import { TripNotices } from './TripNotices';
import { getTripPhase } from './tripProgress';
import { TripSkeleton } from './TripSkeleton';
import { TripStatusBanner } from './TripStatusBanner';
import { TripStopList } from './TripStopList';
import { VehicleHeader } from './VehicleHeader';

const SNAP_POINTS = ['22%', '60%', '100%'];
/** For a state view, and for a small phone, where a banner would leave room for only one stop. */
const TALL_SNAP_POINTS = ['22%', '72%', '100%'];

interface VehicleSheetProps {
  tripQuery: QueryState<TripResponse>;
  /** The stop from which the rider opened this trip. */
  riderStopSequence: number | undefined;
  layout: SheetLayout;
  /** The main action. It is hidden for a cancelled or finished trip. */
  footer?: ReactNode;
  /** Must keep its identity between renders. */
  onStopPress: (stopId: string) => void;
  onBack: (() => void) | undefined;
  onClose: () => void;
}

/** Says why there is no trip to show. */
function MissingTrip({
  tripQuery: { status, refreshData },
  onClose,
}: Pick<VehicleSheetProps, 'tripQuery' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  if (status === 'offline' || status === 'unavailable') {
    return (
      <ConnectionStateView
        status={status}
        offlineMessage={t('vehicles.offlineMessage')}
        onRetry={refreshData}
      />
    );
  }
  if (status === 'notFound') {
    return (
      <StateView
        icon={RouteOff}
        title={t('vehicles.notFound.title')}
        message={t('vehicles.notFound.message')}
        action={{ label: t('vehicles.notFound.action'), onPress: onClose }}
      />
    );
  }
  return <TripSkeleton />;
}

export function VehicleSheet({
  tripQuery,
  layout,
  footer,
  onBack,
  onClose,
  ...listProps
}: VehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const { status, refreshData, isRefreshing } = tripQuery;
  const response = status === 'notFound' ? undefined : tripQuery.data;
  const route = response?.routes.find(({ id }) => id === response.trip.routeId);
  const vehicle = response?.vehicle;
  const positionSource = useClockSelector((nowSec) =>
    vehicle ? findAgedPositionSource(vehicle.positionSource, nowSec - vehicle.timestamp) : null,
  );
  const phase = response && getTripPhase(response);
  const hasStateView = !response && status !== 'loading' && status !== 'reconnecting';

  return (
    <Sheet
      {...layout.sheetProps}
      snapPoints={hasStateView || isNarrow ? TALL_SNAP_POINTS : SNAP_POINTS}
      index={isLargeText ? 2 : 1}
      onBack={onBack ?? onClose}
      banner={<TripStatusBanner query={tripQuery} />}
      footer={(phase === 'notStarted' || phase === 'running') && footer}
    >
      {response && route ? (
        <VehicleHeader
          trip={response.trip}
          route={route}
          position={positionSource ?? (phase === 'notStarted' ? phase : 'none')}
          onBack={onBack}
          onClose={onClose}
        />
      ) : (
        <SheetHeader title={t('vehicles.title')} onBack={onBack} onClose={onClose} />
      )}
      <Divider />
      <SheetScrollView
        key={response?.trip.id}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshData} />}
        contentContainerStyle={styles.content}
      >
        {response && route ? (
          <>
            <TripNotices response={response} />
            <TripStopList response={response} route={route} positionSource={positionSource} {...listProps} />
          </>
        ) : (
          <MissingTrip tripQuery={tripQuery} onClose={onClose} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.gutter },
});
