import fc from 'fast-check';
import { expect, test } from 'vitest';
import { removeLinks } from '../../src/safety/links.js';

test.each([
  ['See https://example.com/a?b=c.', 'See.'],
  ['See HTTP://EXAMPLE.COM now', 'See now'],
  ['See www.example.org for more.', 'See for more.'],
  ['The guide (example.co.uk/acne) helps.', 'The guide helps.'],
  ['Read [the guide](https://example.com/a_(b)) first.', 'Read the guide first.'],
  ['Read [example.com](https://example.com) first.', 'Read first.'],
  ['Read <a href="https://example.com">the guide</a>.', 'Read the guide.'],
  ['Read <https://example.com> first.', 'Read first.'],
  ['Open shop://cart/1 now.', 'Open now.'],
  ['Write to help@example.com today.', 'Write to today.'],
  ['See **example.com/acne** first.', 'See first.'],
  ['See `example.com` first.', 'See first.'],
  ['See "example.com" first.', 'See first.'],
  ['Source:example.com', 'Source:'],
])('removes the link from "%s"', (text, expected) => {
  expect(removeLinks(text)).toBe(expected);
});

test.each([
  'Use 0.5% to 2%, e.g. at night.',
  'Apply at 8 a.m. and/or 9 p.m.',
  'Rinse well.Do not scrub.',
  'C.acnes lives on everyone’s skin.',
  'Steps:\n1. Cleanse\n2. Moisturize',
])('leaves "%s" unchanged', (text) => {
  expect(removeLinks(text)).toBe(text);
});

test('removes any web URL and keeps the words around it', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
      expect(removeLinks(`Before ${url} after`)).toMatch(/^Before[^\w/]* after$/);
    }),
  );
});
