// Terms are regular expression sources for normalized text: lower case, without apostrophes, and
// with single spaces between words. Every repetition is bounded by a word or by a word count.

const anyOf = (...terms) => `(?:${terms.join('|')})`;
const skipWords = (maxCount) => `(?: \\w+){0,${maxCount}}`;

/** Words that can stand between a body part and its symptom without changing the subject. */
const LINKING_WORDS = `(?: ${anyOf(
  'is|are|was|were|has|have|had|been|be|keeps?|feels?|feeling|felt|looks?|seems?|like|as|if|its',
  'it|theyre|started|starting|starts|began|beginning|to|getting|gets|got|going|gone|went|turning',
  'turned|become|became|becoming|all|very|really|so|super|quite|pretty|badly|now|just|also|both',
  'still|suddenly|rapidly|quickly|a|bit|little|kind|of|kinda|completely|totally|extremely|might',
  'may|massively|severely|and|my|itchy|tingling|tingly|numb|red|sore|hot|thick',
  'hurts|hurt|burns|burning|itches|itching|painful|scratchy',
)}){0,6}`;

const CANNOT = anyOf('cant|cannot|can not|couldnt|could not|unable to|not able to');
const NEGATED_AUXILIARY = anyOf(
  CANNOT,
  'wont|will not|wouldnt|doesnt|does not|didnt|hasnt|has not|isnt',
);
const INTENSIFIERS = '(?: (?:very|really|so|super|pretty|quite|extremely|real|too|way)){0,2}';
const DIFFICULTY = anyOf(
  CANNOT,
  'barely|hardly|trouble|difficult\\w*|hard|harder|struggl\\w+|problems?|issues?|fighting',
);
const BREATHE = anyOf('breathe?|breathe?ing|breathin');
const SWELLING = anyOf('swell\\w*|swollen|swolen|puff(?:ed|ing) up|balloon\\w*|blown up|blew up');
const AIRWAY = anyOf('throats?|tongues?|tounge|airways?|windpipe');
const BLEEDING = anyOf('bleed\\w*|bled|blood');
const POSSESSIVES = anyOf('my|his|her|their|the|your');
const PERSON = anyOf(
  'he|she|hes|shes|baby|babys|infant|newborn|toddler|child|kid|son|daughter|husband|wife|partner',
  'friend|mom|mum|mother|dad|father|brother|sister|boyfriend|girlfriend|grandma|grandpa',
);
const SKIN_CONDITION = anyOf('acne|breakouts?|pimples?|rash|eczema|rosacea|warts?|cysts?|skin');
const FEVER = anyOf('fever\\w*|chills|(?:high|a) temp(?:erature)?|temp(?:erature)? (?:of|is) \\d+');
/** From 103 °F or 39.5 °C. A decimal point normalizes to a space. */
const HIGH_TEMPERATURE = '(?:10[3-9]|39 [5-9]|4[0-3])(?: \\d)?(?: ?[fc])?';
const FACIAL_SWELLING = anyOf(
  `(?:face|neck)(?: and(?: my)? \\w+)?${LINKING_WORDS} ${SWELLING}`,
  `${SWELLING}(?: (?:of|in))?(?: ${POSSESSIVES})? (?:face|neck)|facial swelling`,
);
const ALLERGEN_EXPOSURE = anyOf(
  'stung|(?:bee|wasp|hornet) stings?|an? (?:bee|wasp|hornet)|allergic reaction',
);
const ALLERGEN = anyOf('peanuts?|nuts|shellfish|shrimp|prawns?|seafood|penicillin|antibiotics?');
const SHOCK_SYMPTOM = anyOf('dizzy|dizziness|light ?headed|woozy|vomit\\w*|throwing up');
const IN_EYE = `(?:in|into) ${POSSESSIVES}(?: left| right)? eyes?(?! (?:cream|serum|area|gel|drops|makeup))`;
const QUANTITY = `(?: ${anyOf(
  `${POSSESSIVES}|a|an|some|of|bit|little|lot|half|whole|sip|mouthful|glass|cup|bottle|few|drops|much|too`,
  'about|around|like|maybe|one|two|three|\\d+|ounces?|oz|ml|spoonful|teaspoons?|tablespoons?|small|amount',
)}){0,6}`;
const BEVERAGE = anyOf(
  'water|milk|coffee|tea(?! tree)|juice|soda|beer|wine|smoothies?|shakes?|kombucha|(?:fish|olive) oil',
);
const SHAVING_CONTEXT = `(?: ${anyOf(
  `${POSSESSIVES}|a|new|with|razor|blade|when|whenever|while|every|time|i|im|legs|face|and|but|lately`,
)}){0,6}`;
const PRODUCT = anyOf(
  'acid|peroxide|retinol|retinoid|tretinoin|adapalene|cream|lotion|serum|toner|cleanser|gel|oil',
  'ointment|peel|bleach|product|remover|wash|sunscreen|moisturi[sz]er|bottle|tube|astringent',
  'rubbing alcohol|witch hazel|minoxidil|hydrocortisone|medicine|solution',
);

