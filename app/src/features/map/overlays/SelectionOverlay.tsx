import { getDistanceMeters, type Coordinate, type Stop } from '@transit/core';
import type { Feature } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../../ui';
import { buildMemberStopLayers, buildSelectionLayers } from '../layers/selectionLayers';
import { buildPointFeature, type MapTarget } from './features';
import { FeatureSource } from './FeatureSource';

interface SelectionOverlayProps {
  /** The selected stop, its chosen member stop, or an address. */
  coordinate: Coordinate | undefined;
  memberStops: readonly Stop[] | undefined;
}

/** NMBS gives every platform the coordinates of its station, which say nothing about where it is. */
function hasOwnCoordinates(memberStop: Stop, memberStops: readonly Stop[]): boolean {
  return memberStops.every((other) => other === memberStop || getDistanceMeters(other, memberStop) > 0);
}

function buildMemberStopFeatures(memberStops: readonly Stop[]): Feature[] {
  return memberStops
    .filter((stop) => hasOwnCoordinates(stop, memberStops))
    .map((stop) =>
      buildPointFeature<MapTarget & { platformCode: string }>(stop, {
        type: 'memberStop',
        id: stop.id,
        platformCode: stop.platformCode ?? '',
      }),
    );
}

export function SelectionOverlay({ coordinate, memberStops }: SelectionOverlayProps): ReactElement {
  const theme = useTheme();
  const memberFeatures = useMemo(() => buildMemberStopFeatures(memberStops ?? []), [memberStops]);
  const memberLayers = useMemo(() => buildMemberStopLayers(theme), [theme]);
  const selectionFeatures = useMemo(
    () => (coordinate ? [buildPointFeature(coordinate, {})] : []),
    [coordinate],
  );
  const selectionLayers = useMemo(() => buildSelectionLayers(theme), [theme]);
  return (
    <>
      <FeatureSource id="member-stops" features={memberFeatures} layers={memberLayers} />
      <FeatureSource id="selection" features={selectionFeatures} layers={selectionLayers} />
    </>
  );
}
