import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsCovered } from '../contexts/CoveredContext';

/** While `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  const isCovered = useIsCovered();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || isCovered) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isCovered]);
}
