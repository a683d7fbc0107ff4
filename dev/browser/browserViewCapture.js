import { toJpeg } from 'html-to-image';

/** view-shot's browser version draws in a frame that cannot load the stored photos. */
export const browserViewCapture = {
  async captureBase64(viewRef) {
    const dataUri = await toJpeg(viewRef.current, { quality: 0.9, pixelRatio: 3 });
    return dataUri.split(',')[1];
  },
};
