import type { PositionSource, Route, TripResponse } from '@transit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../storage/storageHooks';
import { ContinuationNote } from './ContinuationNote';
import { buildTripStopItems, countEarlierStops, getTripPhase, type TripStopItem } from './tripProgress';
import { TripStopRow } from './TripStopRow';
import { VehicleRow } from './VehicleRow';

interface TripStopListProps {
  response: TripResponse;
  route: Route;
  positionSource: PositionSource | null;
  riderStopSequence: number | undefined;
  onStopPress: (stopId: string) => void;
}

export function TripStopList({
  response,
  route,
  positionSource,
  riderStopSequence,
  onStopPress,
}: TripStopListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = buildTripStopItems(response, useLanguage());
  const earlierCount =
    getTripPhase(response) === 'finished' ? 0 : countEarlierStops(items, riderStopSequence);
  const visibleItems = isExpanded ? items : items.slice(earlierCount);
  const upcomingItems = visibleItems.filter(({ isDeparted }) => !isDeparted);
  const nextItem = upcomingItems.find(({ time }) => time.state !== 'cancelled');

  function formatEarlierStops(): string {
    if (isExpanded) return t('vehicles.hideEarlierStops');
    const upcomingCount = items.slice(0, earlierCount).filter(({ isDeparted }) => !isDeparted).length;
    return upcomingCount > 0
      ? t('vehicles.stopsBeforeRider', { count: upcomingCount })
      : t('vehicles.earlierStops', { count: earlierCount });
  }

  function renderRow(item: TripStopItem): ReactElement {
    return (
      <TripStopRow
        key={item.stopSequence}
        item={item}
        route={route}
        isNext={item === nextItem}
        isRiderStop={item.stopSequence === riderStopSequence}
        onPress={onStopPress}
      />
    );
  }

  return (
    <>
      {visibleItems.filter(({ isDeparted }) => isDeparted).map(renderRow)}
      {earlierCount > 0 && (
        <VehicleRow
          route={route}
          positionSource={positionSource}
          label={formatEarlierStops()}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {upcomingItems.map(renderRow)}
      <ContinuationNote continuations={response.continuations} />
    </>
  );
}
