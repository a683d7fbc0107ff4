import { createTermFinder, defineNames, normalizeText } from './termMatching.js';

// A medicine counts if it needs a prescription in the US, the UK or the EU.

// International nonproprietary names share a stem per drug class.
const DRUG_CLASS_STEMS = defineNames(`
  \\w*tretinoin, \\w+arotene, \\w+cyclines?, \\w+m[iy]cin, \\w+cillins?, \\w+floxacin, \\w+oxacin,
  \\w+conazole, \\w+nidazole, \\w*c[iy]clovir, ce(?:f|ph)\\w+(?:in|ine|ime|one|il|ir|or), \\w+asone,
  \\w+(?:cin|nis|cort|met)olone, \\w*cortisone, \\w+onide, \\w+betasol, \\w+limus, \\w+[iu]mab,
  \\w+[ci]tinib, \\w+milast, \\w+asteride, \\w+ectin(?<!pectin|lectin)`);

const GENERIC_NAMES = defineNames(`
  acitretin, adapalene, azelaic acid, calcipotri(?:ol|ene), cantharidin, c[iy]closporine?,
  ciclopirox, clascoterone, co amoxiclav, co cyprindiol, co trimoxazole, crisaborole, cyproterone,
  dapsone, diclofenac, drospirenone, eflornithine, (?:5 )?fluorouracil, 5 fu, fusidic acid,
  griseofulvin, hydroquinone, hydroxyzine, imiquimod, metformin, methotrexate, minoxidil tablets?,
  mupirocin, oxymetazoline, brimonidine, permethrin, podofilox, podophyll\\w+, prednisone,
  retapamulin, retinoic acid, spironolactone, sulfacetamide, sulfamethoxazole, sulfadiazine,
  tapinarof, terbinafine, tirbanibulin, tranexamic acid tablets?, trimethoprim, nystatin,
  bacitracin, tret`);

const TRADE_NAMES = defineNames(`
  absorica, (?:ro)?accutane, acanya, aczone, aklief, aldactone, aldara, altreno, amzeeq, arazlo,
  atralin, augmentin, bactrim, bactroban, benzaclin, benzamycin, betnovate, botox, claravis, cleocin,
  dalacin, dermovate, differin, diflucan, doryx, duac, dupixent, efud[ei]x, elidel, elocon, epiduo,
  eucrisa, eumovate, finacea, fucibet, fucidin, humira, keflex, kenalog, metrogel, minocin, onexton,
  opzelura, oracea, protopic, retin ?a, rozex, seysara, skinoren, solodyn, soolantra, tazorac,
  tetralysal, treclin, tri luma, twyneo, valtrex, vibramycin, winlevi, zineryt, zovirax`);

const MEDICINE_CLASSES = defineNames(`
  anti ?biotics?, (?:cortico)?steroids?, oral (?:retinoid|antifungal|antiviral|contraceptive)s?,
  (?:antifungal|antiviral) (?:tablet|pill)s?, birth control, contraceptive pills?,
  immunosuppressants?, prescription, rx`);

const findMedicineTerms = createTermFinder({
  patterns: [DRUG_CLASS_STEMS, GENERIC_NAMES, TRADE_NAMES, MEDICINE_CLASSES],
  exceptions: [
    '(?:non|no|without(?: needing)?(?: an?)?)(?: doctors)? (?:prescription|rx)s?',
    '(?:(?:not|doesnt|dont|wont|never) (?:need|require)s?|no need for)(?: an?| any)?(?: doctors)? (?:prescription|rx)s?',
    '(?:prescription|rx)s? (?:(?:is|are) )?(?:(?:not|isnt|arent|never) (?:usually )?(?:needed|required|necessary)|unnecessary)',
    '(?:steroid|antibiotic|prescription) free',
    '(?:non|no|without) (?:steroid|antibiotic)s?',
  ],
});

/** Returns the normalized names and classes of prescription medicines in `text`. */
export function findPrescriptionMedicines(text) {
  return findMedicineTerms(normalizeText(text));
}
