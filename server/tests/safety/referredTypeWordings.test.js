import { expect, test } from 'vitest';
import { isReferredType } from '../../src/safety/referredTypes.js';
import { splitLines } from '../support/splitLines.js';

// All cases are model-labelled.
const REFERRED = splitLines(`
  Dark bump
  Brown bump
  Black bump
  Dark papule
  Skin tumor
  Skin tumour
  Possible neoplasm
  Atypical lesion
  Brownish raised bump
  Blue-black nodule
  Dark lump
  Small black dot
  Bump, dark brown
  Tan papule with uneven color
  Unusual growth
  Atypical skin growth
  Adnexal tumor
  Neoplastic lesion
  Lesion of concern
  Darkly coloured bump
  Brown raised scaly plaque
  Irregularly shaped spot
  Open sore for months
  Scab that keeps coming back
  Dark line under the nail
  Possible melanoma in situ
  Acne with a dark mole
  Pearly nodule (rule out BCC)`);

const NOT_REFERRED = splitLines(`
  Dark spot (post-inflammatory hyperpigmentation)
  Acne with dark spots
  Dark marks from old breakouts
  PIH (dark spots)
  Acne scars and dark marks
  Razor bumps with dark spots
  Brown marks after acne
  Dark spots (acne marks)
  Blackheads and whiteheads
  Open comedo (black dot)
  Red bump
  Flesh-colored papule
  Dark red pimple
  Papule on dark skin
  Atypical acne
  Lipoma (benign fatty tumor)
  Pink nodule
  Ingrown hair with dark mark
  White bump
  Heat rash
  Dark circles
  Acne with post-inflammatory dark spots`);

test.each(REFERRED)('refers "%s"', (text) => {
  expect(isReferredType(text)).toBe(true);
});

test.each(NOT_REFERRED)('does not refer "%s"', (text) => {
  expect(isReferredType(text)).toBe(false);
});
