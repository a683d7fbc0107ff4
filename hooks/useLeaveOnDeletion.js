import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useGoBack } from './useGoBack';

/**
 * Leaves the screen, once it has focus, when a `record` that it showed becomes null. Returns true
 * from then on. A record that never existed is left to the screen's not-found state.
 */
export function useLeaveOnDeletion(record) {
  const goBack = useGoBack();
  const [hasExisted, setHasExisted] = useState(false);
  if (record && !hasExisted) setHasExisted(true);
  const isDeleted = hasExisted && record === null;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) goBack();
    }, [isDeleted, goBack]),
  );
  return isDeleted;
}
