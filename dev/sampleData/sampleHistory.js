const ROUTINE_ANALYSIS = {
  confidence: 'medium',
  seeProfessional: false,
  professionalReason: 'If it keeps growing, becomes very painful or returns often.',
  notSkin: false,
};

/** An analysis for each severity. */
export const SAMPLE_ANALYSES = {
  mild: {
    ...ROUTINE_ANALYSIS,
    bumpType: 'Inflamed papule',
    severity: 'mild',
    summary:
      'A small raised spot with slight redness and no visible head. These often settle by themselves.',
    causes: ['A pore blocked by oil and dead skin cells.'],
    triggers: ['Friction', 'Stress', 'Heavy creams'],
    healingTimeline: 'Often flattens within 3 to 7 days. A faint mark can stay for a few weeks.',
    productSuggestions: [
      {
        category: 'salicylic acid cleanser',
        keyIngredient: 'salicylic acid',
        reason: 'Helps keep pores clear.',
        usageTip: 'Use once a day, then moisturize.',
      },
    ],
  },
  moderate: {
    ...ROUTINE_ANALYSIS,
    bumpType: 'Ingrown hair',
    severity: 'moderate',
    summary: 'A firm, tender-looking bump around a hair follicle, with redness close to it.',
    causes: ['A hair that curled back into the skin after shaving.'],
    triggers: ['Close shaving', 'Tight clothing'],
    healingTimeline: 'Usually settles in 1 to 2 weeks once the hair grows out.',
    productSuggestions: [],
  },
  severe: {
    ...ROUTINE_ANALYSIS,
    bumpType: 'Nodule',
    severity: 'severe',
    summary: 'A large, swollen bump that looks deep in the skin.',
    causes: ['Inflammation deep in a blocked follicle.'],
    triggers: ['Squeezing', 'Hormonal changes'],
    healingTimeline: 'Can take several weeks, and may leave a mark.',
    seeProfessional: true,
    professionalReason: 'A deep bump like this can scar, and a professional can treat it.',
    productSuggestions: [],
  },
};

/** The history that the dev menu loads; see `seedHistory` for the format. */
export const SAMPLE_HISTORY = {
  bumps: [
    {
      label: 'Chin',
      bodyArea: 'face',
      scans: [
        {
          daysAgo: 21,
          severity: 'moderate',
          photo: 'light_week_1',
          analysis: { bumpType: 'Papule' },
        },
        { daysAgo: 14, severity: 'severe', photo: 'light_week_2', note: 'Sore to the touch.' },
        {
          daysAgo: 7,
          severity: 'moderate',
          photo: 'light_week_3',
          analysis: { ...SAMPLE_ANALYSES.mild, severity: 'moderate' },
        },
        { daysAgo: 0, severity: 'mild', photo: 'light_week_4' },
      ],
    },
    {
      label: 'Left shin',
      bodyArea: 'leg',
      scans: [{ daysAgo: 4, severity: 'moderate', photo: 'dark_week_1' }],
    },
  ],
};
