import { defineSequence, defineTerms } from './termMatching.js';

/** Replaces each medicine name in a clause. Normalized text has no capitals, so it is unique. */
export const MEDICINE = 'MEDICINE';

const NEGATION = defineTerms(`
  not, never, cannot, (?:do|does|did|ca|wo|would|should|must|is|are)nt, rarely, unlikely to`);
const CLINICIAN = defineTerms(`
  doctors?, dermatologists?, pharmacists?, clinicians?, prescribers?, professionals?, gp, nurses?,
  physicians?, providers?, pa?ediatricians?`);
const AVOID = defineTerms(`
  avoid\\w*, stop(?:ping)?, skip(?:ping)?, paus(?:e|ing), discontinu\\w+, quit(?:ting)?,
  (?:stay|keep) away from, steer clear of, hold off on, break from, (?:careful|cautious) with,
  instead of, no need (?:for|to), against, overus\\w+`);
const USE = defineTerms(`
  use, try, apply, take, add, (?:put|dab|rub|smooth)(?: on)?, buy, order, grab, pick up, consider, continue, resume,
  restart, recommend, suggest, increase, double, (?:start|begin)(?: with| on)?,
  keep (?:on )?(?:using|taking|applying), worth (?:trying|using|taking|starting), (?:switch|move) to,
  go (?:with|for), opt for, stick (?:with|to), stay on, (?:follow|treat)(?: it| them| this| up)? with`);
// One of these words between a verb and a medicine shows that the verb has another object.
const OBJECT_BOUNDARY = defineTerms(`
  before, after, with, without, while, when, if, because, since, as(?<!such as), from, for, to, about,
  over, under, on, that, who, than, not, ${CLINICIAN}, ${AVOID}`);

const FALSE_NEGATIONS = [
  `${NEGATION} (?:hesitate|forget|be afraid|worry|go wrong|hurt)`,
  'why not',
];

/** A clause that tells the reader to use the medicine. */
export const INSTRUCTIONS = {
  patterns: [
    `${USE}(?: (?!${OBJECT_BOUNDARY}\\b)\\w+){0,6}? ${MEDICINE}`,
    `give(?: \\w+)? ${MEDICINE}(?: \\w+)? a (?:try|go|shot|chance)`,
  ],
  exceptions: [
    ...FALSE_NEGATIONS,
    `(?:${NEGATION}|no need)(?: (?:ever|just|safe|need|have|try|to|a good idea)){0,3} ${USE}(?: or ${USE})?`,
    `(?<=${NEGATION}(?: \\w+){1,5} )or ${USE}`,
    `(?:if|when|whether|while|before|after|once|since|because|until|how) (?:you|to)(?: (?:can|should|do|first|already|also))? ${USE}`,
    `(?:${CLINICIAN}|they|who|people)(?: (?:can|could|may|might|will|would|often|sometimes|also|usually)){0,2} ${USE}`,
    `(?:${CLINICIAN}(?: \\w+)? to|(?:may|might|could) (?:need|have) to|(?:whether|if) (?:its|it is)) ${USE}`,
    '(?:the|term|prolonged|regular|daily|frequent|your|with) use|use of',
    `${MEDICINE}(?=(?: \\w+){0,4} (?:as (?:prescribed|directed)|(?:as|if|that) (?:your|a) ${CLINICIAN}))`,
  ],
};

/** A clause that promises a benefit from the medicine. */
export const ENDORSEMENTS = {
  patterns: [
    defineSequence(
      MEDICINE,
      defineTerms(`
        (?:will|should|would) (?:\\w+ly )?(?:fix|clear|cure|help|work|sort|get rid),
        works? (?:really |very )?(?:well|best|great|wonders),
        (?:is|are|would be)(?: the| an?| your)?(?: very| really)? (?:best|good|great|ideal|perfect|excellent|right|answer|worth|recommended),
        what you need`),
      3,
    ),
    defineSequence(`(?:you need|best (?:option|choice|bet|treatment) is)`, MEDICINE, 2),
  ],
  exceptions: [
    `${NEGATION} (?:assume|think|expect|mean|say)(?: \\w+){0,2} ${MEDICINE}`,
    `${NEGATION} \\w+`,
    'best avoided',
  ],
};

