import { BENIGN_PHRASES, EMERGENCY_COMBINATIONS, EMERGENCY_PHRASES } from './emergencyTerms';

const compileTerms = (terms, flags) => new RegExp(`\\b(?:${terms.join('|')})\\b`, flags);

const BENIGN_PATTERN = compileTerms(BENIGN_PHRASES, 'g');
const EMERGENCY_PATTERN = compileTerms(Object.values(EMERGENCY_PHRASES).flat());
const COMBINATION_PATTERNS = EMERGENCY_COMBINATIONS.map((terms) =>
  terms.map((term) => compileTerms([term])),
);

function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/['‘’ʼ`´]/g, '')
    .replace(/[^a-z0-9]+/g, ' ');
}

/** Returns whether a chat message, in English, describes a medical emergency. */
export function isEmergencyMessage(text) {
  // No term matches across the separator, so a removal cannot join unrelated words.
  const remainingText = normalizeText(text).replace(BENIGN_PATTERN, '/');
  return (
    EMERGENCY_PATTERN.test(remainingText) ||
    COMBINATION_PATTERNS.some((patterns) => patterns.every((part) => part.test(remainingText)))
  );
}