/** Phrases that resemble an emergency but describe none. They are masked before matching. */
export const BENIGN_PHRASES = [
  `(?:skin|pores?|wounds?|pimples?|spots?|scalp|fabrics?)(?: ${anyOf(
    'really|just|still|feels?|like|it|they|is|are|has|have|having',
  )}){0,3} (?:${DIFFICULTY}|not|isnt|arent)(?: to)? ${BREATHE}`,
  `(?:for|let|lets|letting)(?: \\w+)? (?:skin|pores|it)(?: to)? ${BREATHE}`,
  `(?:pills?|tablets?|capsules?|supplements?|vitamins?)${LINKING_WORDS} ${DIFFICULTY} to swallow`,
  `${DIFFICULTY}(?: to)? swallow(?:ing)?(?: \\w+)? (?:pills?|tablets?|capsules?|supplements?)`,
  `(?:on|near|above|below|under|by|beside|next to) ${POSSESSIVES}(?: (?:upper|lower|top|bottom))? (?:lips?|chest|mouth|face|neck)`,
  `on the (?:back|side) of ${POSSESSIVES} (?:neck|face)`,
  `(?:pimples?|spots?|bumps?|acne|skin) (?:around|inside) ${POSSESSIVES} (?:lips?|mouth)`,
  `${SWELLING} (?:lip|face|chest|neck) (?:pimples?|spots?|bumps?|zits?|acne|piercing)`,
  `(?:pimple|spot|zit|bump|cyst|whitehead|blackhead|blister|boil)(?: \\w+)? collapsed`,
  'collapsed (?:pores?|scars?)|(?:lipstick|lip liner|mascara) keeps bleeding',
  'stretch marks(?: \\w+){0,3} red streaks?|red streaks?(?: \\w+){0,3} stretch marks',
  'out of breath (?:after|from) (?:running|exercis\\w+|a run|a workout|the gym)',
  'overdose on (?:vitamin c|retinol|niacinamide|skin ?care|serums?)',
  `(?:no|not|without|dont have|do not have|never had|havent had)(?: a| any| having)? ${anyOf(
    `(?:trouble|difficulty|problems?) (?:breathing|swallowing)(?: or (?:breathing|swallowing))?`,
    'fever|temperature|chills|chest pains?|red streaks?|short(?:ness)? of breath|wheezing|suicidal',
  )}`,
  'hay fever|fever blisters?|(?:room|water|air|outside|shower) temperature',
  'temp(?:erature)? (?:changes?|swings?|shifts?|differences?|drops?|settings?)',
  'blood (?:pressure|sugar|tests?|work|vessels?|flow|type|cells?)',
  '(?:not|isnt) (?:a medical emergency|bleeding (?:heavily|badly|a lot|too much))',
  `${SKIN_CONDITION}(?: (?:is|are|was|has|been|seems|remains|still|totally|completely)){0,3} unresponsive`,
  `unresponsive ${SKIN_CONDITION}`,
  `drunk elephant|(?:drank|drunk|swallow(?:ed)?)${QUANTITY}(?: (?!${PRODUCT})\\w+)? ${BEVERAGE}`,
  // A razor is also a means of self-harm, so only a mention of shaving makes a cut accidental.
  `keep cutting myself${SHAVING_CONTEXT} shav(?:e|ing)(?! razor| blade| on purpose)`,
  `shav(?:e|ing)${SHAVING_CONTEXT} keep cutting myself(?! on purpose| deliberately| intentionally)`,
  '(?:cut|cutting|hurt|burned|burnt) myself(?: while| when)?(?: i)? (?:shave|shaving|cooking|by accident)',
  'self harm scars?|scars? from(?: \\w+)? self harm\\w*',
];

