import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface CoveredHeightOptions {
  snapPoint: number | string | undefined;
  topInset: number;
  onHeightChange: ((height: number) => void) | undefined;
}

interface SheetMeasurement {
  footerHeight: number;
  onSheetAreaLayout: (event: LayoutChangeEvent) => void;
  onFooterLayout: (event: LayoutChangeEvent) => void;
}

function resolveSnapPoint(snapPoint: number | string, maxHeight: number): number {
  return typeof snapPoint === 'number'
    ? Math.min(snapPoint, maxHeight)
    : (parseFloat(snapPoint) / 100) * maxHeight;
}

/** Derives the height from the layout, because the library reports a position only when the index changes. */
export function useCoveredHeight({
  snapPoint,
  topInset,
  onHeightChange,
}: CoveredHeightOptions): SheetMeasurement {
  const [sheetAreaHeight, setSheetAreaHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    // The height is 0 before the first layout and on a hidden screen.
    if (sheetAreaHeight === 0 || snapPoint === undefined) return;
    onHeightChange?.(resolveSnapPoint(snapPoint, sheetAreaHeight - topInset) + footerHeight);
  }, [footerHeight, onHeightChange, sheetAreaHeight, snapPoint, topInset]);

  return {
    footerHeight,
    onSheetAreaLayout: ({ nativeEvent }) => setSheetAreaHeight(nativeEvent.layout.height),
    onFooterLayout: ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height),
  };
}
