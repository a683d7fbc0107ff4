import {
  ENDORSEMENTS,
  INSTRUCTIONS,
  LIST_WORDS,
  MEDICINE,
  PREDICATE_START,
  REFERRALS,
  SCHEDULES,
  WARNINGS,
} from './medicineAdviceTerms.js';
import { findPrescriptionMedicines } from './prescriptionMedicines.js';
import { createTermFinder, normalizeText } from './termMatching.js';

const findInstructions = createTermFinder(INSTRUCTIONS);
const findEndorsements = createTermFinder(ENDORSEMENTS);
const findSchedules = createTermFinder(SCHEDULES);
const findWarnings = createTermFinder(WARNINGS);
const findReferrals = createTermFinder(REFERRALS);

const CLAUSE_BOUNDARY = /[,;:()—–]|\s-\s|\b(?:but|so|then|however|although|though|otherwise)\b/i;
const LIST_PATTERN = new RegExp(`^${LIST_WORDS}(?: ${LIST_WORDS})*$`);
const LIST_END_PATTERN = new RegExp(`^(?:${LIST_WORDS} )*(?:and|or) ${MEDICINE}`);
const PREDICATE_PATTERN = new RegExp(`^${PREDICATE_START}\\b`);

function parseFragment(fragment) {
  const names = findPrescriptionMedicines(fragment);
  const text = [...new Set(names)].reduce(
    (result, name) => result.replace(new RegExp(`\\b${name}\\b`, 'g'), MEDICINE),
    normalizeText(fragment),
  );
  return { text, names, isList: LIST_PATTERN.test(text) };
}

function continuesClause(clause, fragment) {
  return (
    clause.isList ||
    fragment.isList ||
    PREDICATE_PATTERN.test(fragment.text) ||
    (clause.text.endsWith(MEDICINE) && LIST_END_PATTERN.test(fragment.text))
  );
}

/** Returns the clauses of `sentence`. A list of medicines stays in the clause of its verb. */
function parseClauses(sentence) {
  const clauses = [];
  for (const fragment of sentence.split(CLAUSE_BOUNDARY).map(parseFragment)) {
    const previous = clauses.at(-1);
    if (previous && continuesClause(previous, fragment)) {
      previous.text += ` ${fragment.text}`;
      previous.names.push(...fragment.names);
      previous.isList &&= fragment.isList;
    } else if (fragment.text !== '') {
      clauses.push(fragment);
    }
  }
  return clauses;
}

/**
 * Whether `sentence` recommends a prescription medicine. A neutral mention counts as a
 * recommendation unless `isNamedByUser(name)` is true. A warning covers only its own clause.
 */
export function recommendsMedicine(sentence, isNamedByUser) {
  const hasReferral = findReferrals(normalizeText(sentence)).length > 0;
  return parseClauses(sentence).some(({ text, names }) => {
    if (names.length === 0) return false;
    if (findInstructions(text).length > 0) return true;
    if (hasReferral) return false;
    if (findEndorsements(text).length > 0) return true;
    if (findWarnings(text).length > 0) return false;
    return findSchedules(text).length > 0 || !names.every(isNamedByUser);
  });
}
