import { definePair, defineSequence, defineTerms } from './termMatching.js';

// Words that can stand between a subject and its verb, or a verb and its adverb.
const AUXILIARIES = `(?: ${defineTerms(`
  is, are, was, be, been, has, have, can, may, might, will, could, to, that, which, seems?,
  appears?, tends?, starts?, keeps?, from, then, often, also, still, now, usually, sometimes,
  easily, very, quite, fairly, relatively, more, too, up, away, out, down, off, over, in`)}){0,4}`;
const DETERMINERS = `(?: ${defineTerms('of, in, to, a, an, the, your, this, any, new')}){0,2}`;
const PREPOSITION = defineTerms(`
  on, in, at, of, by, from, with, under, underneath, beneath, below, above, around, surrounding,
  near, beside, behind, inside, within, along, after, next to, close to`);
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
      (?<!\\b(?:at|on) )an? (?:very )?(?:high|raised|elevated) temperature(?! wash| setting| cycle),
      (?:causes?|includes?|including) (?:high|raised|elevated) temperature,
      (?:high|raised) temperature (?:and|or|with) chills`),
  ],
  exceptions: [defineTerms('hay fever, fever blisters?')],
};

const SPEED = defineTerms(`
  rapid(?:ly|ity)?, quick(?:ly|er)?, fast(?:er|est)?, swift(?:ly)?, speed(?:y|ily)?,
  accelerat\\w+, alarming (?:rate|pace)`);
const SHORT_TIME = defineTerms(`
  sudden(?:ly)?, abrupt(?:ly)?, aggressive(?:ly)?, overnight, by the day, in a short (?:time|period),
  (?:(?:with)?in|over) (?:just |only )?(?:a few |a matter of |a couple of |\\d+ |two |three )?(?:days|hours),
  (?:(?:with)?in|over) (?:just |only |under |less than )?(?:a|one|a single|the (?:last|past)) (?:day|week)`);
const GROW = defineTerms(`
  grow(?:s|n|ing)?, grew, enlarg(?:e|es|ed|ing), expand(?:s|ed|ing)?, balloon(?:s|ed|ing),
  (?:increas|doubl|tripl|gain)\\w+ (?:in |in the |its )?(?:size|diameter|width),
  (?:size|diameter)(?: of \\w+ \\w+)?${AUXILIARIES} (?:increas|doubl|tripl)\\w+,
  ${BECOME} (?:\\w+ )?(?:bigger|larger|wider)`);
const GROWTH = defineTerms(`${GROW}, growths?, growers?, enlargement, expansion`);

// Growth of these things is not growth of the bump.
const MICROBES = defineTerms(
  'bacteri(?:a|al|um), yeasts?, fung(?:us|i|al), germs, microbes, mites',
);
// After a preposition, a hair or a nail locates the subject: "the bump under the nail grows".
const NON_LESION_SUBJECTS = defineTerms(`
  (?<!ingrown |\\b${PREPOSITION} (?:(?:the|an?|your|this|one) (?:\\w+ )?)?)(?:hairs?|beards?|stubble|(?:finger|toe)?nails?),
  ${MICROBES}, (?<!(?:cancer|abnormal) )cells?`);
const SUBJECT_LOCATION = `(?: ${PREPOSITION}(?: \\w+){0,2} ${defineTerms(`
  skin, pores?, follicles?, face, scalp, chin, neck, legs?, beard, body, sweat, oil, sebum, towels?`)})?`;
const LESION = defineTerms('lump, bump, nodule, lesion, mass, cyst, tumou?r');
const NON_LESION_GROWTH = [
  `(?<!${GROWTH} _ )${NON_LESION_SUBJECTS}${SUBJECT_LOCATION}${AUXILIARIES}(?: ${SPEED})? (?:multiply and )?${GROWTH}(?! ${LESION})`,
  `(?:(?<!rapidly )growing|growth of(?: the| new| skin| acne)?) (?:${NON_LESION_SUBJECTS}|hairs?|nails?)(?! ${LESION})`,
  `(?<=${MICROBES}(?: \\w+){0,5} )(?:limit|slow|stop|inhibit|curb|prevent|reduc|control)\\w* (?:their|its) growth`,
  '(?:enlarged|widened|expanded) (?:pores?|glands?|oil glands?|follicles?)',
  'growth (?:spurts?|hormones?|factors?)',
];

// "Heals quickly" and "fast-acting" do not describe growth.
const NON_GROWTH_EVENTS = defineTerms(`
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
    definePair(
      '(?:(?:doubl|tripl)\\w+ (?:in|its) size|size (?:has )?(?:doubl|tripl)ed|twice (?:as (?:big|large)|(?:the|its) size))',
      '(?:days?|weeks?|month|yesterday|overnight)',
      6,
    ),
    `swell\\w*${AUXILIARIES} ${SPEED}`,
    `${SPEED} swell\\w*`,
  ],
  exceptions: [
    ...NON_LESION_GROWTH,
    '(?:grow(?:s|ing)? slowly|slow(?:ly)? growing)(?!.* (?:then|now|recently|but))',
    'grows? a (?:white |yellow )?head',
    `(?<=\\b(?:is|are) )(?:quick|fast) to ${NON_GROWTH_EVENTS}`,
    // "Bites swell quickly" states what is typical; "the bite is swelling quickly" is a finding.
    `(?:bite|sting|hive|welt|wheal)s?(?: (?:can|may|often|usually|typically|that|tends? to)){0,2}(?: ${SPEED})? swell`,
    `${NON_GROWTH_EVENTS}${AUXILIARIES} (?:${SPEED}|${SHORT_TIME})(?! ${GROWTH})`,
    `(?<!${GROWTH}${AUXILIARIES} )${SPEED} ${NON_GROWTH_EVENTS}`,
  ],
};

