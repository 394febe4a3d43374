import { getStopName } from '@transit/core';
import type { TFunction } from 'i18next';
import Funnel from 'lucide-react-native/icons/funnel';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DepartureFilter, FavouriteStop } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import { useLanguage } from '../../../storage/storageHooks';
import { Badge } from '../../../ui';
import { isDefaultLabel } from '../card/defaultLabel';
import { RecordCard } from '../card/RecordCard';
import { NextDepartures } from './NextDepartures';

interface FavouriteStopCardProps {
  favourite: FavouriteStop;
  isVisible: boolean;
  /** Must keep its identity between renders. */
  onPress: (stopId: string) => void;
}

function formatFilter(filter: DepartureFilter, t: TFunction): string {
  switch (filter.type) {
    case 'mode':
      return t(`general.modes.${filter.mode}`);
    case 'route':
      return t('favourites.stop.line', { name: filter.shortName });
    case 'memberStop':
      return t('favourites.stop.oneDirection');
  }
}

export function FavouriteStopCard({ favourite, isVisible, onPress }: FavouriteStopCardProps): ReactElement {
  const { t } = useTranslation();
  const { favourites } = useStorage();
  const { stop, label, filter } = favourite;
  const stopName = getStopName(stop, useLanguage());
  const hasOwnLabel = !isDefaultLabel(label, { type: 'stop', stop });
  const openStop = useCallback(() => onPress(stop.id), [onPress, stop.id]);

  return (
    <RecordCard
      record={favourite}
      repository={favourites}
      title={hasOwnLabel ? label : stopName}
      subtitle={hasOwnLabel ? stopName : undefined}
      badge={filter && <Badge icon={Funnel} label={formatFilter(filter, t)} color="secondary" />}
      onPress={openStop}
    >
      <NextDepartures favourite={favourite} isVisible={isVisible} onPress={openStop} />
    </RecordCard>
  );
}
