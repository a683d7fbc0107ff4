import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readJpegDimensions } from '../../src/analysis/readJpegDimensions.js';
import { createJpegWithDimensions, JPEG } from '../support/images.js';

test.each([
  ['baseline', (image) => image.jpeg()],
  ['progressive', (image) => image.jpeg({ progressive: true })],
  ['grayscale', (image) => image.toColourspace('b-w').jpeg()],
  ['CMYK with a large ICC profile', (image) => image.withIccProfile('cmyk').jpeg()],
  ['EXIF', (image) => image.withExif({ IFD0: { Make: 'Test' } }).jpeg()],
])('reads a JPEG of the kind: %s', async (description, encodeImage) => {
  const bytes = await encodeImage(sharp(JPEG).resize(300, 20)).toBuffer();

  expect(readJpegDimensions(bytes)).toEqual({ width: 300, height: 20 });
});

test('ignores the frame header of an embedded thumbnail', () => {
  const thumbnail = createJpegWithDimensions(16, 16).subarray(0, 1000);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
  const bytes = Buffer.concat([JPEG.subarray(0, 2), segmentHeader, thumbnail, JPEG.subarray(2)]);

  expect(readJpegDimensions(bytes)).toEqual({ width: 1024, height: 1024 });
});

test('skips fill bytes before a marker', () => {
  const bytes = Buffer.concat([JPEG.subarray(0, 2), Buffer.alloc(3, 0xff), JPEG.subarray(2)]);

  expect(readJpegDimensions(bytes)).toEqual({ width: 1024, height: 1024 });
});

test('stops at the first invalid segment', () => {
  const bytes = Buffer.concat([JPEG.subarray(0, 2), Buffer.alloc(3), JPEG.subarray(2)]);

  expect(readJpegDimensions(bytes)).toBeUndefined();
});
