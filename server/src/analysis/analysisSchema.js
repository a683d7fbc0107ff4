import { PRODUCT_CATALOG } from '../safety/productCatalog.js';

function defineObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

const STRING = { type: 'string' };
const STRING_LIST = { type: 'array', items: STRING };

// Models write the properties in this order, so the description precedes the conclusions.
// Length limits are in the prompt, because providers' strict modes reject maxLength or maxItems.
function defineAnalysis({ category, keyIngredient }) {
  return defineObject({
    notSkin: { type: 'boolean' },
    summary: STRING,
    bumpType: STRING,
    confidence: { type: 'string', enum: ['low', 'medium', 'high'] },
    severity: { type: 'string', enum: ['mild', 'moderate', 'severe'] },
    seeProfessional: { type: 'boolean' },
    professionalReason: STRING,
    causes: STRING_LIST,
    triggers: STRING_LIST,
    healingTimeline: STRING,
    productSuggestions: {
      type: 'array',
      items: defineObject({ category, keyIngredient, reason: STRING, usageTip: STRING }),
    },
  });
}

/** Sent to the provider as a strict response schema. */
export const REQUESTED_ANALYSIS_SCHEMA = defineAnalysis({
  category: { type: 'string', enum: Object.keys(PRODUCT_CATALOG) },
  keyIngredient: { type: 'string', enum: [...new Set(Object.values(PRODUCT_CATALOG).flat())] },
});

/** Validates the reply. A product outside the catalog is dropped later and fails nothing. */
export const ACCEPTED_ANALYSIS_SCHEMA = defineAnalysis({ category: STRING, keyIngredient: STRING });
