import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_FAVOURITE_COUNT } from '../../storage/favouriteRepository';
import { useFavourites, useSavedRoutes } from '../../storage/storageHooks';
import { IconButton, Screen, ScreenHeader, SPACING, StateView, useShowToast } from '../../ui';
import { FavouriteList, type FavouriteListProps } from './FavouriteList';

export function FavouritesView({ onAddStop, ...listProps }: FavouriteListProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const favouriteCount = useFavourites().length;
  const isEmpty = favouriteCount + useSavedRoutes().length === 0;

  function addStop(): void {
    if (favouriteCount < MAX_FAVOURITE_COUNT) onAddStop();
    else
      showToast({
        message: t('departures.favourite.limitReached', { limit: MAX_FAVOURITE_COUNT }),
        isError: true,
      });
  }

  return (
    <Screen>
      <ScreenHeader title={t('general.tabs.favourites')}>
        {!isEmpty && <IconButton icon={Plus} label={t('favourites.actions.add')} onPress={addStop} />}
      </ScreenHeader>
      {isEmpty ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <StateView
            icon={Star}
            title={t('favourites.empty.title')}
            message={t('favourites.empty.message')}
            action={{ label: t('favourites.empty.action'), onPress: addStop }}
          />
        </ScrollView>
      ) : (
        <FavouriteList {...listProps} onAddStop={addStop} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter } });
