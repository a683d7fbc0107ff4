const { defineScene } = require('./capture');
const { LONG_TEXT_HISTORY, TYPICAL_HISTORY, createHistory } = require('./histories');

const SEVERITIES = ['mild', 'moderate', 'severe'];

/** A scene that opens `url` on `history`, as a subscriber unless `options` say otherwise. */
function defineHistoryScene(name, { history = TYPICAL_HISTORY, ...options }, expectedText, act) {
  defineScene(name, async (app) => {
    await app.launch({ isSubscriber: true, history, ...options });
    await act?.(app);
    return expectedText;
  });
}

const historyUrl = { url: '/history' };
const bumpUrl = { url: '/bump/bump' };
const compareUrl = { url: '/compare/bump' };

defineHistoryScene('history-empty', { ...historyUrl, history: null }, 'No scans yet');
defineHistoryScene('history', historyUrl, 'Left shin');
defineHistoryScene('history-free', { ...historyUrl, isSubscriber: false }, 'Earlier scan');
defineHistoryScene('history-long-text', { ...historyUrl, history: LONG_TEXT_HISTORY }, 'No result');
defineHistoryScene(
  'history-no-matches',
  { ...historyUrl, isSubscriber: false },
  'No severe scans',
  (app) => app.tap('Severe', 'radio'),
);
defineHistoryScene(
  'history-warning',
  { ...historyUrl, isSubscriber: false },
  'About this scan',
  (app) => app.tap('Show warning'),
);
defineHistoryScene('history-pending', {}, 'Pending', async (app) => {
  await app.previewPhoto();
  await app.page.context().setOffline(true);
  await app.tap('Analyze');
  await app.getControl('Done').waitFor();
  await app.tap('Close');
  await app.tap('History', 'tab');
});

defineHistoryScene('bump', bumpUrl, 'Improved');
defineHistoryScene('bump-free', { ...bumpUrl, isSubscriber: false }, 'Unlock 2 earlier results');
defineHistoryScene('bump-long-text', { ...bumpUrl, history: LONG_TEXT_HISTORY }, 'Worse');
defineHistoryScene(
  'bump-one-scan-healed',
  { ...bumpUrl, history: createHistory([{ daysAgo: 3, severity: 'mild' }], { archived: true }) },
  'Severity over time',
);
defineHistoryScene(
  'bump-same-day',
  {
    ...bumpUrl,
    history: createHistory(['mild', 'moderate', 'mild'].map((severity) => ({ severity }))),
  },
  'Severity over time',
);
defineHistoryScene(
  'bump-200-scans',
  {
    ...bumpUrl,
    history: createHistory(
      Array.from({ length: 200 }, (_, index) => ({
        daysAgo: 199 - index,
        severity: SEVERITIES[Math.round(1 + Math.sin(index / 17) * 0.9 + Math.sin(index) * 0.2)],
      })),
    ),
  },
  'Severity over time',
);
defineHistoryScene('bump-menu', bumpUrl, 'Mark as healed', (app) => app.tap('More actions'));
defineHistoryScene('bump-rename', bumpUrl, 'Body area', async (app) => {
  await app.tap('More actions');
  await app.tapInSheet('Rename');
});
defineHistoryScene('reminder', bumpUrl, 'Every 3 days', (app) => app.tap(/^Reminder/));
defineHistoryScene(
  'reminder-denied',
  { ...bumpUrl, deniedPermissions: ['notifications'] },
  'Open Settings',
  async (app) => {
    await app.tap(/^Reminder/);
    await app.tap('Weekly', 'radio');
  },
);

defineHistoryScene('compare-slider', compareUrl, '21 days apart');
defineHistoryScene('compare-side-by-side', compareUrl, '21 days apart', (app) =>
  app.tap('Side by side', 'radio'),
);
defineHistoryScene('compare-picker', compareUrl, 'Severe', (app) => app.tap(/^Before,/));
defineHistoryScene('compare-empty', { url: '/compare/shin' }, 'Nothing to compare yet');
