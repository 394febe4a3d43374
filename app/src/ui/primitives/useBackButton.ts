import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while `onBack` is defined. The latest subscriber has priority. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
