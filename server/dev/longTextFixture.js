import { API_SCHEMAS } from '../src/openapi.js';

const FILLER =
  ' A naïve routine of crème cleansers, café-style steam and well-meant exfoliation can leave' +
  ' delicate skin feeling tight, so keep things simple and give it time to settle.';

/** Extends `opening` with filler words to exactly `maxLength` code points. */
function fillText(opening, { maxLength }) {
  const codePoints = [...(opening + FILLER.repeat(Math.ceil(maxLength / FILLER.length)))];
  return `${codePoints.slice(0, maxLength - 1).join('')}.`;
}

const fields = API_SCHEMAS.Analysis.properties;
const productFields = API_SCHEMAS.ProductSuggestion.properties;

// `category` and `keyIngredient` must be in the catalog, so these are its longest entries.
const PRODUCTS = [
  ['fragrance-free moisturizer', 'colloidal oatmeal'],
  ['salicylic acid cleanser', 'salicylic acid'],
  ['benzoyl peroxide wash', 'benzoyl peroxide'],
  ['smoothing body lotion', 'salicylic acid'],
];

export const LONG_ANALYSIS = {
  bumpType: 'Pseudofolliculitis barbae with irritated décolleté papules 🌿',
  confidence: 'low',
  severity: 'moderate',
  summary: fillText('Several raised bumps are grouped across the décolleté 🌿.', fields.summary),
  causes: [
    'Curved hairs re-entering the skin 🪒.',
    'Dead skin covering the follicle.',
    'Rubbing from collars and straps.',
    'Rich products blocking pores.',
  ].map((opening) => fillText(opening, fields.causes.items)),
  triggers: [
    'Shaving against the grain 🪒 🧴🧼',
    'Rich crème on the décolleté 🧴🌿',
    'Tight, scratchy woolen collars',
    'Après-ski saunas and hot steam',
    'Heavily perfumed shaving foams',
    'Sweat trapped under sportswear',
  ],
  healingTimeline: fillText('Most settle in 2 to 6 weeks 🗓.', fields.healingTimeline),
  seeProfessional: true,
  professionalReason: fillText('These bumps could scar 🩺.', fields.professionalReason),
  productSuggestions: PRODUCTS.map(([category, keyIngredient]) => ({
    category,
    keyIngredient,
    reason: fillText('Softens rough skin 🧴.', productFields.reason),
    usageTip: fillText('Patch test first 💧.', productFields.usageTip),
  })),
  notSkin: false,
};

export const LONG_CHAT_REPLY = fillText(
  `Here is a fuller answer 🌿.${FILLER}\n\nIn the morning, cleanse and moisturize.${FILLER}\n\nIn the evening, do the same.`,
  API_SCHEMAS.AssistantText,
);
