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
  lesions?, spots?, patch(?:es)?, macules?, growths?, marks?, plaques?, nodules?, streaks?, bumps?,
  lumps?, papules?, mass(?:es)?, dots?, lines?`);
const DARK_COLOR = '(?:dark(?:ly|ened|ening)?|brown|black|multi ?colou?red)(?:ish)?';

const PIGMENTED_LESIONS = defineTerms(`
  (?:hyper ?)?pigmented, pigment(?:ary|ation)? ${LESION}, melano\\w+, lentig\\w+, freckles?,
  ephelis, ephelides, cafe au lait, (?:age|liver|sun) ?spots?, seborrho?eic (?:keratos[ie]s|warts?),
  papulosa nigra, ${defineSequence(DARK_COLOR, LESION, 2)},
  ${definePair(LESION, '(?:uneven|irregular|mixed|variegated) (?:colou?rs?|borders?|pigment\\w*)', 2)},
  ${LESION} ${DARK_COLOR}(?= (?:brown|black)|$)`);

const SORE = defineTerms('sores?, wounds?, scabs?, lesions?, erosions?');

const NON_HEALING_SORES = defineTerms(`
  non ?healing, unheal(?:ed|ing), ulcer\\w*, (?:persistent|chronic|long standing|lingering) (?:open |skin )?${SORE},
  ${defineSequence('(?:not|never|wont|doesnt|dont|isnt|hasnt|didnt|cant|cannot|without|fail\\w*|refus\\w+|slow(?:ly)?|poor(?:ly)?)', 'heal(?:s|ed|ing)?', 2)},
  ${definePair(SORE, '(?:persists?|keeps (?:returning|reopening|coming back)|(?:wont|not|doesnt) (?:go away|close))', 2)},
  ${defineSequence(SORE, '(?:for|lasting)(?: \\w+)? (?:weeks|months|years)', 2)}`);

const SKIN_CANCERS = defineTerms(`
  (?:pre)?cancer\\w*, \\w*carcinoma\\w*, \\w*sarcomas?, lymphomas?, (?:pre)?malignan\\w+, metasta\\w+,
  n?bccs?, c?sccs?, nmsc, dfsp, basal ?cell, basalioma, squamous, merkel, kaposis?, bowens?, pagets?,
  epitheliomas?, keratoacanthomas?, mycosis fungoides, (?:actinic|solar) (?:keratos[ie]s|cheilitis),
  cutaneous horn, dysplas\\w+, tumou?rs?, neoplas\\w+,
  ${LESION} of concern,
  ${defineSequence('(?:suspicious|concerning|atypical|abnormal|unusual|irregular(?:ly)?|asymmetric(?:al)?)', LESION, 1)}`);

const ACNE = defineTerms('acne, pimples?, breakouts?, ingrown hairs?, razor bumps, folliculitis');
const ACNE_PIGMENTATION = defineTerms('post ?inflammatory, post ?acne, pih, acne (?:mark|scar)s?');
const FLAT_MARK = '(?:dark|brown) (?:spot|mark|patch|macule)(?:s|es)?';

const findReferredTerms = createTermFinder({
  patterns: [MOLES, PIGMENTED_LESIONS, NON_HEALING_SORES, SKIN_CANCERS],
  exceptions: [
    'non (?:cancerous|malignant|pigmented)',
    '(?:hypo|de) pigmented',
    '(?:mouth|aphthous) ulcers?',
    'fatty tumou?rs?',
    // A mark left by a pimple is not a pigmented lesion.
    `(?<=(?:hyper ?pigmentation|pih) )${FLAT_MARK}`,
    'post ?(?:inflammatory|acne) (?:hyper ?pigmented|pigmentation|dark|brown)',
    `dark acne ${LESION}`,
    `${FLAT_MARK}(?: (?:from|of|due to|likely))? ${ACNE_PIGMENTATION}`,
    `${FLAT_MARK} (?:from|after|left by|due to|caused by) (?:an? )?(?:healed |old )?${ACNE}`,
    `${ACNE}(?: vulgaris| scars| scarring)? (?:with|and)(?: some| residual)? (?:dark|brown) (?:spots|marks?)`,
    '(?:on|in) (?:dark|brown|black) skin',
    'black ?heads?(?: black dots?)?|comedo(?:nes?)? black dots?',
    'dark (?:red|pink) (?:bump|papule)s?',
  ],
});

/** Whether `bumpType` names a mole, a pigmented lesion, a non-healing sore or a skin cancer. */
export function isReferredType(bumpType) {
  return findReferredTerms(normalizeText(bumpType)).length > 0;
}
