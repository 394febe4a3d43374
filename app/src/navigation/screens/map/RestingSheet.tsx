import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbySheet } from '../../../features/departures';
import {
  ApproximateLocationBanner,
  isOverview,
  OverviewSheet,
  type MapViewport,
  type SheetLayout,
} from '../../../features/map';
import { useLocation } from '../../../services/useLocation';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useSelectionActions } from './useSelectionActions';

interface RestingSheetProps {
  viewport: MapViewport | null;
  layout: SheetLayout;
  onLocate: () => void;
}

/** The sheet while nothing is selected. */
export function RestingSheet({ viewport, layout, onLocate }: RestingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSearch } = useAppNavigation();
  const { selectStop, selectDeparture } = useSelectionActions();
  const { position, isApproximate } = useLocation();

  if (viewport === null || isOverview(viewport)) {
    return <OverviewSheet layout={layout} onLocate={onLocate} onSearch={() => openSearch('map')} />;
  }
  return (
    <NearbySheet
      title={t('departures.nearby.title')}
      center={viewport.center}
      walkOrigin={isApproximate ? null : position}
      layout={layout}
      onStopPress={selectStop}
      onDeparturePress={selectDeparture}
      onSearch={() => openSearch('map')}
    >
      <ApproximateLocationBanner />
    </NearbySheet>
  );
}
