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
  async setEnabled(isEnabled) {
    if (Platform.OS === 'android') {
      // The library ignores a repeated request, although a recreated activity needs the flag again.
      await allowScreenCaptureAsync();
      if (isEnabled) await preventScreenCaptureAsync();
    } else if (isEnabled) {
      await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else {
      await disableAppSwitcherProtectionAsync();
    }
  },
};
