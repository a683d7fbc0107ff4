import { findBrands } from './brands.js';
import { recommendsMedicine } from './medicineAdvice.js';
import { EMERGENCY_ADVICE } from './medicineAdviceTerms.js';
import { createTermFinder, normalizeText } from './termMatching.js';

const findDoses = createTermFinder({
  patterns: [
    '\\d+ ?(?:mg|mcg|μg|iu|milligrams?|micrograms?)',
    '(?:\\d+|one|two|three|four) (?:tablet|pill|capsule)s?',
  ],
});

const findEmergencyAdvice = createTermFinder(EMERGENCY_ADVICE);

// The position after a sentence and its spaces. "1.", "e.g." and "Dr." end no sentence.
const SENTENCE_BOUNDARY = /(?! )(?<=(?<!^\s*\d+|e\.g|i\.e|\b[DS][rt])[.!?] +)/;

/** Whether `normalizedText` has `name` as whole words, ignoring its spaces and a final "s". */
function containsName(normalizedText, name) {
  const letters = [...name.replace(/s$| /g, '')];
  return new RegExp(`(?:^| )${letters.join(' ?')}s?(?: |$)`).test(normalizedText);
}

function isRecommendation(sentence, normalizedUserText) {
  const text = normalizeText(sentence);
  if (findEmergencyAdvice(text).length > 0) return false;

  const isNamedByUser = (name) => containsName(normalizedUserText, name);
  return (
    findDoses(text).length > 0 ||
    !findBrands(sentence).every(isNamedByUser) ||
    recommendsMedicine(sentence, isNamedByUser)
  );
}

/**
 * Removes the sentences of a chat reply that give a dose, recommend a prescription medicine, or
 * bring up a brand which `userText` does not name. Warnings and referrals are kept.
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
