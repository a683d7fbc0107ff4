import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message) return;
    // On iOS an announcement would otherwise cut off the one before it, such as a warning.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    else AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
