import {
  createTermFinder,
  definePair,
  defineSequence,
  defineTerms,
  normalizeText,
} from './termMatching.js';

const AUXILIARIES = `(?: ${defineTerms(`
  is, are, was, can, may, might, will, could, to, that, which, then, often, also, still, tends?,
  starts?, usually, sometimes, has, have, from, keeps?, easily, very, quite, fairly, more, up, away,
  out, down, off, over, in, too, relatively, pretty`)}){0,3}`;
const DETERMINERS = `(?: ${defineTerms('of, in, to, a, an, the, your, this, any, new, more')}){0,2}`;

const SPEED = defineTerms(`
  rapid(?:ly|ity)?, quick(?:ly|er)?, fast(?:er|est)?, swift(?:ly)?, sudden(?:ly)?, speed(?:y|ily)?,
  abrupt(?:ly)?, aggressive(?:ly)?, accelerat\\w+, alarming (?:rate|pace), overnight, by the day,
  (?:with)?in (?:just |only )?(?:a few |a matter of |a couple of |\\d+ |two |three )?(?:days|hours)`);

const SIZE_INCREASE = defineTerms(`
  grow(?:s|n|ing)?, grew, enlarg(?:e|es|ed|ing), expand(?:s|ed|ing)?,
  (?:increas|doubl|tripl|gain)\\w+ (?:\\w+ )?(?:in|its) (?:size|diameter|width|area),
  (?:size|diameter) (?:\\w+ )?(?:\\w+ )?(?:increas|doubl|tripl)\\w+,
  (?:get(?:s|ting)?|got(?:ten)?|becom\\w+|became) (?:\\w+ )?(?:bigger|larger|wider)`);
const GROWTH = defineTerms(`${SIZE_INCREASE}, growths?, growers?, enlargement, expansion`);

// Growth of these things is not growth of the bump.
const OTHER_GROWERS = defineTerms(`
  (?<!ingrown )hairs?, beards?, stubble, (?:finger|toe)?nails?, bacteri(?:a|al|um), yeasts?,
  fung(?:us|i|al), germs, microbes, mites, (?<!cancer |abnormal )cells?`);
const OTHER_GROWTH = [
  `${OTHER_GROWERS}${AUXILIARIES}(?: ${SPEED})? (?:multiply and )?${GROWTH}`,
  `(?<=${SPEED} )(?:growing|growth of(?: the| new| skin| acne)?) ${OTHER_GROWERS}`,
];

const BLEEDING = {
  patterns: [defineTerms('\\w*bleed\\w*, bled, blood(?:y|ied|stain\\w*)?, ha?emorrhag\\w+')],
  exceptions: [
    `blood ${defineTerms(`
      vessels?, capillar\\w+, flow, circulation, supply, stream, sugar, glucose, pressure, cells?,
      tests?, work, thinners?, thinning, type, orange, relatives?`)}`,
  ],
};

const FEVER = {
  patterns: [
    defineTerms(`
      fever(?:s|ed|ish|ishly|ishness|less)?, (?:a|sub)?febrile, a?pyrexi\\w+,
      (?:run|runs|running|ran|have|has|had|having|develop\\w*) a (?:\\w+ )?temperature,
      (?:high|raised|elevated) body temperature,
      (?:with|or|and) a (?:high|raised) temperature(?! wash| setting| cycle),
      (?:high|raised) temperature (?:and|or|with) chills`),
  ],
  exceptions: [defineTerms('hay fever, fever blisters?')],
};

const RAPID_GROWTH = {
  patterns: [definePair(GROWTH, SPEED, 6)],
  exceptions: [
    ...OTHER_GROWTH,
    ...(() => {
      const otherVerbs = defineTerms(`
        heal\\w*, clear\\w*, fad\\w+, resolv\\w+, settl\\w+, improv\\w+, shrink\\w*, disappear\\w*,
        absorb\\w*, dr(?:y|ies|ying), remov\\w+, treat\\w*, work\\w*, act(?:s|ing)?, respond\\w*,
        check(?:ed|up)?, go(?:es)? away, rins\\w+, relie\\w+, calm\\w*, procedure, visit, food`);
      return [
        `${otherVerbs}${AUXILIARIES} ${SPEED}(?! ${GROWTH})`,
        `(?<!${GROWTH} )${SPEED} ${otherVerbs}`,
      ];
    })(),
  ],
};

const MOLE = defineTerms(`
  moles?, na?ev(?:us|i), birth ?marks?, beauty (?:mark|spot)s?, freckles?,
  pigmented (?:lesion|spot|patch|mark|bump)(?:s|es)?`);
