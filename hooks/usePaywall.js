import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';

/**
 * Returns `openPaywall(continueAction)`. When this screen regains focus, `continueAction` runs if
 * the user subscribed, and is dropped otherwise.
 */
export function usePaywall() {
  const { entitlement } = useServices();
  const continueActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const continueAction = continueActionRef.current;
      continueActionRef.current = null;
      if (entitlement.isSubscriber()) continueAction?.();
    }, [entitlement]),
  );

  return useCallback((continueAction) => {
    continueActionRef.current = continueAction;
    router.navigate('/paywall');
  }, []);
}
