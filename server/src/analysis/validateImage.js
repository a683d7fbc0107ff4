import { ApiError } from '../ApiError.js';
import { hasJpegSignature, readJpegDimensions } from './readJpegDimensions.js';

export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const MAX_IMAGE_EDGE_PX = 1024;

function decodeBase64(imageBase64) {
  const bytes = Buffer.from(imageBase64, 'base64');
  // Buffer.from accepts the URL-safe alphabet, truncates non-ASCII characters and skips other
  // invalid ones. These checks detect each case, faster than a regular expression does.
  const isStandardBase64 =
    !imageBase64.includes('-') &&
    !imageBase64.includes('_') &&
    Buffer.byteLength(imageBase64, 'utf8') === imageBase64.length &&
    Buffer.byteLength(imageBase64, 'base64') === bytes.length &&
    imageBase64.length % 4 === 0;
  if (!isStandardBase64) {
    throw new ApiError(
      'invalid_image',
      'imageBase64 must be padded standard base64, without line breaks or a data: prefix.',
    );
  }
  return bytes;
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
  if (!hasJpegSignature(bytes)) throw new ApiError('invalid_image', 'The image is not a JPEG.');
  const { width, height } = readJpegDimensions(bytes) ?? {};
  if (!width || !height) throw new ApiError('invalid_image', 'The JPEG header is damaged.');
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PX) {
    throw new ApiError(
      'image_too_large',
      `The image is ${width} x ${height} px; the maximum long edge is ${MAX_IMAGE_EDGE_PX} px.`,
    );
  }
}
