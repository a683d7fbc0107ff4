import * as v from 'valibot';
import { SEVERITIES } from './severity';

/** The fields of an analysis that come from the server. Parsing drops any other field. */
export const analysisSchema = v.object({
  bumpType: v.string(),
  confidence: v.picklist(['low', 'medium', 'high']),
  severity: v.picklist(SEVERITIES),
  summary: v.string(),
  causes: v.array(v.string()),
  triggers: v.array(v.string()),
  healingTimeline: v.string(),
  seeProfessional: v.boolean(),
  professionalReason: v.string(),
  productSuggestions: v.array(
    v.object({
      category: v.string(),
      keyIngredient: v.string(),
      reason: v.string(),
      usageTip: v.string(),
    }),
  ),
  notSkin: v.boolean(),
});
