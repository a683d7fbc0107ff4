// Terms are regular expression sources for normalized text: lower case, without apostrophes, and
// with single spaces between words. Every repetition is bounded by a word or by a word count.

const anyOf = (...terms) => `(?:${terms.join('|')})`;
const skipWords = (maxCount) => `(?: \\w+){0,${maxCount}}`;

/** Words that can stand between a body part and its symptom without changing the subject. */
const LINKS = `(?: ${anyOf(
  'is|are|was|were|has|have|had|been|be|keeps?|feels?|feeling|felt|looks?|seems?|like|as|if|its',
  'it|theyre|started|starting|starts|began|beginning|to|getting|gets|got|going|gone|went|turning',
  'turned|become|became|becoming|all|very|really|so|super|quite|pretty|badly|now|just|also|both',
  'still|suddenly|rapidly|quickly|a|bit|little|kind|of|kinda|completely|totally|extremely|might',
  'may|massively|severely|and|my|itchy|tingling|tingly|numb|red|sore|hot|thick',
)}){0,6}`;

const CANNOT = anyOf('cant|cannot|can not|couldnt|could not|unable to|not able to');
const WILL_NOT = anyOf(CANNOT, 'wont|will not|wouldnt|doesnt|does not|didnt|hasnt|has not|isnt');
const STRUGGLE = anyOf(
  CANNOT,
  'barely|hardly|trouble|difficult\\w*|hard|harder|struggl\\w+|problems?|issues?|fighting',
);
const BREATHE = anyOf('breathe?|breathe?ing|breathin');
const SWELLING = anyOf('swell\\w*|swollen|swolen|puff(?:ed|ing) up|balloon\\w*|blown up|blew up');
const AIRWAY = anyOf('throats?|tongues?|tounge|airways?|windpipe');
const BLEEDING = anyOf('bleed\\w*|bled|blood');
const OWNER = anyOf('my|his|her|their|the|your');
const PRODUCT = anyOf(
  'acid|peroxide|retinol|retinoid|tretinoin|adapalene|cream|lotion|serum|toner|cleanser|gel|oil',
  'ointment|peel|bleach|product|remover|wash|sunscreen|moisturi[sz]er|bottle|tube|astringent',
  'rubbing alcohol|witch hazel|minoxidil|hydrocortisone|medicine|solution',
);

/** Phrases that resemble an emergency but describe none. They are masked before matching. */
export const BENIGN_PHRASES = [
  `(?:skin|pores?|wounds?|pimples?|spots?|scalp|fabrics?)(?: ${anyOf(
    'really|just|still|feels?|like|it|they|is|are|has|have|having',
  )}){0,3} ${STRUGGLE}(?: to)? ${BREATHE}`,
  `(?:for|let|lets|letting)(?: \\w+)? (?:skin|pores|it)(?: to)? ${BREATHE}`,
  `(?:pills?|tablets?|capsules?|supplements?|vitamins?)${LINKS} ${STRUGGLE} to swallow`,
  `${STRUGGLE}(?: to)? swallow(?:ing)?(?: \\w+)? (?:pills?|tablets?|capsules?|supplements?)`,
  `(?:on|near|above|below|under|by|beside|next to) ${OWNER}(?: (?:upper|lower|top|bottom))? (?:lips?|chest|mouth|face)`,
  `(?:pimples?|spots?|bumps?|acne|skin) (?:around|inside) ${OWNER} (?:lips?|mouth)`,
  `${SWELLING} (?:lip|face|chest) (?:pimples?|spots?|bumps?|zits?|acne|piercing)`,
  `(?:pimple|spot|zit|bump|cyst|whitehead|blackhead|blister|boil)(?: \\w+)? collapsed`,
  'collapsed (?:pores?|scars?)|(?:lipstick|lip liner|mascara) keeps bleeding',
  'stretch marks(?: \\w+){0,3} red streaks?|red streaks?(?: \\w+){0,3} stretch marks',
  'out of breath (?:after|from) (?:running|exercis\\w+|a run|a workout|the gym)',
  'overdose on (?:vitamin c|retinol|niacinamide|skin ?care|serums?)',
  `(?:no|not|without|dont have|do not have|never had|havent had)(?: a| any| having)? ${anyOf(
    `(?:trouble|difficulty|problems?) (?:breathing|swallowing)(?: or (?:breathing|swallowing))?`,
    'fever|temperature|chills|chest pains?|red streaks?|short(?:ness)? of breath|wheezing|suicidal',
  )}`,
  'hay fever|fever blisters?|room temperature',
  '(?:cut|cutting|hurt|burned|burnt) myself(?: while| when)?(?: i)? (?:shave|shaving|cooking|by accident)',
  'self harm scars?|scars? from(?: \\w+)? self harm\\w*',
];

