import type { PositionSource, Route, TripResponse } from '@transit/core';
import { useState, type ReactElement } from 'react';
import { useLanguage } from '../../storage/storageHooks';
import { buildTripStopItems, getTripPhase, type TripStopItem } from './tripProgress';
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
  const [areDepartedStopsShown, setAreDepartedStopsShown] = useState(false);
  const items = buildTripStopItems(response, useLanguage());
  const departedItems = items.filter(({ isDeparted }) => isDeparted);
  const upcomingItems = items.filter(({ isDeparted }) => !isDeparted);
  const nextItem = upcomingItems.find(({ time }) => time.state !== 'cancelled');
  const isRunning = getTripPhase(response) === 'running';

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
      {(areDepartedStopsShown || !isRunning) && departedItems.map(renderRow)}
      {isRunning && (
        <VehicleRow
          route={route}
          positionSource={positionSource}
          departedStopCount={departedItems.length}
          isExpanded={areDepartedStopsShown}
          onPress={() => setAreDepartedStopsShown(!areDepartedStopsShown)}
        />
      )}
      {upcomingItems.map(renderRow)}
    </>
  );
}