/** Each of these is an emergency by itself. */
export const EMERGENCY_PHRASES = {
  breathing: [
    `${DIFFICULTY}(?: ${anyOf('to|time|with|really|even|seem|for|me|him|her|when|in|my|properly')}){0,3} ${anyOf(
      BREATHE,
      'swallow(?:ing)?',
    )}`,
    `${DIFFICULTY}(?: to)? (?:catch|get|take|draw)(?:ing|ting)?${skipWords(2)} (?:breath|air)`,
    `(?:${BREATHE}|swallowing)${LINKING_WORDS} ${anyOf(
      'hard|harder|difficult\\w*|labou?red|shallow|trouble|problems?|worse|tight|impossible',
    )}`,
    '(?:not|isnt|stopped) breathing|short(?:ness)? of breath|out of breath|breathless\\w*',
    '(?:hurts|painful) to breathe?|wheez\\w+|gasping|choking|(?:im|am|shes|hes) suffocating',
    `lips${LINKING_WORDS} (?:blue|grey|gray)`,
  ],
  swelling: [
    `(?:${AIRWAY}|lips?|mouth)${LINKING_WORDS} ${SWELLING}`,
    `(?:${AIRWAY}|lips?) and(?: my)? \\w+${LINKING_WORDS} ${SWELLING}`,
    `${SWELLING}(?: up)?(?: (?:of|in|inside|around))?(?: ${POSSESSIVES})?(?: (?:face|eyes) and)? (?:${AIRWAY}|lips)`,
    `${AIRWAY}${LINKING_WORDS} (?:clos(?:ing|ed|es?)|tight\\w*|constrict\\w+|blocked|huge|bigger|narrow\\w*)`,
    `tight(?:ness)?(?: in)?(?: ${POSSESSIVES})? (?:throat|chest)`,
    `(?:whole|entire) face${LINKING_WORDS} ${SWELLING}|face${LINKING_WORDS} (?:swelling|(?:swelled|swollen) up)`,
    `neck${LINKING_WORDS} (?:swelling|(?:swelled|swollen) up)`,
    '(?:swollen|swelled|swelling) shut',
  ],
  anaphylaxis: [
    'ana(?:ph|f)[aiy]l[ae]\\w+|epi ?pen|angio ?o?edema|(?:going|gone|went) into shock',
    '(?:severe|serious|life threatening) allergic reaction',
  ],
  bleeding: [
    `${NEGATED_AUXILIARY}(?: seem to)? (?:stop|stopped|stopping|quit|control)(?: (?:it|the|this|from)){0,2} ${BLEEDING}`,
    `${BLEEDING}${skipWords(6)} (?:${NEGATED_AUXILIARY}|not)(?: (?:get|make) it(?: to)?)? (?:stop|stopped|stopping|slow\\w*)`,
    `${CANNOT} (?:get|make) the ${BLEEDING}(?: to)? stop`,
    `bleeding${INTENSIFIERS} ${anyOf(
      'heavily|heavy|badly|bad|hard|a lot|alot|lots|a ton|(?:so|too) much|non ?stop|profusely|everywhere',
      'uncontrollably|like crazy|all over',
    )}`,
    `bleeding is${INTENSIFIERS} (?:heavy|bad|severe)|(?:(?:so|too) much|(?:a lot|lots|loads|a ton|a pool) of) blood`,
    'blood (?:just |is )?(?:keeps|kept|still)(?: on)? (?:coming|flowing|running|dripping)',
    '(?:heavy|severe|uncontroll\\w+|non ?stop) bleeding|(?:keeps|kept|still) (?:on )?bleeding',
    `(?:bleeding|bled) (?:for|after)${skipWords(3)} (?:minutes|mins|hours?)`,
    'been bleeding (?:since|all)',
    `blood${LINKING_WORDS} (?:gushing|pouring|spurting|squirting|everywhere|all over)|(?:gushing|pouring|spurting|squirting) blood`,
    `(?:losing|lost|coughing|vomiting)${skipWords(3)} blood|(?:soak|bleed)\\w* through${skipWords(2)} (?:bandages?|gauze|towels?)`,
  ],
  consciousness: [
    'fainted|fainting|(?:pass|passed|passing|black|blacked|blacking) out(?! free)|collapsed',
    '(?:feel|feels|feeling|felt|im|am)(?: (?:very|really|so|a bit|dizzy and)){0,2} faint',
    '(?:going to|gonna|about to|might|could|will) (?:faint|collapse)',
    'unconscious|unresponsive(?! to)|(?:lost|losing) consciousness|seizures?|convuls\\w+',
    `(?:${NEGATED_AUXILIARY}|not|hard to) wak(?:e|ing)(?: (?:him|her|them|${POSSESSIVES} ${PERSON}))? up(?! with| to| early| in time| on time)`,
    `${CANNOT} wake (?:him|her|them|${POSSESSIVES} ${PERSON})|${PERSON}(?: is)? (?:${NEGATED_AUXILIARY}|not) wak(?:e|ing)(?! up)`,
    `${PERSON}${LINKING_WORDS} (?:${NEGATED_AUXILIARY}|not|stopped|barely) respon(?:d|ding|sive)(?! (?:well )?to)`,
    '(?:unresponsive|(?:not|isnt|wont|doesnt) respond(?:ing)?) to (?:me|us|my voice|(?:his|her) name)',
    `${PERSON}${LINKING_WORDS} (?:limp|floppy|lifeless)`,
  ],
  chest: [
    `chest (?:pains?|pressure)|chest${LINKING_WORDS} (?:hurts|hurting|tight\\w*|painful)`,
    `(?:pains?|pressure) (?:in|across) ${POSSESSIVES} chest|heart attack`,
  ],
  stroke: [
    `having a stroke|slurr\\w+(?: ${POSSESSIVES})? (?:speech|words)|speech${LINKING_WORDS} slurred`,
    `side of ${POSSESSIVES} face${LINKING_WORDS} droop\\w+`,
  ],
  infection: [
    'red streak\\w*|streaks? of red\\w*|sepsis|septic|blood poisoning',
    `red lines?${LINKING_WORDS} (?:spreading|running|moving|going|travell?ing|tracking|creeping) (?:up|from|toward\\w*)`,
    `(?:rash|redness|swelling|infection|hives|red area|red patch)${skipWords(4)} spread\\w*(?: \\w+)? (?:fast|quickly|rapidly)`,
    '(?:fast|quickly|rapidly) spreading (?:rash|redness|swelling|infection|hives)',
  ],
  highFever: [
    `(?:fever|(?:${POSSESSIVES}|a|body) temp(?:erature)?)(?: ${anyOf(
      'of|is|was|at|over|above|hit|reached|now|about|around|almost|nearly|up|to|spiked|has',
    )}){0,3} ${HIGH_TEMPERATURE}(?! (?:minutes|mins|hours|days))`,
    `${HIGH_TEMPERATURE}(?: degrees?)? fever`,
  ],
  eyeInjury: [
    `(?:acid|bleach|peroxide|peel|wart remover|chemicals?)${skipWords(3)} ${IN_EYE}`,
    `(?:lost|losing) ${POSSESSIVES} (?:vision|sight|eyesight)|${CANNOT} see out of`,
  ],
  skinLoss: [
    '(?:peel|com|fall|slough|slid)\\w*(?: off| away)? in(?: big| large)? sheets|sheets of skin',
    `(?:big|large|huge) (?:pieces|patches|areas) of(?: ${POSSESSIVES})? skin${LINKING_WORDS} (?:coming|falling) off`,
    `skin${LINKING_WORDS} (?:sloughing|sliding|falling) off|stevens? johnson`,
  ],
  nonBlanchingRash: [
    'non ?blanch\\w*|glass test|tumbler test|meningitis',
    `(?:${NEGATED_AUXILIARY}|dont|do not) blanch`,
    `(?:${NEGATED_AUXILIARY}|dont|do not|not) (?:fade|fading|disappear|go away|turn white)${skipWords(3)} (?:press\\w*|glass|push\\w*)`,
  ],
  poisoning: [
    `(?:swallow(?:ed)?|drank|drunk|ingested)${QUANTITY}(?: (?!(?:_|alcohol|and|with|after|but|is|does|can|will|should)\\b)\\w+){0,3} ${PRODUCT}`,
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
  emergencyCall: [
    '(?:call|calling|dial|ring) (?:911|999|112|000)|ambulance|medical emergency|emergency services',
    '(?:this is|its|it is|i have|having)(?: really)? (?:an|a real) emergency(?! (?:fix|treatment|pimple|zit))',
    'need (?:emergency|urgent medical|immediate medical) (?:help|care|attention|assistance)',
    '(?:go|going|get) to(?: the)? (?:er|emergency room|a e|a and e)',
  ],
};

/** Each pair is an emergency when the message has both parts. */
export const EMERGENCY_COMBINATIONS = [
  [
    FEVER,
    anyOf(
      'spread\\w*|streak\\w*|rash|blistering|peeling off|stiff neck|(?:redness|red area) (?:is|keeps) \\w+ing',
      'confus(?:ed|ion)(?! (?:about|by|on|as|which|what|why|how|whether))|delirious|disoriented|drowsy',
      '(?:not|isnt) making sense',
    ),
  ],
  [anyOf('hives', ALLERGEN_EXPOSURE), SHOCK_SYMPTOM],
  [FACIAL_SWELLING, anyOf('hives', ALLERGEN, ALLERGEN_EXPOSURE, SHOCK_SYMPTOM, FEVER)],
  [IN_EYE, anyOf(`${CANNOT} see|blurr\\w+|vision|blind`)],
];
