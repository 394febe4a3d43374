import type { FavouriteStop, SavedRoute } from '../../storage/records';

export type ListSection = 'stops' | 'routes';

export type ListItem = { key: string } & (
  | { type: 'header'; section: ListSection }
  /** Replaces the cards of an empty section. */
  | { type: 'hint'; section: ListSection }
  | { type: 'stop'; favourite: FavouriteStop }
  | { type: 'route'; route: SavedRoute }
);

function buildSection(section: ListSection, cards: ListItem[]): ListItem[] {
  const header: ListItem = { key: `${section} header`, type: 'header', section };
  return cards.length > 0 ? [header, ...cards] : [header, { key: `${section} hint`, type: 'hint', section }];
}

/** The stops come first, unless there are none. */
export function buildListItems(
  favourites: readonly FavouriteStop[],
  routes: readonly SavedRoute[],
): ListItem[] {
  const stopCards = favourites.map((favourite): ListItem => ({ key: favourite.id, type: 'stop', favourite }));
  const routeCards = routes.map((route): ListItem => ({ key: route.id, type: 'route', route }));
  const stopItems = buildSection('stops', stopCards);
  const routeItems = buildSection('routes', routeCards);
  return stopCards.length > 0 ? [...stopItems, ...routeItems] : [...routeItems, ...stopItems];
}
