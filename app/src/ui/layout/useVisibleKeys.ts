import type { LegendListProps, OnViewableItemsChangedInfo } from '@legendapp/list/react-native';
import { useCallback, useState } from 'react';

// With the default threshold, an item stays viewable after it has left the viewport.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

interface VisibleKeys<Item> {
  visibleKeys: string[];
  /** For the `LegendList`. */
  viewabilityProps: Pick<LegendListProps<Item>, 'viewabilityConfig' | 'onViewableItemsChanged'>;
}

/** Tracks the keys of the items that are on screen, so that only those are polled. */
export function useVisibleKeys<Item>(): VisibleKeys<Item> {
  const [visibleKeys, setVisibleKeys] = useState<string[]>([]);
  const onViewableItemsChanged = useCallback(({ viewableItems }: OnViewableItemsChangedInfo<Item>) => {
    setVisibleKeys(viewableItems.map(({ key }) => key));
  }, []);
  return { visibleKeys, viewabilityProps: { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged } };
}
