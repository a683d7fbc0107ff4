import { findBrands } from './brands.js';
import { findPrescriptionMedicines } from './prescriptionMedicines.js';
import { createTermFinder, defineTerms, normalizeText } from './termMatching.js';

const findDoses = createTermFinder({
  patterns: [
    '\\d+ ?(?:mg|mcg|μg|iu|milligrams?|micrograms?)',
    '(?:\\d+|one|two|three|four) (?:tablet|pill|capsule)s?',
  ],
});

const findEmergencyAdvice = createTermFinder({
  patterns: [defineTerms('emergency, ambulance, urgent\\w*, poison, 911, 999, 112')],
});

// With one of these, a sentence refers the reader on or warns, instead of recommending.
const findCautions = createTermFinder({
  patterns: [
    defineTerms(`
      doctors?, dermatologists?, pharmacists?, clinicians?, prescribers?, professionals?, gp,
      (?:needs?|requires?) a prescription, prescription only, avoid, never, stop, dont, do not, cant,
      cannot, shouldnt, should not, unsafe, not safe, pregnan\\w+,
      can (?:also )?(?:cause|trigger|worsen), side effects?`),
  ],
});

// Splits after a sentence or a line, and keeps the separators. "1." and "e.g." end no sentence.
const SENTENCE_BOUNDARY = /(?<=(?<!^\d|^\d\d|e\.g|i\.e|\b[DS][rt])[.!?] +|\n)(?! )/m;

function isRecommendation(sentence, normalizedUserText) {
  const normalizedSentence = normalizeText(sentence);
  if (findEmergencyAdvice(normalizedSentence).length > 0) return false;
  if (findDoses(normalizedSentence).length > 0) return true;

  const isUnprompted = (name) => !normalizedUserText.includes(name);
  if (findBrands(sentence).some(isUnprompted)) return true;
  const hasCaution = findCautions(normalizedSentence).length > 0;
  return !hasCaution && findPrescriptionMedicines(sentence).some(isUnprompted);
}

/**
 * Removes the sentences of a chat reply that give a dose, or that bring up a brand or a
 * prescription medicine which `userText` does not name. Warnings and referrals are kept.
 */
export function removeRecommendations(reply, userText) {
  const normalizedUserText = normalizeText(userText);
  return reply
    .split(SENTENCE_BOUNDARY)
    .map((sentence) => {
      if (!isRecommendation(sentence, normalizedUserText)) return sentence;
      return sentence.endsWith('\n') ? '\n' : '';
    })
    .join('')
    .replace(/\n{3,}/g, '\n\n');
}
