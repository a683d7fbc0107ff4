import { PRODUCT_CATALOG } from './productCatalog.js';
import { createTermFinder, defineNames, normalizeText } from './termMatching.js';

const BRANDS = defineNames(`
  acnecide, acnefree, aderma, aesop, amlactin, anua, aquaphor, aveeno, avene, aveda, band ?aids?,
  banana boat, beauty of joseon, benadryl, benzac, bepanthen, betadine, bio oil, bioderma, biore,
  blistex, burts bees, byoma, canesten, carmex, caudalie, cera ?ve, cetaphil, cetraben, cicalfate,
  cicaplast, clarins, claritin, clean n clear, clearasil, clinique, compeed, compound w, coppertone,
  cortizone, cos ?rx, curel, curology, dermalogica, dettol, diprobase, doublebase, dr jart,
  dr dennis gross, drunk elephant, ducray, e45, effaclar, elastoplast, elemis, elta ?md, epaderm,
  estee lauder, eucerin, face reality, fenty, first aid beauty, freederm, garnier, germolene,
  gillette, glossier, glow recipe, gold bond, good molecules, hada labo, head (?:and )?shoulders shampoo,
 
  hero cosmetics, hibiclens, hibiscrub, inkey list, innisfree, isdin, jergens, johnsons, kiehls,
  klairs, l ?oreal, la mer, lamisil, lancome, laneige, lipikar, lotrimin, lubriderm, mario badescu,
  mederma, medicube, medik8, mighty patch(?:es)?, murad, mustela,
  naturium, neosporin, neostrata, neutrogena,
  nexcare, nivea, nizoral, no7, noxzema, obagi, oilatum, olay, pan ?oxyl, paulas choice,
  peter thomas roth, pixi, polysporin, proactiv, purito, q tips?, roche ?posay, savlon, sebamed,
  selsun, shiseido, sk ii, skin ?ceuticals, skinfix, some by mi, st ives, starface, stridex,
  sudocrem, sunday riley, supergoop, tatcha, tend skin, thayers, toleriane, tylenol, advil, uriage,
  vanicream, vaseline, veet, vichy, weleda, zapzyt, zitsticka, zyrtec,
  amazon, cvs, ebay, iherb, sephora, superdrug, ulta, walgreens, walmart`);

const findListedBrands = createTermFinder({ patterns: [BRANDS] });

// These brands are also ordinary words, so their capitals must match.
const CAPITALIZED_BRANDS =
  /\b(?:[Tt]he Ordinary|THE ORDINARY|Clean (?:&|and) Clear|Head and Shoulders|[Hh]ead ?& ?[Ss]houlders|Dove|Oxy|OXY|Versed|RoC|Pond['’]s)\b|(?<=[a-z,] )(?:Simple|Boots|Target|Origins|Fresh|Bliss|Hero|Bubble)\b/g;

const TRADEMARKED_NAME = /[\p{L}\d]{1,30}(?= ?[®™])/gu;

/** Returns the normalized names of the known brands, shops and trademarks in `text`. */
export function findBrands(text) {
  const names = [CAPITALIZED_BRANDS, TRADEMARKED_NAME].flatMap(
    (pattern) => text.match(pattern) ?? [],
  );
  return [...findListedBrands(normalizeText(text)), ...names.map(normalizeText)];
}

const PROPER_NOUN_PATTERNS = [
  /\b[A-Z][a-z]{2,}[A-Z][A-Za-z]+\b/g, // An inner capital: "DermaZorp".
  /(?<=\b(?:\p{Ll}+,?|Try|Buy|The) )\p{Lu}\p{Ll}{2,}/gu, // A capital inside a sentence.
  /(?<=\b(?:Use|Apply|Choose|Get|Grab|Pick|Consider|Add) )\p{Lu}\p{Ll}{2,}(?=['’]s| \p{Ll}{2})/gu,
  // The subject of an endorsement, unless it is a gerund or a participle: "Shaving is a good option".
  /\p{Lu}\p{Ll}{2,}(?<!ing|ed)(?= is (?:an?|the|one|another)(?: \w+){1,2} (?:option|choice|pick)\b)/gu,
  /\p{Lu}\p{Ll}{2,}(?= is (?:an?|the|one|another)(?: \w+){0,2} brand\b)/gu,
  /\p{Lu}\p{Ll}{2,}(?=['’]s (?:\w+ )?(?:cleanser|wash|cream|lotion|gel|serum|pads|patches|version)\b)/gu,
  /\p{Lu}\p{Ll}{2,}(?= (?:sells|brand|(?:makes|has|offers) (?:one|an? \w+ (?:one|version|option))))/gu,
];

const removePluralSuffix = (word) => word.replace(/(?:(?<=ch|sh)e)?s$/, '');

const GENERIC_NAMES = new Set(
  normalizeText(
    `${Object.entries(PRODUCT_CATALOG).flat(2).join(' ')} vitamin epsom retinol tea witch shea
    centella staph staphylococcus cutibacterium propionibacterium malassezia demodex candida
    monday tuesday wednesday thursday friday saturday sunday january february march april may june
    july august september october november december summer winter any every whichever another same
    lightweight light simple once twice consistency patience prevention europe european korean dead sea
    acne rosacea eczema keratosis pilaris milia folliculitis manuka
    this that either neither each one both there here what which less water soap cream foam liquid
    balm powder spray stick toner cotton honey ice jelly petroleum sulphur moisturiser formula
    product version strength free based morning evening night bedtime daily weekly mild plain
    lukewarm chemical physical generic store drugstore baby child children men women`,
  )
    .split(' ')
    .map(removePluralSuffix),
);

/** Whether text about a product has a proper noun that is probably a brand missing from the list. */
export function hasUnlistedBrand(text) {
  return PROPER_NOUN_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []).some(
    (name) => !GENERIC_NAMES.has(removePluralSuffix(normalizeText(name))),
  );
}
