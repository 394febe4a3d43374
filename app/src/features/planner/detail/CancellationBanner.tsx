import { formatClockTime, type TransitLeg } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRoute } from '../../../api/references';
import { useFormatters } from '../../../i18n/useFormatters';
import { Banner, BOTTOM_BANNER_PROPS } from '../../../ui';
import { getDepartureDisplay } from '../itinerary/displayedTimes';
import type { ItineraryData } from '../itinerary/itineraryData';

export function CancellationBanner({ data, leg }: { data: ItineraryData; leg: TransitLeg }): ReactElement {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const message = t(leg.status === 'skipped' ? 'planner.detail.skipped' : 'planner.detail.cancelled', {
    line: formatLineName(getRoute(data, leg.routeId)),
    time: formatClockTime(getDepartureDisplay(leg).scheduledSec),
  });
  return <Banner {...BOTTOM_BANNER_PROPS} icon={CircleX} message={message} />;
}
