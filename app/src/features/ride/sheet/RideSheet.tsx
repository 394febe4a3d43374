import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../services/servicesContext';
import { Sheet, SHEET_HANDLE_HEIGHT, SheetScrollView, useIsLargeText } from '../../../ui';
import type { SheetLayout } from '../../map';
import { useRideSnapshot } from '../control/rideContext';
import { RideCard, type RideActions } from './RideCard';

/** Shows the line, the stop and the countdown. */
const COLLAPSED_HEIGHT = 164;
const INITIAL_CARD_HEIGHT = 336;
/** The rest of the window stays free for the map and the tab bar. */
const MAX_RESTING_WINDOW_FRACTION = 0.64;

function useKeepAwake(): void {
  const { setKeepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [setKeepAwake]),
  );
}

/** Rests at the height of its card, or at full height in large text, and closes when the ride ends. */
export function RideSheet({ layout, ...actions }: RideActions & { layout: SheetLayout }): ReactElement {
  const { onClose } = actions;
  const snapshot = useRideSnapshot();
  const [cardHeight, setCardHeight] = useState(INITIAL_CARD_HEIGHT);
  const maxRestingHeight = useWindowDimensions().height * MAX_RESTING_WINDOW_FRACTION;
  const restingHeight = Math.min(cardHeight + SHEET_HANDLE_HEIGHT, maxRestingHeight);
  const isLargeText = useIsLargeText();
  useKeepAwake();

  useEffect(() => {
    if (snapshot === null) onClose();
  }, [snapshot, onClose]);

  return (
    <Sheet
      {...layout.sheetProps}
      snapPoints={[COLLAPSED_HEIGHT, restingHeight, '100%']}
      index={isLargeText ? 2 : 1}
      onBack={onClose}
    >
      <SheetScrollView>
        {snapshot && (
          <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
            <RideCard snapshot={snapshot} {...actions} />
          </View>
        )}
      </SheetScrollView>
    </Sheet>
  );
}
