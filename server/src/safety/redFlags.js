import { createTermFinder, normalizeText } from './termMatching.js';
import { RED_FLAGS } from './redFlagTerms.js';

const RED_FLAG_FINDERS = RED_FLAGS.map(createTermFinder);

// A sentence that starts with a pronoun or an attribute continues the previous one:
// "A mole. It has changed.", "A mole. The border has changed."
const SENTENCE_BOUNDARY =
  /(?<!\b(?:approx|e\.g|i\.e|vs|\.))[.!?]\s+(?!\s|\d|(?:(?:recently|lately|now),? )?(?:it|its|they|this (?:is|has|seems|appears)|(?:the )?(?:borders?|edges?|outline|margins?|colou?r|shape|size|surface|texture))\b)/i;
const CLAUSE_BOUNDARY = /[,;:()—]/;

// The placeholder word between clauses stops an exception from joining them: "hair, growing fast".
const normalizeSentence = (sentence) =>
  sentence.split(CLAUSE_BOUNDARY).map(normalizeText).filter(Boolean).join(' _ ');

/** Whether `text` mentions a red flag, in any inflection or word order, negated or not. */
export function hasRedFlag(text) {
  return text
    .split(SENTENCE_BOUNDARY)
    .map(normalizeSentence)
    .some((sentence) => RED_FLAG_FINDERS.some((findTerms) => findTerms(sentence).length > 0));
}
