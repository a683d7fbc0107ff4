import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setEnabled(isEnabled) {
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