const MOLE = defineTerms(`
  moles?, na?ev(?:us|i), birth ?marks?, beauty (?:mark|spot)s?, freckles?,
  pigmented (?:lesion|spot|patch|mark|bump)(?:s|es)?`);
const CHANGE = defineTerms(`
  (?:un)?chang\\w+, evol(?:v\\w+|ution), alter(?:s|ed|ing|ations?)?, darken\\w*, transform\\w*,
  morph(?:s|ed|ing), ${BECOME} (?:\\w+ )?(?:darker|black|irregular|raised),
  (?:darker|bigger|larger|different) (?:than|from) (?:before|it was|it used|last),
  (?:look|appear|seem)\\w* different(?! from a), different now, ${GROW}, enlargement,
  new (?:colou?rs?|shades?|shape)`);

const CHANGING_MOLE = {
  patterns: [definePair(MOLE, CHANGE, 14)],
  exceptions: [
    ...NON_LESION_GROWTH,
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
const CONTAGION = defineTerms(`
  bacteria, germs, virus(?:es)?, warts?, oils?, dirt, fungus, molluscum(?: contagiosum)?, impetigo,
  ringworm, folliculitis, scabies, cold sores?, acne`);
const PRODUCT = defineTerms(`
  layer, film, amount, drops?, cream, gel, lotion, ointment, serum, product, moisturi[sz]er,
  sunscreen, cleanser, balm, paste, mask, jelly, formula`);
// Exceptions for "spread" never apply when redness is its subject.
const REDNESS_SUBJECT = `${REDNESS}(?: ${AREA})?(?:(?: that| caused| left)? ${PREPOSITION}(?: [a-z]+){1,5})?`;
const NOT_AFTER_REDNESS = `(?<!${REDNESS_SUBJECT}${AUXILIARIES} )`;
const NON_REDNESS_SPREAD = `(?=spread)${NOT_AFTER_REDNESS}spread(?:s|ing)?`;

const SPREADING_REDNESS = {
  patterns: [
    definePair(REDNESS, SPREAD, 12),
    `(?:${REDNESS}|inflammation)(?: ${AREA})?${AUXILIARIES} (?:${GROW}|${SPREAD}|extend\\w*)`,
    `(?:growing|enlarging|extending|spreading)(?: ${AREA} of)? (?:${REDNESS}(?! bump| lump)|inflammation)`,
    `${REDNESS_SUBJECT}${AUXILIARIES} (?:increasing|worsening|getting worse|(?<=has )(?:increased|worsened))`,
    '(?<!(?:avoid|without|prevent|by|of) )(?:increasing|worsening) (?:redness|erythema)',
    `${REDNESS}(?: ${AREA})?${AUXILIARIES} (?:(?:larger|bigger|wider) (?:than (?:yesterday|before|it was|last)|now|today)|cover\\w* (?:a (?:larger|bigger|wider) area|more skin))`,
    definePair(REDNESS, 'streak(?:s|ing)?', 1),
    `${REDNESS} (?:lines?|tracks?)${AUXILIARIES}(?: \\w+)? (?:run|ran|go|lead|extend|stretch|climb|com|mov|travel|track|head|trail)\\w* (?:up|from|away|towards?|along)`,
  ],
  exceptions: [
    '(?:enlarged|widened|expanded) pores?',
    defineSequence(
      `${NON_REDNESS_SPREAD} (?:an?|the|one|your|some|this)(?! ${REDNESS})`,
      PRODUCT,
      3,
    ),
    `${PRODUCT}${AUXILIARIES} (?!spreading)${NON_REDNESS_SPREAD}`,
    `${NON_REDNESS_SPREAD}${DETERMINERS} ${CONTAGION}`,
    `(?!spreading)${NON_REDNESS_SPREAD}(?: the| an)? infection`,
    `${CONTAGION}${AUXILIARIES} ${NON_REDNESS_SPREAD}(?!${DETERMINERS} ${REDNESS})`,
    // "Pink bumps that can spread" are contagious, and a keloid outgrows its wound by definition.
    `(?:bump|papule)s(?: that|(?: _)? which)? (?:can|may|often|tend to)${AUXILIARIES} ${NON_REDNESS_SPREAD}(?! ${REDNESS})`,
    `(?:keloid|scar)s?${AUXILIARIES} ${NOT_AFTER_REDNESS}${SPREAD}(?! ${REDNESS})`,
    `${NON_REDNESS_SPREAD} (?:it|them|evenly|thinly|gently|lightly|sparingly)`,
    '(?<=^|_ |gently )spread (?:on|onto|over|across)',
    defineSequence(
      `${NON_REDNESS_SPREAD}(?: easily)? (?:by|through|via)`,
      '(?:contact|touch|sharing)',
      3,
    ),
    // "Warts can spread, and picking causes redness": the redness is a separate effect.
    `(?<!spreading .*)(?:cause|add|increase|worsen|reduce|calm|soothe)s? redness(?!.* (?:${SPREAD}|${GROW}|extend|streak))`,
    // "Red bumps spread across the cheeks" describes their distribution.
    '(?<=(?:bump|papule|pimple|spot|pustule)s (?:are )?)spread (?:across|over|out|evenly)',
  ],
};

export const RED_FLAGS = [BLEEDING, FEVER, RAPID_GROWTH, CHANGING_MOLE, SPREADING_REDNESS];
