import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Resolves with a base64 JPEG of the view, so that the library writes no file of its own. */
  captureBase64: (viewRef) =>
    captureRef(viewRef, { format: 'jpg', quality: 0.9, result: 'base64' }),
};