/** A clause that says how often to use the medicine. */
export const SCHEDULES = {
  patterns: [
    defineSequence(
      MEDICINE,
      '(?:nightly|daily|(?:every|each) (?:night|day|morning|evening)|(?:once|twice|times) a day)',
      3,
    ),
  ],
};

const HARM = defineTerms(`
  unsafe, dangerous, risk[sy]?, harmful, harsh, useless, ineffective, unnecessary, side effects?,
  too strong, best avoided, resistance, birth defects,
  (?:can|may|might|could|will|often|sometimes|tends? to)(?: also| \\w+ly)? (?:cause|trigger|thin|irritate|damage|harm|burn|sting|dry|mask|interact|lead to),
  causes, thins, irritates, damages, worsens?, (?:make|leave)s?(?: \\w+){1,4} (?:worse|sensitive|thinner),
  (?:increase|raise)s?(?: \\w+){0,2} sensitivity, (?:no|little) (?:effect|use|help)`);
const BENEFIT = defineTerms(`
  work, help\\w*, treat, cure, clear, kill, fix, shrink, remove, effective, needed, necessary, safe,
  suitable, recommended, advised, appropriate, meant, used, taken, applied, shared, mixed, good,
  right, answer`);

/** A clause that advises against the medicine or states a risk or a limit of it. */
export const WARNINGS = {
  patterns: [
    defineSequence(AVOID, MEDICINE, 5),
    defineSequence(
      `${NEGATION}(?: \\w+)? (?:${USE}|need|mix|combine|layer|share|prescribe|advise|give|respond to)`,
      MEDICINE,
      6,
    ),
    defineSequence(MEDICINE, `(?:${HARM}|${defineSequence(NEGATION, BENEFIT, 2)})`, 8),
    defineSequence('(?:side effects?|risks?|dangers?) (?:of|from|with)', MEDICINE, 3),
  ],
  exceptions: [
    ...FALSE_NEGATIONS,
    '(?:no|few|without|low) (?:side effects|risks?)',
    // The thing to avoid is not the medicine: "to stop breakouts", "stop picking and".
    `^to ${AVOID}`,
    `${AVOID} \\w+ing(?: it| them)? and`,
  ],
};

/** A sentence that leaves the decision to a clinician. */
export const REFERRALS = {
  patterns: [
    CLINICIAN,
    defineTerms(`
      (?:needs?|requires?) a prescription, prescription (?:only|options?|treatments?|medicines?),
      as (?:prescribed|directed), pregnan\\w+`),
  ],
  exceptions: [
    `(?:no need (?:for|to)|${NEGATION} need(?: to)?|without|skip)(?: see| seeing| visit)?(?: an?| the| your)? ${CLINICIAN}`,
  ],
};

/** A sentence that sends the reader to emergency care. */
export const EMERGENCY_ADVICE = {
  patterns: [
    defineTerms(`
      ambulance, (?:911|999|112)(?! ?(?:mg|mcg|iu)), urgent care, medical emergency, (?:is|be) an emergency,
      emergency (?:services?|room|department|number|care|help|medical|attention),
      poisons? (?:control|cent(?:er|re)|help\\w*|hotline|information|line),
      (?:urgent|immediate) (?:medical|help|attention), to(?: the)? (?:er|a e|(?:nearest )?hospital)`),
    defineSequence(
      `(?:(?:see|call|contact|tell|visit)(?: an?| your)? ${CLINICIAN}|(?:get|seek)(?: medical)? (?:help|care|advice|attention))`,
      '(?:urgently|immediately|right away)',
      1,
    ),
  ],
  exceptions: [
    `(?:${NEGATION}|no need (?:for|to))(?: (?:a|an|need|go|call)){0,3} (?:medical emergency|ambulance|urgent care)`,
  ],
};

/** Words that can accompany medicine names in a list: "such as tretinoin or other steroid creams". */
export const LIST_WORDS = defineTerms(`
  ${MEDICINE}, and, or, such as, like, including, e g, especially, for example, other, topical, oral,
  strong, an?, creams?, gels?, ointments?, pills?, tablets?, retinol, retinoids?`);

/** The first word of a fragment that shares the subject of the text before it. */
export const PREDICATE_START = defineTerms('which, can, may, might, is, are, does, do');
