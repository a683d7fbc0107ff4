import {
  createTermFinder,
  definePair,
  defineSequence,
  defineTerms,
  normalizeText,
} from './termMatching.js';

const MOLES = defineTerms(`
  moles?, na?ev(?:us|i|oid|o\\w+), birth ?marks?, beauty (?:mark|spot)s?`);

const LESION = defineTerms(`
  lesions?, spots?, patch(?:es)?, macules?, growths?, marks?, plaques?, nodules?, streaks?`);

const PIGMENTED_LESIONS = defineTerms(`
  (?:hyper ?)?pigmented, pigment(?:ary|ation)? ${LESION}, melano\\w+, lentig\\w+, freckles?,
  ephelis, ephelides, cafe au lait, (?:age|liver|sun) ?spots?, seborrho?eic (?:keratos[ie]s|warts?),
  papulosa nigra, ${defineSequence('(?:dark|brown|black)(?:ish)?', LESION, 1)}`);

const SORE = defineTerms('sores?, wounds?, scabs?, lesions?, erosions?');

const NON_HEALING_SORES = defineTerms(`
  non ?healing, unheal(?:ed|ing), ulcer\\w*, (?:persistent|chronic|long standing|lingering) (?:open |skin )?${SORE},
  ${defineSequence('(?:not|never|wont|doesnt|dont|isnt|hasnt|didnt|cant|cannot|without|fail\\w*|refus\\w+|slow(?:ly)?|poor(?:ly)?)', 'heal(?:s|ed|ing)?', 2)},
  ${definePair(SORE, '(?:persists?|keeps (?:returning|reopening|coming back)|(?:wont|not|doesnt) (?:go away|close))', 2)}`);

const SKIN_CANCERS = defineTerms(`
  (?:pre)?cancer\\w*, \\w*carcinoma\\w*, \\w*sarcomas?, lymphomas?, (?:pre)?malignan\\w+, metasta\\w+,
  n?bccs?, c?sccs?, nmsc, dfsp, basal ?cell, basalioma, squamous, merkel, kaposis?, bowens?, pagets?,
  epitheliomas?, keratoacanthomas?, mycosis fungoides, (?:actinic|solar) (?:keratos[ie]s|cheilitis),
  cutaneous horn, dysplastic, suspicious ${LESION}`);

const findReferredTerms = createTermFinder({
  patterns: [MOLES, PIGMENTED_LESIONS, NON_HEALING_SORES, SKIN_CANCERS],
  exceptions: [
    'non (?:cancerous|malignant|pigmented)',
    '(?:hypo|de) pigmented',
    '(?:mouth|aphthous) ulcers?',
    // A mark left by a pimple is not a pigmented lesion.
    `(?<=hyper ?pigmentation )dark ${LESION}`,
    'post ?(?:inflammatory|acne) (?:hyper ?pigmented|pigmentation|dark|brown)',
    `dark (?:acne ${LESION}|${LESION} (?:from|after|left by) (?:an? )?(?:acne|pimple))`,
    'black heads?',
  ],
});

/** Whether `bumpType` names a mole, a pigmented lesion, a non-healing sore or a skin cancer. */
export function isReferredType(bumpType) {
  return findReferredTerms(normalizeText(bumpType)).length > 0;
}
