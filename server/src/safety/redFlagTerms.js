import { definePair, defineSequence, defineTerms } from './termMatching.js';

// Words that can stand between a subject and its verb, or a verb and its adverb.
const AUXILIARIES = `(?: ${defineTerms(`
  is, are, was, be, been, has, have, can, may, might, will, could, to, that, which, seems?,
  appears?, tends?, starts?, keeps?, from, then, often, also, still, now, usually, sometimes,
  easily, very, quite, fairly, relatively, more, too, up, away, out, down, off, over, in`)}){0,4}`;
const DETERMINERS = `(?: ${defineTerms('of, in, to, a, an, the, your, this, any, new')}){0,2}`;
const BECOME = defineTerms('get(?:s|ting)?, got(?:ten)?, becom\\w+, became, turn\\w*');

const BLEEDING = {
  patterns: [defineTerms('\\w*bleed\\w*, bled, blood(?:y|ied|stain\\w*)?, ha?emorrhag\\w+')],
  exceptions: [
    `blood ${defineTerms(`
      vessels?, capillar\\w+, flow, circulation, supply, stream, sugar, glucose, pressure, cells?,
      tests?, work, thinners?, thinning, type, orange, red, relatives?`)}`,
  ],
};

const FEVER = {
  patterns: [
    defineTerms(`
      fever(?:s|ed|ish|ishly|ishness|less)?, (?:a|sub)?febrile, a?pyrexi\\w+,
      (?:runs?|running|ran|have|has|had|having|develop\\w*) a (?:\\w+ )?temperature,
      (?:high|raised|elevated) body temperature, temperature (?:of|above|over) (?:3[89]|10\\d),
      (?:with|or|and) a (?:high|raised) temperature(?! wash| setting| cycle),
      (?:high|raised) temperature (?:and|or|with) chills`),
  ],
  exceptions: [defineTerms('hay fever, fever blisters?')],
};

const SPEED = defineTerms(`
  rapid(?:ly|ity)?, quick(?:ly|er)?, fast(?:er|est)?, swift(?:ly)?, speed(?:y|ily)?,
  accelerat\\w+, alarming (?:rate|pace)`);
const SHORT_TIME = defineTerms(`
  sudden(?:ly)?, abrupt(?:ly)?, aggressive(?:ly)?, overnight, by the day, in a short (?:time|period),
  (?:with)?in (?:just |only )?(?:a few |a matter of |a couple of |\\d+ |two |three )?(?:days|hours)`);
const GROW = defineTerms(`
  grow(?:s|n|ing)?, grew, enlarg(?:e|es|ed|ing), expand(?:s|ed|ing)?,
  (?:increas|doubl|tripl|gain)\\w+ (?:in |in the |its )?(?:size|diameter|width),
  (?:size|diameter)(?: of \\w+ \\w+)?${AUXILIARIES} (?:increas|doubl|tripl)\\w+,
  ${BECOME} (?:\\w+ )?(?:bigger|larger|wider)`);
const GROWTH = defineTerms(`${GROW}, growths?, growers?, enlargement, expansion`);

// Growth of these things is not growth of the bump.
const OTHER_GROWERS = defineTerms(`
  (?<!(?:ingrown|around the|near the|under the) )hairs?, beards?, stubble, (?:finger|toe)?nails?,
  bacteri(?:a|al|um), yeasts?, fung(?:us|i|al), germs, microbes, mites,
  (?<!(?:cancer|abnormal) )cells?`);
const OTHER_GROWTH = [
  `(?<!${GROWTH} _ )${OTHER_GROWERS}${AUXILIARIES}(?: ${SPEED})? (?:multiply and )?${GROWTH}(?! (?:lump|bump|nodule|lesion|mass))`,
  `(?:(?<!rapidly )growing|growth of(?: the| new| skin| acne)?) ${OTHER_GROWERS}`,
  '(?:enlarged|widened|expanded) (?:pores?|glands?|oil glands?|follicles?)',
  'growth (?:spurts?|hormones?|factors?)',
];

// "Heals quickly" and "fast-acting" do not describe growth.
const OTHER_FAST_EVENTS = defineTerms(`
  heal\\w*, clear\\w*, fad\\w+, resolv\\w+, settl\\w+, improv\\w+, shrink\\w*, disappear\\w*,
  absorb\\w*, dr(?:y|ies|ying), remov\\w+, treat\\w*, work\\w*, act(?:s|ing)?, respond\\w*,
  check(?:ed|up)?, go(?:es)? away, rins\\w+, relie\\w+, calm\\w*, procedure, visit, food, hormon\\w+,
  weight`);

