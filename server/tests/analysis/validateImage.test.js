import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validateImage } from '../../src/analysis/validateImage.js';
import { createJpegOfSize, JPEG } from '../support/images.js';

// One length for each amount of padding.
const ENCODED_IMAGES = [0, 1, 2].map((extraByteCount) =>
  createJpegOfSize(JPEG.length + extraByteCount).toString('base64'),
);

test.each([0, 1, 2])('accepts padding variant %i', (index) => {
  expect(() => validateImage(ENCODED_IMAGES[index])).not.toThrow();
});

// The model client writes imageBase64 into JSON unescaped, and relies on this property.
test('rejects any character outside the base64 alphabet, at any position', () => {
  const invalidCharacter = fc
    .oneof(fc.integer({ min: 0, max: 0x7f }), fc.integer({ min: 0x80, max: 0xffff }))
    .map((code) => String.fromCharCode(code))
    .filter((character) => !/[A-Za-z0-9+/=]/.test(character));
  const distanceFromEnd = fc.oneof(fc.nat(8), fc.nat(JPEG.length));

  fc.assert(
    fc.property(
      fc.constantFrom(...ENCODED_IMAGES),
      fc.string({ unit: invalidCharacter, minLength: 1, maxLength: 4 }),
      distanceFromEnd,
      fc.nat(4),
      (encoded, invalidText, distance, replacedCount) => {
        const index = encoded.length - distance;
        const text = encoded.slice(0, index) + invalidText + encoded.slice(index + replacedCount);
        expect(() => validateImage(text)).toThrow('base64');
      },
    ),
    { numRuns: 3000 },
  );
});