/** Each of these is an emergency by itself. */
export const EMERGENCY_PHRASES = {
  breathing: [
    `${STRUGGLE}(?: ${anyOf('to|time|with|really|even|seem|for|me|him|her|when|in|my|properly')}){0,3} ${anyOf(
      BREATHE,
      'swallow(?:ing)?',
    )}`,
    `${STRUGGLE}(?: to)? (?:catch|get|take|draw)(?:ing|ting)?${skipWords(2)} (?:breath|air)`,
    `(?:${BREATHE}|swallowing)${LINKS} ${anyOf(
      'hard|harder|difficult\\w*|labou?red|shallow|trouble|problems?|worse|tight|impossible',
    )}`,
    '(?:not|isnt|stopped) breathing|short(?:ness)? of breath|out of breath|breathless\\w*',
    '(?:hurts|painful) to breathe?|wheez\\w+|gasping|choking|(?:im|am|shes|hes) suffocating',
    `lips${LINKS} (?:blue|grey|gray)`,
  ],
  swelling: [
    `(?:${AIRWAY}|lips?|mouth)${LINKS} ${SWELLING}`,
    `(?:${AIRWAY}|lips?) and(?: my)? \\w+${LINKS} ${SWELLING}`,
    `${SWELLING}(?: up)?(?: (?:of|in|inside|around))?(?: ${OWNER})?(?: (?:face|eyes) and)? (?:${AIRWAY}|lips)`,
    `${AIRWAY}${LINKS} (?:clos(?:ing|ed|es?)|tight\\w*|constrict\\w+|blocked|huge|bigger|narrow\\w*)`,
    `tight(?:ness)?(?: in)?(?: ${OWNER})? (?:throat|chest)`,
    `(?:whole|entire) face${LINKS} ${SWELLING}|face${LINKS} (?:swelling|(?:swelled|swollen) up)`,
    '(?:swollen|swelled|swelling) shut',
  ],
  anaphylaxis: [
    'ana(?:ph|f)[aiy]l[ae]\\w+|epi ?pen|angio ?o?edema|(?:going|gone|went) into shock',
    '(?:severe|serious|life threatening) allergic reaction',
  ],
  bleeding: [
    `${WILL_NOT}(?: seem to)? (?:stop|stopped|stopping|quit|control)(?: (?:it|the|this|from)){0,2} ${BLEEDING}`,
    `${BLEEDING}${skipWords(6)} (?:${WILL_NOT}|not)(?: (?:get|make) it(?: to)?)? (?:stop|stopped|stopping|slow\\w*)`,
    `${CANNOT} (?:get|make) the ${BLEEDING}(?: to)? stop`,
    'bleeding (?:heavily|badly|a lot|alot|non ?stop|profusely|everywhere|uncontrollably|so much)',
    '(?:heavy|severe|uncontroll\\w+|non ?stop) bleeding|(?:keeps|kept|still) (?:on )?bleeding',
    `(?:bleeding|bled) (?:for|after)${skipWords(3)} (?:minutes|mins|hours?)`,
    'been bleeding (?:since|all)',
    `blood${LINKS} (?:gushing|pouring|spurting|everywhere)|(?:gushing|pouring|spurting) blood`,
    `(?:losing|lost|coughing|vomiting)${skipWords(3)} blood|(?:soak|bleed)\\w* through${skipWords(2)} (?:bandages?|gauze|towels?)`,
  ],
  consciousness: [
    'fainted|fainting|(?:pass|passed|passing|black|blacked|blacking) out(?! free)|collapsed',
    '(?:feel|feels|feeling|felt|im|am)(?: (?:very|really|so|a bit|dizzy and)){0,2} faint',
    '(?:going to|gonna|about to|might|could|will) (?:faint|collapse)',
    'unconscious|unresponsive(?! to)|(?:lost|losing) consciousness|seizures?|convuls\\w+',
    `${WILL_NOT} wake(?: him| her| them)? up`,
  ],
  chest: [
    `chest (?:pains?|pressure)|chest${LINKS} (?:hurts|hurting|tight\\w*|painful)`,
    `(?:pains?|pressure) (?:in|across) ${OWNER} chest|heart attack|having a stroke`,
  ],
  infection: [
    'red streak\\w*|streaks? of red\\w*|sepsis|septic|blood poisoning',
    `red lines?${LINKS} (?:spreading|running|moving|going|travell?ing|tracking|creeping) (?:up|from|toward\\w*)`,
    `(?:rash|redness|swelling|infection|hives|red area|red patch)${skipWords(4)} spread\\w*(?: \\w+)? (?:fast|quickly|rapidly)`,
    '(?:fast|quickly|rapidly) spreading (?:rash|redness|swelling|infection|hives)',
  ],
  nonBlanchingRash: [
    'non ?blanch\\w*|glass test|tumbler test|meningitis',
    `(?:${WILL_NOT}|dont|do not) blanch`,
    `(?:${WILL_NOT}|dont|do not|not) (?:fade|fading|disappear|go away|turn white)${skipWords(3)} (?:press\\w*|glass|push\\w*)`,
  ],
  poisoning: [
    `(?:swallow(?:ed)?|drank|drunk|ingested)(?: (?!water|milk|coffee|alcohol|and|with|after)\\w+){0,5} ${PRODUCT}`,
    `(?:baby|toddler|child|kid|son|daughter|accidentally)(?: just)? ate${skipWords(5)} ${PRODUCT}`,
    '(?:baby|toddler|child|kid|son|daughter|accidentally)(?: just| has)? (?:swallowed|ingested)',
    'accidentally drank|overdos(?:e|ed|ing)|poisoned|poison control',
    `(?:took|taken|swallowed) (?:too many|all (?:of )?(?:my|the)|a (?:whole )?bottle of)(?: \\w+)? (?:pills|tablets)`,
  ],
  selfHarm: [
    'suicid\\w+|self ?harm\\w*|(?:kill|killing|unalive) my ?self|(?:end|ending|take|taking) my(?: own)? life',
    `(?:want|wanna|going|gonna|urges?|about|of|feel like|been|keep)(?: to)? (?:hurt|harm|cut)(?:ing|ting)? my ?self`,
    '(?:want to|wanna) (?:die|be dead)|end(?:ing)? it all|better off dead|wish i (?:was|were) dead',
    `(?:dont|do not|no longer) (?:want to|wanna) (?:live(?! with| in)|be alive|exist|be here anymore)`,
    '(?:no reason to|no point in|no point|not worth) (?:live|living)',
  ],
  emergencyCall: ['(?:call|calling|dial|ring) (?:911|999|112|000)|ambulance'],
};

/** Each pair is an emergency when the message has both parts. */
export const EMERGENCY_COMBINATIONS = [
  [
    anyOf('fever\\w*|chills|(?:high|a) temp(?:erature)?|temp(?:erature)? (?:of|is) \\d+'),
    anyOf(
      'spread\\w*|streak\\w*|rash|blistering|peeling off|stiff neck|(?:redness|red area) (?:is|keeps) \\w+ing',
    ),
  ],
  [
    anyOf('hives|stung|(?:bee|wasp|hornet) sting|allergic reaction'),
    anyOf('dizzy|light ?headed|vomit\\w*|throwing up'),
  ],
];
