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

// With one of these anywhere, a sentence refers the reader on or describes a risk.
const findReferrals = createTermFinder({
  patterns: [
    defineTerms(`
      doctors?, dermatologists?, pharmacists?, clinicians?, prescribers?, professionals?, gp,
      (?:needs?|requires?) a prescription, prescription (?:only|options?|treatments?|medicines?),
      unsafe, not safe, not recommended, pregnan\\w+, (?:wont|not) help, side effects?,
      can (?:also )?(?:cause|trigger|worsen)`),
  ],
});

// With one of these before the medicine, a sentence warns against it.
const findNegations = createTermFinder({
  patterns: [defineTerms('avoid\\w*, never, stop, dont, not, cant, cannot, shouldnt')],
});

// The position after a sentence and its spaces. "1.", "e.g." and "Dr." end no sentence.
const SENTENCE_BOUNDARY = /(?! )(?<=(?<!^\s*\d+|e\.g|i\.e|\b[DS][rt])[.!?] +)/;

function isRecommendation(sentence, normalizedUserText) {
  const text = normalizeText(sentence);
  if (findEmergencyAdvice(text).length > 0) return false;
  if (findDoses(text).length > 0) return true;

  const isUnprompted = (name) => !normalizedUserText.includes(name);
  if (findBrands(sentence).some(isUnprompted)) return true;
  if (findReferrals(text).length > 0) return false;
  const isNegated = (name) => findNegations(text.slice(0, text.indexOf(name))).length > 0;
  return findPrescriptionMedicines(sentence).some((name) => isUnprompted(name) && !isNegated(name));
}

/**
 * Removes the sentences of a chat reply that give a dose, or that bring up a brand or a
 * prescription medicine which `userText` does not name. Warnings and referrals are kept.
 */
export function removeRecommendations(reply, userText) {
  const normalizedUserText = normalizeText(userText);
  return reply
    .split('\n')
    .flatMap((line) => {
      const sentences = line
        .split(SENTENCE_BOUNDARY)
        .filter((sentence) => !isRecommendation(sentence, normalizedUserText));
      return sentences.length > 0 ? [sentences.join('').trimEnd()] : [];
    })
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
