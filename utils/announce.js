import { AccessibilityInfo, Platform } from 'react-native';

export function announce(message) {
  if (Platform.OS === 'ios') {
    // Without the queue, an announcement cuts off the one before it, such as a warning.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
