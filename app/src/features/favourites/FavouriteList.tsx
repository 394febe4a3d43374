import { LegendList } from '@legendapp/list/react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDepartures } from '../../api/hooks/useDepartures';
import { useLiveDataRefresh } from '../../api/hooks/useLiveDataRefresh';
import { useNowSec } from '../../api/useNowSec';
import { useFavourites, useSavedRoutes } from '../../storage/storageHooks';
import {
  BelgianTimeNote,
  BOTTOM_BANNER_PROPS,
  Card,
  ListRow,
  LiveDataBanner,
  SectionHeader,
  SPACING,
  useVisibleKeys,
} from '../../ui';
import type { Journey } from '../planner';
import { SwipeableCardGroup } from './card/SwipeableCard';
import { buildListItems, type ListItem, type ListSection } from './listItems';
import { SavedRouteCard } from './routes/SavedRouteCard';
import { FavouriteStopCard } from './stops/FavouriteStopCard';

export interface FavouriteListProps {
  /** Must keep its identity between renders. */
  onOpenStop: (stopId: string) => void;
  onPlanJourney: (journey: Partial<Journey>) => void;
  onAddStop: () => void;
}

const ESTIMATED_CARD_HEIGHT = 180;
const HINT_ICONS = { stops: Star, routes: Bookmark };

function SectionHint({ section, onPress }: { section: ListSection; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon={HINT_ICONS[section]}
        iconTone="action"
        style={styles.hint}
        title={t(`favourites.hints.${section}.title`)}
        subtitle={t(`favourites.hints.${section}.subtitle`)}
        onPress={onPress}
      />
    </Card>
  );
}

export function FavouriteList({ onOpenStop, onPlanJourney, onAddStop }: FavouriteListProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const favourites = useFavourites();
  const routes = useSavedRoutes();
  const items = useMemo(() => buildListItems(favourites, routes), [favourites, routes]);
  const { visibleKeys, viewabilityProps } = useVisibleKeys<ListItem>();
  const { refresh, isRefreshing } = useLiveDataRefresh();

  // Observes the query that the first visible stop polls; the banner reports its state for all of them.
  const firstVisibleStop = favourites.find(({ id }) => visibleKeys.includes(id))?.stop;
  const { status } = useDepartures(firstVisibleStop?.id ?? null, { isEnabled: false });
  const bannerStatus = status === 'notFound' ? 'live' : status;

  function renderCard(item: Exclude<ListItem, { type: 'header' }>): ReactElement {
    const isVisible = visibleKeys.includes(item.key);
    switch (item.type) {
      case 'stop':
        return <FavouriteStopCard favourite={item.favourite} isVisible={isVisible} onPress={onOpenStop} />;
      case 'route':
        return <SavedRouteCard route={item.route} isVisible={isVisible} onPress={onPlanJourney} />;
      case 'hint':
        return (
          <SectionHint
            section={item.section}
            onPress={item.section === 'stops' ? onAddStop : () => onPlanJourney({})}
          />
        );
    }
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'header')
      return <SectionHeader title={t(`favourites.sections.${item.section}`)} style={styles.header} />;
    return <View style={styles.card}>{renderCard(item)}</View>;
  }

  return (
    <SwipeableCardGroup>
      <LegendList
        testID="favourite-list"
        {...viewabilityProps}
        data={items}
        extraData={renderItem}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        estimatedItemSize={ESTIMATED_CARD_HEIGHT}
        recycleItems={false}
        ListFooterComponent={<BelgianTimeNote nowSec={nowSec} />}
        refreshing={isRefreshing && bannerStatus === 'live'}
        onRefresh={refresh}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <LiveDataBanner {...BOTTOM_BANNER_PROPS} status={bannerStatus} onRetry={refresh} />
    </SwipeableCardGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  header: { paddingTop: SPACING.gutter - SPACING.cardGap },
  card: { paddingBottom: SPACING.cardGap },
  hint: { paddingVertical: SPACING.xs },
});
