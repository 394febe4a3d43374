import type { BoundingBox } from '@transit/core';
import { useMemo, type ReactElement } from 'react';
import { useStations } from '../../../api/hooks/useStations';
import { useStopsInBounds } from '../../../api/hooks/useStopsInBounds';
import { useLanguage } from '../../../storage/storageHooks';
import { useTheme } from '../../../ui';
import { buildStationLayers, buildStopLayers, STOP_CLUSTERING } from '../layers/stopLayers';
import { buildStopFeatures } from './features';
import { FeatureSource } from './FeatureSource';

interface StopsOverlayProps {
  /** Null at country zoom, which has only stations. */
  bounds: BoundingBox | null;
  /** Left out, because the selection marker replaces it. */
  selectedStopId: string | undefined;
  isFaded: boolean;
}

export function StopsOverlay({ bounds, selectedStopId, isFaded }: StopsOverlayProps): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const stops = useStopsInBounds(bounds);
  const stations = useStations();

  const stopFeatures = useMemo(() => {
    const roadStops = stops?.filter(({ id, modes }) => id !== selectedStopId && !modes.includes('rail'));
    return buildStopFeatures(roadStops ?? [], language);
  }, [stops, selectedStopId, language]);
  const stationFeatures = useMemo(
    () => buildStopFeatures(stations?.filter(({ id }) => id !== selectedStopId) ?? [], language),
    [stations, selectedStopId, language],
  );
  const stopLayers = useMemo(() => buildStopLayers(theme, isFaded), [theme, isFaded]);
  const stationLayers = useMemo(() => buildStationLayers(theme, isFaded), [theme, isFaded]);

  return (
    <>
      <FeatureSource id="stops" features={stopFeatures} layers={stopLayers} clustering={STOP_CLUSTERING} />
      <FeatureSource id="stations" features={stationFeatures} layers={stationLayers} />
    </>
  );
}
