import { AppError } from '../domain/AppError';
import { logError } from '../utils/logError';

const MIN_FREE_BYTES = 10 * 1024 * 1024;

/** Re-encodes photos as upright JPEGs without metadata. */
export function createPhotoEncoder({ imageProcessor, fileSystem }) {
  // The image libraries report a full disk as an unspecific write failure.
  async function encodeJpeg(sourceUri, options) {
    const freeBytes = await fileSystem.getFreeBytes();
    if (freeBytes < MIN_FREE_BYTES) {
      throw new AppError('storage_full', `${freeBytes} bytes free, ${MIN_FREE_BYTES} required`);
    }
    return imageProcessor.encodeJpeg(sourceUri, options);
  }

  return {
    /** @param {{maxEdge: number, quality: number, cropToSquare?: boolean, rotationDegrees?: number}} format */
    async encodeFile(sourceUri, destinationUri, format) {
      const { uri } = await encodeJpeg(sourceUri, format);
      try {
        await fileSystem.moveFile(uri, destinationUri);
      } catch (error) {
        await fileSystem.deleteFile(uri).catch(logError);
        throw error;
      }
    },

    async encodeBase64(sourceUri, format) {
      const { uri, base64 } = await encodeJpeg(sourceUri, { ...format, includeBase64: true });
      await fileSystem.deleteFile(uri);
      return base64;
    },
  };
}
