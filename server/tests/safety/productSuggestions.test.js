import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PRODUCT_CATALOG } from '../../src/safety/productCatalog.js';
import { isAllowedSuggestion } from '../../src/safety/productSuggestions.js';
import safetyCases from '../fixtures/safetyCases.json' with { type: 'json' };
import { splitLines } from '../support/splitLines.js';

const SUGGESTION = {
  category: 'salicylic acid cleanser',
  keyIngredient: 'salicylic acid',
  reason: 'Clears pores.',
  usageTip: 'Use daily.',
};

// All cases are model-labelled.
const REJECTED = splitLines(`
  See www.example.com for more.
  Find it on example.co.uk/cleanser.
  Available at example.shop.
  Available at EXAMPLE.COM.
  Read [this guide](https://example.com).
  Write to sales@example.com.
  Try la roche-posay.
  NEUTROGENA has one.
  Paula’s Choice is popular.
  L'Oréal sells it.
  The Ordinary makes a cheap one.
  Clean & Clear is fine.
  Seal it with Vaseline.
  Avène is gentle.
  Dr. Jart+ has one.
  Look for Zorvex®.
  DermaZorp is a good one.
  Try Zorvex twice a day.
  Zorvex makes a good one.
  Use the Zorvex cleanser.
  Pick one up on Amazon.
  Pair with adapalene.
  Pair with Differin.
  Add Retin-A at night.
  Ask about isotretinoin.
  Use after clindamycin gel.
  Combine with mupirocin ointment.
  Follow with triamcinolone.
  Follow with clobetasol.
  Follow with a steroid cream.
  Take with lymecycline.
  Take with cephalexin.
  Take with flucloxacillin.
  Take with valaciclovir.
  Take with spironolactone.
  Use with topical antibiotics.
  Fade marks with hydroquinone.
  Use prescription-strength gel.
  Add ivermectin cream.
  Add tacrolimus ointment.`);

const ACCEPTED = splitLines(`
  Use SPF 30 or higher, as UV light darkens marks.
  Apply in the AM and PM.
  Use 1-2 times a day, i.e. morning and/or night.
  Rinse well.Do not scrub.
  Choose a pH-balanced formula.
  Keep the skin clean and clear.
  The ordinary kind is fine.
  Simple routines work best.
  Target only the spot.
  No prescription is needed.
  A non-prescription option.
  Available without a prescription.
  Available over the counter, no prescription required.
  It is steroid-free.
  Avoid layering with Vitamin C or retinol.
  Look for ingredients like Salicylic Acid.
  Niacinamide makes skin less oily.
  Overuse makes a flare more likely.
  Use a BHA cleanser.
  Be proactive about sunscreen.
  Cover the head and shoulders in strong sun.
  It has antibacterial effects on C. acnes.
  Helps keep the ozone-sensitive barrier in good shape.
  Contains pectin and gelatin.
  Use on Mondays and Thursdays.`);

test.each([...safetyCases.productUsageTip.rejected, ...REJECTED])('rejects "%s"', (usageTip) => {
  expect(isAllowedSuggestion({ ...SUGGESTION, usageTip })).toBe(false);
});

test.each([...safetyCases.productUsageTip.accepted, ...ACCEPTED])('accepts "%s"', (usageTip) => {
  expect(isAllowedSuggestion({ ...SUGGESTION, usageTip })).toBe(true);
});

test('rejected text is rejected in either field, after any accepted text', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('reason', 'usageTip'),
      fc.constantFrom(...ACCEPTED),
      fc.constantFrom(...REJECTED),
      (field, accepted, rejected) => {
        expect(isAllowedSuggestion({ ...SUGGESTION, [field]: `${accepted} ${rejected}` })).toBe(
          false,
        );
      },
    ),
  );
});

test('accepts every catalog entry, also when the text repeats its names', () => {
  const rejectedEntries = Object.entries(PRODUCT_CATALOG)
    .flatMap(([category, ingredients]) =>
      ingredients.map((keyIngredient) => ({
        ...SUGGESTION,
        category,
        keyIngredient,
        reason: `A ${category} with ${keyIngredient}.`,
      })),
    )
    .filter((suggestion) => !isAllowedSuggestion(suggestion));

  expect(rejectedEntries).toEqual([]);
});

test('accepts a catalog entry in another letter case', () => {
  expect(isAllowedSuggestion({ ...SUGGESTION, category: 'Salicylic Acid Cleanser' })).toBe(true);
});

test.each([
  { category: 'retinoid cream' },
  { category: 'constructor' },
  { keyIngredient: 'tretinoin' },
  { keyIngredient: 'zinc oxide' },
])('rejects a pair outside the catalog: %j', (fields) => {
  expect(isAllowedSuggestion({ ...SUGGESTION, ...fields })).toBe(false);
});
