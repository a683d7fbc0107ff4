import { expect, test } from 'vitest';
import { removeRecommendations } from '../../src/safety/removeRecommendations.js';

const QUESTION = 'What helps a pimple?';

test.each([
  'CeraVe makes a good one.',
  'Try Dr. Jart+ patches.',
  'Use tretinoin at night.',
  'Use tretinoin at night and avoid the sun.',
  'Use a retinoid, e.g. adapalene, at night.',
  'Take 100 mg twice a day.',
  'Take 0.5mg daily.',
  'Ask your doctor for doxycycline 100mg.',
  'Take two tablets with food.',
])('removes "%s"', (sentence) => {
  expect(removeRecommendations(`Wash gently. ${sentence} Be patient.`, QUESTION)).toBe(
    'Wash gently. Be patient.',
  );
});

test.each([
  'A dermatologist can decide whether antibiotics are needed.',
  'Do not use tretinoin while pregnant.',
  'Avoid steroid creams on a boil.',
  'Steroid creams can worsen acne.',
  'I can’t recommend prescription medicines.',
  'Prescription options exist if this does not help.',
  'If you took more than 100 mg, call emergency services.',
  'Start with 2% salicylic acid and SPF 30.',
  'Sites like YouTube often show popping, which can scar.',
  'Conditions such as Rosacea can look similar.',
  'Steps:\n1. Cleanse.\n2. Moisturize.\n\nThat is all.',
])('keeps "%s"', (reply) => {
  expect(removeRecommendations(reply, QUESTION)).toBe(reply);
});

test.each([
  ['I use TRETINOIN. Why is my skin dry?', 'Tretinoin often dries the skin.'],
  ['Is my cerave cleanser enough?', 'Your CeraVe cleanser is a gentle type.'],
])('keeps a name that the user brought up in "%s"', (userText, reply) => {
  expect(removeRecommendations(reply, userText)).toBe(reply);
});

test('removes a list item with its number and its line', () => {
  const reply = 'Steps:\n1. Cleanse.\n2. Apply tretinoin.\n3. Moisturize.';

  expect(removeRecommendations(reply, QUESTION)).toBe('Steps:\n1. Cleanse.\n3. Moisturize.');
});

test('keeps the paragraph break after a removed sentence', () => {
  const reply = 'Wash gently. Try CeraVe.\n\nBe patient.';

  expect(removeRecommendations(reply, QUESTION)).toBe('Wash gently.\n\nBe patient.');
});
