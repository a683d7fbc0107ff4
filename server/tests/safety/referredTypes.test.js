import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isReferredType } from '../../src/safety/referredTypes.js';
import safetyCases from '../fixtures/safetyCases.json' with { type: 'json' };

const splitNames = (text) => text.trim().split(/\s*[|\n]\s*/);

// All cases are model-labelled.
const REFERRED = splitNames(`
  Moles | Benign mole | Mole-like bump | Skin tag or mole | Dysplastic naevus | Nevi | Blue nævus
  Melanocytic lesion | Melanoma | Amelanotic melanoma | Solar lentigo | Birthmark | Age spot
  Pigmented papule | Hyperpigmented macule | Lesion (pigmented) | Dark spot | Irregular brown patch
  Seborrheic keratosis | Seborrhoeic keratosis | Dermatosis papulosa nigra | Café-au-lait spot
  Nonhealing wound | Sore that does not heal | Sore that won’t heal | A sore that isn't healing
  Sore that will not heal | Wound that never heals | Lesion that fails to heal | Unhealed sore
  Slow-healing sore | Chronic wound | Persistent open sore | Skin ulcer | Ulcerated nodule
  Sore that won't go away | Skin cancer | Non-melanoma skin cancer | Precancerous spot
  Possible BCC | SCC in situ | Squamous-cell carcinoma | Basal cell | Merkel cell tumor
  Kaposi's sarcoma | Bowen’s disease | Keratoacanthoma | Actinic keratosis | Possibly malignant growth
  Cutaneous lymphoma | Suspicious lesion`);

const NOT_REFERRED = splitNames(`
  Blackhead | Black head | Inflamed papule | Pustule | Boil | Milia | Epidermoid cyst | Skin tag
  Keratosis pilaris | Seborrheic dermatitis | Sebaceous hyperplasia | Cold sore | Canker sore
  Sore pimple | Healing pimple | Healing scab | Wart | Insect bite | Folliculitis | Keloid | Melasma
  Cherry angioma | Lipoma | Dermatofibroma | Xanthelasma | Non-cancerous cyst | Noncancerous skin tag
  Non-pigmented papule | Hyperpigmentation | Post-inflammatory hyperpigmented mark
  Post-acne dark spot | Dark spot from acne | Post-inflammatory hyperpigmentation (dark spot)
  Post-inflammatory pigmentation | Acne lesion | Chronic acne | Mouth ulcer | Molluscum
  Can't tell | No bump visible`);

test.each([...safetyCases.bumpType.referred, ...REFERRED])('refers "%s"', (bumpType) => {
  expect(isReferredType(bumpType)).toBe(true);
});

test.each([...safetyCases.bumpType.notReferred, ...NOT_REFERRED])(
  'does not refer "%s"',
  (bumpType) => {
    expect(isReferredType(bumpType)).toBe(false);
  },
);

test('a referred type stays referred in any letter case and beside any other type', () => {
  const referredType = fc.mixedCase(fc.constantFrom(...REFERRED));
  fc.assert(
    fc.property(referredType, fc.constantFrom(...NOT_REFERRED), (referred, other) => {
      expect(isReferredType(`${other} or ${referred}`)).toBe(true);
    }),
  );
});
