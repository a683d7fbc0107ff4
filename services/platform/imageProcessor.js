import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '../../domain/AppError';
import { fitWithinEdge, getCenteredSquare } from '../../domain/photo';

/**
 * Writes an upright JPEG without metadata to a temporary file, and resolves with `{uri, base64}`.
 * The size is read from the decoded image, because a picker's size can ignore EXIF orientation.
 */
async function encodeJpeg(sourceUri, options) {
  const { maxEdge, quality, cropToSquare, rotationDegrees, includeBase64 } = options;
  const context = ImageManipulator.manipulate(sourceUri);
  if (rotationDegrees) context.rotate(rotationDegrees);
  let image;
  try {
    image = await context.renderAsync().catch((cause) => {
      throw new AppError('photo_undecodable', 'The image could not be decoded', { cause });
    });
    const region = cropToSquare ? getCenteredSquare(image) : image;
    const size = fitWithinEdge(region, maxEdge);
    if (size.width !== image.width || size.height !== image.height) {
      if (cropToSquare) context.crop(region);
      const decodedImage = image;
      image = await context.resize(size).renderAsync();
      decodedImage.release();
    }
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: includeBase64,
    });
  } finally {
    // A decoded 48 MP photo holds 190 MB, which should not wait for garbage collection.
    image?.release();
    context.release();
  }
}

export const imageProcessor = {
  encodeJpeg,
  clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