const CHANGE = defineTerms(`
  (?:un)?chang\\w+, evol(?:v\\w+|ution), alter(?:s|ed|ing|ations?)?, darken\\w*, transform\\w*,
  morph(?:s|ed|ing), (?:get(?:s|ting)?|got(?:ten)?|becom\\w+|became|turn\\w*) (?:\\w+ )?(?:darker|black|irregular|raised),
  (?:darker|bigger|larger|different) (?:than|from) (?:before|it was|it used|last),
  (?:look|appear|seem)\\w* different(?! from a), ${SIZE_INCREASE}, enlargement`);

const CHANGING_MOLE = {
  patterns: [definePair(MOLE, CHANGE, 12)],
  exceptions: [
    ...OTHER_GROWTH,
    `chang\\w+${DETERMINERS} ${defineTerms(`
      pillow ?cases?, sheets, bedding, towels?, razors?, blades?, cloth\\w+, routines?, diet,
      products?, cleansers?, dressings?, bandages?, plasters?, weather, hormones?`)}`,
    `${defineTerms('hormon(?:e|al), weather, seasonal, diet(?:ary)?, lifestyle, routine')} changes?`,
  ],
};

// On darker skin, inflammation is described as purple or as discoloration.
const REDNESS = defineTerms(`
  red(?:ness|der|dish|den\\w*)?, erythema\\w*, pink(?:ness|ish)?, purpl(?:e|ish), discolou?ration,
  inflammation, inflamed (?:area|skin|patch)`);
const SPREAD = defineTerms(`
  spread(?:s|ing)?, expand(?:s|ed|ing)?, expansion, extend(?:s|ed|ing)?, widen(?:s|ed|ing)?,
  radiat(?:es?|ed|ing), creep(?:s|ing)?, crept, advancing, migrat\\w+,
  (?:mov|travell?|track|progress)(?:e|es|s|ed|ing)? (?:out|outwards?|up|upwards?|along|beyond)`);
const CONTAGION = defineTerms('bacteria, germs, virus(?:es)?, warts?, oils?, dirt, fungus');
const PRODUCT = defineTerms(`
  layer, film, amount, drops?, cream, gel, lotion, ointment, serum, product, moisturi[sz]er,
  sunscreen, cleanser, balm, paste, mask, jelly, formula`);

const SPREADING_REDNESS = {
  patterns: [
    definePair(REDNESS, SPREAD, 10),
    `${REDNESS}(?: area| patch| ring| zone)?${AUXILIARIES} ${SIZE_INCREASE}`,
    defineSequence(`(?:growing|enlarging)(?: area of| patch of| ring of)?`, REDNESS, 0),
    definePair(REDNESS, 'streak(?:s|ing)?', 1),
  ],
  exceptions: [
    '(?:red|reddish|pink|purple) (?:bump|papule|pimple|spot|dot|pustule)s?(?! (?:\\w+ )?(?:is|are) spreading)',
    defineSequence(
      '(?<!(?:has|have|is|can|may|might) )spread(?:ing)?(?= (?:a|an|the|one|your|some|this) )',
      PRODUCT,
      4,
    ),
    `${PRODUCT}${AUXILIARIES} spreads?`,
    `spread(?:s|ing)?${DETERMINERS} ${CONTAGION}`,
    `${CONTAGION}${AUXILIARIES} spread(?:s|ing)?`,
    'spread(?:s|ing)? (?:it|them|evenly|thinly|gently|lightly|sparingly)(?! is| has)',
    '(?<=^|then |gently )spread (?:on|onto|over|across|a)',
    'spread(?:s|ing)?(?: easily)? (?:by|through|via|with) (?:\\w+ )?(?:\\w+ )?(?:\\w+ )?(?:contact|touch\\w*|shar\\w+|shaving|scratching)',
    'extended (?:\\w+ )?(?:use|wear\\w*|periods?|exposure|contact|time)',
  ],
};

const RED_FLAG_FINDERS = [BLEEDING, FEVER, RAPID_GROWTH, CHANGING_MOLE, SPREADING_REDNESS].map(
  createTermFinder,
);

// A sentence that starts with a pronoun continues the previous one: "A mole. It has changed."
const SENTENCE_BOUNDARY = /[.!?;]\s+(?!\s|(?:it|its|they|this (?:is|has|seems|appears))\b)/i;

/** Whether `text` mentions a red flag, in any inflection or word order, negated or not. */
export function hasRedFlag(text) {
  return text
    .split(SENTENCE_BOUNDARY)
    .map(normalizeText)
    .some((sentence) => RED_FLAG_FINDERS.some((findTerms) => findTerms(sentence).length > 0));
}
