import { getStopName } from '@transit/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FAVOURITE_COUNT } from '../../../storage/favouriteRepository';
import { truncateLabel } from '../../../storage/label';
import type { DepartureFilter, StopSummary } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import { useFavourite, useLanguage } from '../../../storage/storageHooks';
import { IconButton, useShowToast } from '../../../ui';

export function FavouriteButton({
  stop,
  filter,
}: {
  stop: StopSummary;
  filter: DepartureFilter | null;
}): ReactElement {
  const { t } = useTranslation();
  const { favourites } = useStorage();
  const favourite = useFavourite(stop.id);
  const language = useLanguage();
  const showToast = useShowToast();

  function addFavourite(): void {
    if (favourites.addItem(stop, truncateLabel(getStopName(stop, language)), filter) !== 'limitReached')
      return;
    showToast({
      message: t('departures.favourite.limitReached', { limit: MAX_FAVOURITE_COUNT }),
      isError: true,
    });
  }

  function removeFavourite(): void {
    if (!favourite || favourites.removeItem(favourite.id) !== 'ok') return;
    showToast({
      message: t('departures.favourite.removed'),
      action: { label: t('general.undo'), onPress: () => favourites.restoreItem(favourite) },
    });
  }

  return favourite ? (
    <IconButton
      icon={Star}
      color="star"
      fill="star"
      label={t('departures.favourite.remove')}
      onPress={removeFavourite}
    />
  ) : (
    <IconButton icon={Star} label={t('departures.favourite.add')} onPress={addFavourite} />
  );
}
