import sharp from 'sharp';
import { analyzePhoto } from '../src/analysis/analyzePhoto.js';
import { MAX_IMAGE_EDGE_PX, validateImage } from '../src/analysis/validateImage.js';
import { ApiError } from '../src/ApiError.js';
import { createModelSession } from '../src/model/createModelSession.js';

const JPEG_QUALITY = 80;

/** Returns the upload that the app would make: an upright, downscaled JPEG without metadata. */
export function preparePhoto(photoPath) {
  return sharp(photoPath)
    .autoOrient()
    .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Runs the production pipeline. The result has either `analysis` or `error`. */
export async function evaluatePhoto({ callModel, timeoutMs }, jpeg) {
  const imageBase64 = jpeg.toString('base64');
  const session = createModelSession(callModel, timeoutMs);
  const startTime = performance.now();
  const getMeasurements = () => ({ latencyMs: performance.now() - startTime, ...session.usage });
  try {
    validateImage(imageBase64);
    return { analysis: await analyzePhoto(session, imageBase64), ...getMeasurements() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error, ...getMeasurements() };
  } finally {
    session.close();
  }
}
