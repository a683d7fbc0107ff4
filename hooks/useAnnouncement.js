import { useEffect } from 'react';
import { useIsCovered } from '../contexts/CoveredContext';
import { announce } from '../utils/announce';

/** Has the screen reader speak `message` when it appears or changes, unless the app is locked. */
export function useAnnouncement(message) {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (message && !isCovered) announce(message);
  }, [message, isCovered]);
}
