import { readFileSync } from 'node:fs';

/** A synthetic 1024 x 1024 px baseline JPEG. */
export const JPEG = readFileSync(new URL('../fixtures/bump.jpg', import.meta.url));

/** Pads after the end-of-image marker, where decoders ignore data. */
export function createJpegOfSize(byteCount) {
  return Buffer.concat([JPEG, Buffer.alloc(byteCount - JPEG.length, 'padding')]);
}

/** Rewrites the dimensions in the start-of-frame segment. */
export function createJpegWithDimensions(width, height) {
  const bytes = Buffer.from(JPEG);
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}
