import * as Haptics from 'expo-haptics';
import { logError } from './logError';

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(logError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logError);
}

export function playWarningHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(logError);
}
