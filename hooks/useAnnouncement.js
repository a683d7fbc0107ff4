import { useEffect, useRef } from 'react';
import { useIsCovered } from '../contexts/CoveredContext';
import { announce } from '../utils/announce';

/** Has the screen reader speak `message` once when it appears or changes, or after the unlock. */
export function useAnnouncement(message) {
  const isCovered = useIsCovered();
  const lastMessageRef = useRef(null);

  useEffect(() => {
    if (isCovered || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    if (message) announce(message);
  }, [message, isCovered]);
}
