import { JPG } from 'image-size/types/jpg';
import { ApiError } from '../ApiError.js';

export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const MAX_IMAGE_EDGE_PX = 1024;

function decodeBase64(imageBase64) {
  const bytes = Buffer.from(imageBase64, 'base64');
  // Buffer.from skips invalid characters, so only a round trip proves that there were none.
  if (bytes.toString('base64') !== imageBase64) {
    throw new ApiError(
      'invalid_image',
      'imageBase64 must be padded standard base64, without line breaks or a data: prefix.',
    );
  }
  return bytes;
}

function readJpegDimensions(bytes) {
  if (!JPG.validate(bytes)) throw new ApiError('invalid_image', 'The image is not a JPEG.');
  try {
    const { width, height } = JPG.calculate(bytes);
    if (width === 0 || height === 0) throw new RangeError('width or height is 0');
    return { width, height };
  } catch (cause) {
    throw new ApiError('invalid_image', 'The JPEG header is damaged.', { cause });
  }
}

/** Checks the encoding, byte count and JPEG header. Pixels are never decoded. */
export function validateImage(imageBase64) {
  const bytes = decodeBase64(imageBase64);
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'image_too_large',
      `The image has ${bytes.length} bytes; the maximum is ${MAX_IMAGE_BYTES}.`,
    );
  }
  const { width, height } = readJpegDimensions(bytes);
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PX) {
    throw new ApiError(
      'image_too_large',
      `The image is ${width} x ${height} px; the maximum long edge is ${MAX_IMAGE_EDGE_PX} px.`,
    );
  }
}
