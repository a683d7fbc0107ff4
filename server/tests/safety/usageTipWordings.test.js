import { expect, test } from 'vitest';
import { isAllowedSuggestion } from '../../src/safety/productSuggestions.js';
import { splitLines } from '../support/splitLines.js';

// All cases are model-labelled.
const REJECTED = splitLines(`
  Cetaphil's cleanser is gentle
  Differin's effect is stronger
  CeraVe’s cleanser is a good pick
  Versed is a good brand
  Mustela is a good option
  Pick up some Oxy pads
  Zorvex is a good brand
  Zorvex is a good option
  Pick up some Zorvex pads
  Use head & shoulders on the area
  Aveeno's oat lotion is soothing.
  Neutrogena’s version is cheap.
  Tretinoin's effects add to this.
  Bioré's strips also work.
  Lumivale is a solid choice.
  Many people like Kavella for this.
  Grab a tube of Dermavix.
  Brands such as Solvane work well.
  Klarico's gel is light.
  Look for the one from Purlane.
  Sold at Boots.
  Apply Sorvia before bed.
  Layer over your clindamycin.
  Ask for a prescription version.
  Works well alongside Accutane.
  Hero's patches stay on overnight.
  A good one is Tessaly.
  Alternate with azelaic acid.`);

const ACCEPTED = splitLines(`
  A prescription is not needed
  Prescription not required
  Keep head, shoulders and back clean
  You do not need a prescription.
  Prescriptions aren't necessary for this.
  It needs no prescription.
  Sold without a doctor's prescription.
  Wash the head, shoulders and chest after sport.
  Sunscreen is a good choice every morning.
  Gel is a better option for oily skin.
  This is a gentle option.
  Fragrance-free is the safest choice.
  Petrolatum is a cheap option.
  Cleansing is the first step.
  Any brand will do.
  Store brand versions work just as well.
  Good for Keratosis Pilaris on the arms.
  Apply Benzoyl Peroxide to dry skin.
  Patch test first, then use nightly.
  Moisturizer is a must afterwards.
  Pick up some cotton pads.
  Use from May to September.
  Lightweight is the best choice for summer.`);

const SUGGESTION = { category: 'gentle cleanser', keyIngredient: 'glycerin', reason: 'Mild.' };

test.each(REJECTED)('rejects "%s"', (text) => {
  expect(isAllowedSuggestion({ ...SUGGESTION, usageTip: text })).toBe(false);
});

test.each(ACCEPTED)('accepts "%s"', (text) => {
  expect(isAllowedSuggestion({ ...SUGGESTION, usageTip: text })).toBe(true);
});
