const LONG_LABEL = 'Côté gauche de la mâchoire, près 👂 2027';
const LONG_NOTE = `${'Très sensible après le rasage 🪒, and it itches at night. '.repeat(9)}`.slice(
  0,
  500,
);
const LONG_BUMP_TYPE = 'Inflamed epidermoid cyst with surrounding folliculitis, café';

const createBump = (scans, fields) => ({ id: 'bump', label: 'Chin', scans, ...fields });
const createHistory = (scans, fields) => ({ bumps: [createBump(scans, fields)] });
const papule = { bumpType: 'Inflamed papule' };

const TYPICAL_HISTORY = {
  bumps: [
    createBump([
      { id: 'oldest', daysAgo: 21, severity: 'moderate', photo: 'light_week_1', analysis: papule },
      { id: 'severe', daysAgo: 14, severity: 'severe', photo: 'light_week_2' },
      { daysAgo: 7, severity: 'moderate', photo: 'light_week_3', analysis: papule },
      { id: 'latest', severity: 'mild', photo: 'light_week_4' },
    ]),
    {
      id: 'shin',
      label: 'Left shin',
      bodyArea: 'leg',
      scans: [{ daysAgo: 4, severity: 'moderate', photo: 'medium_week_1' }],
    },
  ],
};

const LONG_TEXT_HISTORY = createHistory(
  [
    { daysAgo: 400, severity: 'mild', photo: 'dark_week_1' },
    { daysAgo: 30, status: 'failed', failureReason: 'unreadable_result', photo: null },
    {
      id: 'latest',
      severity: 'moderate',
      photo: 'dark_week_2',
      note: LONG_NOTE,
      warningSigns: ['bleeding', 'growing_fast', 'changed_mole', 'not_healed'],
      analysis: { bumpType: LONG_BUMP_TYPE },
    },
  ],
  { label: LONG_LABEL, reminderInterval: 'every_3_days' },
);

const MESSAGES = [
  { role: 'user', text: 'Can I wear makeup over this while it heals?' },
  {
    role: 'assistant',
    text: 'Usually, yes. Choose a non-comedogenic product, put it on with clean hands, and wash it off before bed.',
  },
];

module.exports = { LONG_LABEL, LONG_TEXT_HISTORY, MESSAGES, TYPICAL_HISTORY, createHistory };
