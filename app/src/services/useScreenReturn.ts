import { useStore } from '@nanostores/react';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from './servicesContext';

/** Calls `onReturn` when the screen is visible again after another screen or the background. */
export function useScreenReturn(onReturn: () => void): void {
  const isInForeground = useStore(useServices().isInForeground);
  const isVisible = useIsFocused() && isInForeground;
  const wasVisibleRef = useRef(isVisible);
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (isVisible && !wasVisibleRef.current) handleReturn();
    wasVisibleRef.current = isVisible;
  }, [isVisible]);
}
