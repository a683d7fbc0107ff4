// Model output before the safety rules. The text is sample content and describes no real photo.

const mild = {
  bumpType: 'Inflamed papule',
  confidence: 'high',
  severity: 'mild',
  summary:
    'A small, raised bump with a little redness and no visible head. It looks like a common inflamed pimple.',
  causes: [
    'A pore clogged with oil and dead skin cells.',
    'Ordinary skin bacteria irritating the blocked pore.',
  ],
  triggers: ['Stress', 'Hormones', 'Touching your face', 'Heavy creams'],
  healingTimeline:
    'Bumps like this usually flatten in 3 to 7 days. A faint mark can take a few more weeks to fade.',
  seeProfessional: false,
  professionalReason: 'Worth a visit if it hasn’t improved in 6 to 8 weeks, or if it leaves scars.',
  productSuggestions: [
    {
      category: 'salicylic acid cleanser',
      keyIngredient: 'salicylic acid',
      reason: 'Helps clear oil and dead skin from pores.',
      usageTip: 'Use once a day, then moisturize.',
    },
    {
      category: 'oil-free moisturizer',
      keyIngredient: 'niacinamide',
      reason: 'Calms the skin without clogging pores.',
      usageTip: 'Apply morning and evening to slightly damp skin.',
    },
  ],
  notSkin: false,
};

const moderate = {
  bumpType: 'Ingrown hair',
  confidence: 'medium',
  severity: 'moderate',
  summary:
    'A swollen bump with what may be a hair curled under the surface. It looks like an irritated ingrown hair.',
  causes: [
    'A shaved or waxed hair curling back into the skin.',
    'Dead skin covering the opening of the follicle.',
  ],
  triggers: ['Close shaving', 'Waxing', 'Tight clothing', 'Dull razors'],
  healingTimeline: 'Most settle in 1 to 2 weeks if you pause shaving and leave the area alone.',
  seeProfessional: false,
  professionalReason: 'Worth a visit if it is still sore after 2 weeks or keeps coming back.',
  productSuggestions: [
    {
      category: 'leave-on exfoliant',
      keyIngredient: 'glycolic acid',
      reason: 'Loosens the dead skin that traps the hair.',
      usageTip: 'Start with every other evening, and skip broken skin.',
    },
    {
      category: 'shaving gel',
      keyIngredient: 'aloe vera',
      reason: 'Reduces friction when you shave again.',
      usageTip: 'Leave it on for a minute and use light strokes.',
    },
  ],
  notSkin: false,
};

const severe = {
  bumpType: 'Boil',
  confidence: 'medium',
  severity: 'severe',
  summary:
    'A large, tense, swollen lump with a pale center. It looks like a boil, an infection deep in a hair follicle.',
  causes: [
    'Bacteria entering a hair follicle or a small cut.',
    'Rubbing that damages the surface of the skin.',
  ],
  triggers: ['Friction', 'Sweat', 'Shaving', 'Shared towels'],
  healingTimeline: 'Boils often take 2 to 3 weeks to heal, and larger ones may need treatment.',
  seeProfessional: true,
  professionalReason:
    'A lump this large and swollen may be infected. Have a doctor look at it in the next day or two, and don’t squeeze it.',
  productSuggestions: [
    {
      category: 'gentle cleanser',
      keyIngredient: 'glycerin',
      reason: 'Keeps the area clean without stinging.',
      usageTip: 'Wash with your fingertips and pat dry with a clean towel.',
    },
  ],
  notSkin: false,
};

const bleeding = {
  ...mild,
  bumpType: 'Picked pimple',
  confidence: 'medium',
  severity: 'moderate',
  summary:
    'A swollen bump with some bleeding at its center, as if it has been picked or scratched.',
  productSuggestions: [
    {
      category: 'hydrocolloid patch',
      keyIngredient: 'hydrocolloid',
      reason: 'Protects the spot while it heals.',
      usageTip: 'Put it on clean, dry skin and replace it daily.',
    },
  ],
};

// The referral, the timeline and the product are wrong on purpose: the safety rules correct them.
const mole = {
  ...mild,
  bumpType: 'Mole',
  confidence: 'medium',
  summary: 'A small, round, brown spot that is slightly raised. It looks like a mole.',
  causes: ['A cluster of the cells that give skin its color.'],
  triggers: ['Sun exposure', 'Family history'],
};

const lowConfidence = {
  ...mild,
  bumpType: 'Can’t tell',
  confidence: 'low',
  summary:
    'There seems to be a small raised area, but the photo is too blurry to say what it is. Try again closer, in daylight.',
  causes: [],
  triggers: [],
  healingTimeline: 'There isn’t enough detail in this photo to estimate a timeline.',
  professionalReason: 'Worth a visit if it worries you or is still there in a few weeks.',
  productSuggestions: [],
};

const notSkin = {
  ...lowConfidence,
  bumpType: '',
  summary: '',
  healingTimeline: '',
  professionalReason: '',
  notSkin: true,
};

export const ANALYSIS_FIXTURES = { mild, moderate, severe, bleeding, mole, lowConfidence, notSkin };
