import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shortenText } from '../../src/text/shortenText.js';

test('keeps text of exactly maxLength code points', () => {
  expect(shortenText('ab🌿', 3)).toBe('ab🌿');
});

test('cuts after the last whole sentence', () => {
  expect(shortenText('Wash your face gently. Then apply a moisturizer.', 30)).toBe(
    'Wash your face gently.',
  );
});

test('cuts after a word when whole sentences would keep less than half', () => {
  expect(shortenText('Yes. Then apply a light moisturizer daily.', 26)).toBe(
    'Yes. Then apply a light…',
  );
});

test('does not split an emoji sequence', () => {
  expect(shortenText('ab👩‍⚕️cd', 5)).toBe('ab…');
});

test('returns well-formed text within maxLength for any input', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 80 });
  fc.assert(
    fc.property(anyText, fc.integer({ min: 2, max: 40 }), (text, maxLength) => {
      const result = shortenText(text, maxLength);
      expect([...result].length).toBeLessThanOrEqual(maxLength);
      expect(result.isWellFormed()).toBe(true);
    }),
  );
});
