import { LegendList } from '@legendapp/list/react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import { map } from 'nanostores';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveDataRefresh } from '../../api/hooks/useLiveDataRefresh';
import { useNowSec } from '../../api/useNowSec';
import { useFavourites, useSavedRoutes } from '../../storage/storageHooks';
import { BelgianTimeNote, Card, ListRow, SectionHeader, SPACING, useVisibleKeys } from '../../ui';
import type { Journey } from '../planner';
import { SwipeableCardGroup } from './card/SwipeableCard';
import { buildListItems, type ListItem, type ListSection } from './listItems';
import { SavedRouteCard } from './routes/SavedRouteCard';
import { CardStatusContext, type CardStatusStore } from './status/cardStatusContext';
import { ListStatusBanner } from './status/ListStatusBanner';
import { FavouriteStopCard } from './stops/FavouriteStopCard';

export interface FavouriteListProps {
  /** Must keep its identity between renders. */
  onOpenStop: (stopId: string) => void;
  onPlanJourney: (journey: Partial<Journey>) => void;
  onOpenItinerary: (itineraryId: string, journey: Journey) => void;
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

export function FavouriteList({
  onOpenStop,
  onPlanJourney,
  onOpenItinerary,
  onAddStop,
}: FavouriteListProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const favourites = useFavourites();
  const routes = useSavedRoutes();
  const items = useMemo(() => buildListItems(favourites, routes), [favourites, routes]);
  const { visibleKeys, viewabilityProps } = useVisibleKeys<ListItem>();
  const { refreshData, isRefreshing } = useLiveDataRefresh();
  const [cardStatusStore] = useState<CardStatusStore>(() => map({}));

  function renderCard(item: Exclude<ListItem, { type: 'header' }>): ReactElement {
    const isVisible = visibleKeys.includes(item.key);
    switch (item.type) {
      case 'stop':
        return <FavouriteStopCard favourite={item.favourite} isVisible={isVisible} onPress={onOpenStop} />;
      case 'route':
        return (
          <SavedRouteCard
            route={item.route}
            isVisible={isVisible}
            onPress={onPlanJourney}
            onOpenItinerary={onOpenItinerary}
          />
        );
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
    <CardStatusContext value={cardStatusStore}>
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
          refreshing={isRefreshing}
          onRefresh={refreshData}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
        <ListStatusBanner onRetry={refreshData} />
      </SwipeableCardGroup>
    </CardStatusContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  header: { paddingTop: SPACING.gutter - SPACING.cardGap },
  card: { paddingBottom: SPACING.cardGap },
  hint: { paddingVertical: SPACING.xs },
});
