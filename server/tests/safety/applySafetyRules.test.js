import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANALYSIS_FIXTURES } from '../../dev/analysisFixtures.js';
import {
  applySafetyRules,
  NEUTRAL_PROFESSIONAL_REASON,
  REFERRED_HEALING_TIMELINE,
} from '../../src/safety/applySafetyRules.js';

const { mild } = ANALYSIS_FIXTURES;
const [product] = mild.productSuggestions;
const RED_FLAG = 'Slight bleeding';

test('leaves an analysis that matches no rule unchanged', () => {
  expect(applySafetyRules(mild)).toEqual(mild);
});

test.each([
  { bumpType: RED_FLAG },
  { summary: RED_FLAG },
  { causes: ['Oil', RED_FLAG] },
  { triggers: ['Stress', RED_FLAG] },
  { healingTimeline: RED_FLAG },
  { professionalReason: RED_FLAG },
  { productSuggestions: [{ ...product, category: RED_FLAG }] },
  { productSuggestions: [{ ...product, keyIngredient: RED_FLAG }] },
  { productSuggestions: [{ ...product, reason: RED_FLAG }] },
  { productSuggestions: [{ ...product, usageTip: RED_FLAG }] },
  { severity: 'severe' },
  { bumpType: 'Mole' },
])('forces the referral with the neutral reason for %j', (fields) => {
  expect(applySafetyRules({ ...mild, ...fields })).toMatchObject({
    seeProfessional: true,
    professionalReason: NEUTRAL_PROFESSIONAL_REASON,
  });
});

test('does not combine words from separate list items into a red flag', () => {
  const analysis = { ...mild, triggers: ['Redness', 'Spreading'] };

  expect(applySafetyRules(analysis).seeProfessional).toBe(false);
});

test("keeps the model's reason when the model refers", () => {
  const analysis = {
    ...mild,
    summary: RED_FLAG,
    seeProfessional: true,
    professionalReason: 'Deep.',
  };

  expect(applySafetyRules(analysis).professionalReason).toBe('Deep.');
});

test('supplies the neutral reason when the model refers without one', () => {
  const analysis = { ...mild, seeProfessional: true, professionalReason: ' ' };

  expect(applySafetyRules(analysis).professionalReason).toBe(NEUTRAL_PROFESSIONAL_REASON);
});

test('gives a referred type no products and the fixed timeline', () => {
  expect(applySafetyRules({ ...mild, bumpType: 'Atypical nevus' })).toMatchObject({
    productSuggestions: [],
    healingTimeline: REFERRED_HEALING_TIMELINE,
  });
});

test('drops only the suggestion that is not allowed', () => {
  const productSuggestions = [{ ...product, usageTip: 'Follow with tretinoin.' }, product];

  expect(applySafetyRules({ ...mild, productSuggestions }).productSuggestions).toEqual([product]);
});

test("never lowers the model's own referral", () => {
  const fields = fc.record({
    bumpType: fc.string(),
    summary: fc.string({ unit: 'grapheme' }),
    severity: fc.constantFrom('mild', 'moderate', 'severe'),
    notSkin: fc.boolean(),
  });
  fc.assert(
    fc.property(fields, (values) => {
      const analysis = { ...mild, ...values, seeProfessional: true };
      expect(applySafetyRules(analysis).seeProfessional).toBe(true);
    }),
  );
});