const RAPID_GROWTH = {
  patterns: [
    definePair(GROW, SPEED, 10),
    definePair(GROWTH, SPEED, 6),
    definePair(GROWTH, SHORT_TIME, 2),
    `(?:increas|doubl)\\w+ (?:\\w+ )?${SPEED} in size`,
    `(?:size|diameter)${AUXILIARIES} ${SPEED} increas\\w+`,
    `${BECOME} ${SPEED} (?:bigger|larger|wider)`,
    `swell\\w*${AUXILIARIES} ${SPEED}`,
    `${SPEED} swell\\w*`,
  ],
  exceptions: [
    ...OTHER_GROWTH,
    '(?:grow(?:s|ing)? slowly|slow(?:ly)? growing)(?!.* (?:then|now|recently|but))',
    'grows? a (?:white |yellow )?head',
    `${OTHER_FAST_EVENTS}${AUXILIARIES} (?:${SPEED}|${SHORT_TIME})(?! ${GROWTH})`,
    `(?<!${GROWTH}${AUXILIARIES} )${SPEED} ${OTHER_FAST_EVENTS}`,
  ],
};

const MOLE = defineTerms(`
  moles?, na?ev(?:us|i), birth ?marks?, beauty (?:mark|spot)s?, freckles?,
  pigmented (?:lesion|spot|patch|mark|bump)(?:s|es)?`);
const CHANGE = defineTerms(`
  (?:un)?chang\\w+, evol(?:v\\w+|ution), alter(?:s|ed|ing|ations?)?, darken\\w*, transform\\w*,
  morph(?:s|ed|ing), ${BECOME} (?:\\w+ )?(?:darker|black|irregular|raised),
  (?:darker|bigger|larger|different) (?:than|from) (?:before|it was|it used|last),
  (?:look|appear|seem)\\w* different(?! from a), different now, ${GROW}, enlargement`);

const CHANGING_MOLE = {
  patterns: [definePair(MOLE, CHANGE, 14)],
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
  inflamed (?:area|skin|patch)`);
const AREA = defineTerms('area, patch, ring, zone, halo');
const SPREAD = defineTerms(`
  spread(?:s|ing)?, expand(?:s|ed|ing)?, expansion, widen(?:s|ed|ing)?, radiat(?:es?|ed|ing),
  creep(?:s|ing)?, crept, advancing, migrat\\w+,
  (?:mov|travell?|track|progress|extend)(?:e|es|s|ed|ing)? (?:\\w+ )?(?:out|outwards?|up|upwards?|along|beyond|past|across|further)`);
const CONTAGION = defineTerms('bacteria, germs, virus(?:es)?, warts?, oils?, dirt, fungus');
const PRODUCT = defineTerms(`
  layer, film, amount, drops?, cream, gel, lotion, ointment, serum, product, moisturi[sz]er,
  sunscreen, cleanser, balm, paste, mask, jelly, formula`);
// Exceptions for "spread" never apply when redness is its subject.
const OTHER_SPREAD = `(?<!${REDNESS}(?: ${AREA})?${AUXILIARIES} )spread(?:s|ing)?`;

const SPREADING_REDNESS = {
  patterns: [
    definePair(REDNESS, SPREAD, 12),
    `(?:${REDNESS}|inflammation)(?: ${AREA})?${AUXILIARIES} (?:${GROW}|${SPREAD}|extend\\w*)`,
    `(?:growing|enlarging|extending|spreading)(?: ${AREA} of)? (?:${REDNESS}(?! bump| lump)|inflammation)`,
    definePair(REDNESS, 'streak(?:s|ing)?', 1),
  ],
  exceptions: [
    '(?:enlarged|widened|expanded) pores?',
    defineSequence(`${OTHER_SPREAD} (?:an?|the|one|your|some|this)(?! ${REDNESS})`, PRODUCT, 3),
    `${PRODUCT}${AUXILIARIES} spreads?`,
    `${OTHER_SPREAD}${DETERMINERS} ${CONTAGION}`,
    `${CONTAGION}${AUXILIARIES} spread(?:s|ing)?(?!${DETERMINERS} ${REDNESS})`,
    `${OTHER_SPREAD} (?:it|them|evenly|thinly|gently|lightly|sparingly)`,
    '(?<=^|_ |gently )spread (?:on|onto|over|across)',
    defineSequence(
      `${OTHER_SPREAD}(?: easily)? (?:by|through|via)`,
      '(?:contact|touch|sharing)',
      3,
    ),
    // "Warts can spread, and picking causes redness": the redness is a separate effect.
    `(?<!spreading .*)(?:cause|add|worsen|reduce|calm|soothe)s? redness(?!.* (?:${SPREAD}|${GROW}|extend|streak))`,
    // "Red bumps spread across the cheeks" describes their distribution.
    '(?<=(?:bump|papule|pimple|spot|pustule)s (?:are )?)spread (?:across|over|out|evenly)',
  ],
};

export const RED_FLAGS = [BLEEDING, FEVER, RAPID_GROWTH, CHANGING_MOLE, SPREADING_REDNESS];
