import { isAllowedSuggestion } from './productSuggestions.js';
import { hasRedFlag } from './redFlags.js';
import { isReferredType } from './referredTypes.js';

// A rule can match a negated mention ("no bleeding"), so this text claims no finding.
export const NEUTRAL_PROFESSIONAL_REASON =
  'A photo can only show so much. To be safe, have a doctor or dermatologist look at this in person.';

export const REFERRED_HEALING_TIMELINE =
  'A photo can’t show how this kind of spot will develop. A doctor or dermatologist can tell you what to expect.';

function collectStrings(value) {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(collectStrings) : [];
}

/** Returns `analysis` with the referral forced where a rule requires it, and unsafe products dropped. */
export function applySafetyRules(analysis) {
  const isReferred = isReferredType(analysis.bumpType);
  const seeProfessional =
    analysis.seeProfessional ||
    isReferred ||
    analysis.severity === 'severe' ||
    collectStrings(analysis).some(hasRedFlag);
  const hasOwnReason = analysis.seeProfessional && analysis.professionalReason.trim() !== '';

  return {
    ...analysis,
    seeProfessional,
    professionalReason:
      seeProfessional && !hasOwnReason ? NEUTRAL_PROFESSIONAL_REASON : analysis.professionalReason,
    healingTimeline: isReferred ? REFERRED_HEALING_TIMELINE : analysis.healingTimeline,
    productSuggestions: isReferred ? [] : analysis.productSuggestions.filter(isAllowedSuggestion),
  };
}
