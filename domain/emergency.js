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
  // The mask counts as one word, so the words on its two sides do not become adjacent.
  const maskedText = normalizeText(text).replace(BENIGN_PATTERN, '_');
  return (
    EMERGENCY_PATTERN.test(maskedText) ||
    COMBINATION_PATTERNS.some((patterns) => patterns.every((part) => part.test(maskedText)))
  );
}
