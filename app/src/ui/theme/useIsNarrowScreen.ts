import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 390;

/** True on a phone where the longest (French) labels do not fit beside their optional details. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
