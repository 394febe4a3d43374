import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** Tells a map where the sheet over it is. */
export interface SheetLayout {
  /** The height that the resting sheet covers. */
  height: number;
  /** For the `Sheet`. */
  sheetProps: { animatedPosition: SharedValue<number>; onHeightChange: (height: number) => void };
}

export function useSheetLayout(): SheetLayout {
  const [height, setHeight] = useState(0);
  const animatedPosition = useSharedValue(useWindowDimensions().height);
  return { height, sheetProps: { animatedPosition, onHeightChange: setHeight } };
}
