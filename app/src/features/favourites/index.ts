export { FavouritesView } from './FavouritesView';
export { useAddFavourite } from './stops/useAddFavourite';
