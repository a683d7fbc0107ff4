const { exhaustAllowance } = require('../support/steps');
const { defineScene } = require('./capture');
const { LONG_LABEL, LONG_TEXT_HISTORY, TYPICAL_HISTORY, createHistory } = require('./histories');

const subscriber = { isSubscriber: true, history: TYPICAL_HISTORY };

function defineAnalysisScene(name, options, expectedText) {
  defineScene(name, async (app) => {
    await app.launch(options);
    await app.analyzePhoto();
    return expectedText;
  });
}

function defineResultMenuScene(name, menuItem, expectedText) {
  defineScene(name, async (app) => {
    await app.launch({ ...subscriber, url: '/scan/latest' });
    await app.tap('More actions');
    if (menuItem) await app.tapInSheet(menuItem);
    return expectedText;
  });
}

defineScene('disclaimer', async (app) => {
  await app.launch({ hasAcceptedDisclaimer: false });
  return 'I understand';
});

defineScene('home-empty', async (app) => {
  await app.launch();
  return 'Take your first scan';
});

defineScene('home', async (app) => {
  await app.launch({ history: TYPICAL_HISTORY });
  return 'Latest scans';
});

defineScene('home-due-long-text', async (app) => {
  await app.launch({ isSubscriber: true, history: LONG_TEXT_HISTORY });
  await app.setDevSettings({ clockOffsetDays: 7 });
  return 'Due for a new photo';
});

defineScene('capture-tips', async (app) => {
  await app.launch({ url: '/capture' });
  return 'Take a clear photo';
});

defineScene('capture-follow-up', async (app) => {
  await app.launch({ history: TYPICAL_HISTORY, url: '/capture?bumpId=bump' });
  return 'Follow-up photo';
});

defineScene('capture-denied', async (app) => {
  await app.launch({ url: '/capture', deniedPermissions: ['camera'] });
  await app.tap('Camera');
  return 'Open Settings';
});

defineScene('capture-undecodable', async (app) => {
  await app.launch({ url: '/capture' });
  await app.chooseFile('Library', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  return "That photo didn't work";
});

defineScene('camera', async (app) => {
  await app.launch({ history: TYPICAL_HISTORY, url: '/camera?bumpId=bump' });
  return 'Previous photo';
});

defineScene('preview', async (app) => {
  await app.launch({ history: TYPICAL_HISTORY });
  await app.previewPhoto();
  return 'Which bump is this?';
});

defineScene('preview-over-allowance', async (app) => {
  await app.launch({ history: LONG_TEXT_HISTORY });
  await exhaustAllowance(app);
  await app.previewPhoto();
  await app.tap(LONG_LABEL, 'radio');
  return 'Save photo without analysis';
});

defineScene('preview-discard', async (app) => {
  await app.launch();
  await app.previewPhoto();
  await app.tap('Close');
  return 'Discard this photo?';
});

defineScene('warning-signs', async (app) => {
  await app.launch();
  await app.previewPhoto();
  await app.tap(/^Any warning signs/);
  await app.tap('Fever', 'checkbox');
  return 'A mole that changed';
});

defineScene('analyzing', async (app) => {
  await app.launch();
  await app.page.route('**/analyze', () => {});
  await app.analyzePhoto();
  return 'Analyzing your photo';
});

defineScene('analyzing-offline', async (app) => {
  await app.launch();
  await app.previewPhoto();
  await app.page.context().setOffline(true);
  await app.tap('Analyze');
  return "Saved for when you're online";
});

defineAnalysisScene('analyzing-server-error', { fixtureName: 'serverError' }, 'Retry');
defineAnalysisScene(
  'analyzing-unreadable',
  { fixtureName: 'invalidJson' },
  "Couldn't read the result",
);
defineAnalysisScene('analyzing-not-skin', { fixtureName: 'notSkin' }, "It didn't count as a scan.");
defineAnalysisScene('result-subscriber', { isSubscriber: true }, 'Healing timeline');
defineAnalysisScene('result-free', {}, 'Unlock full details');
defineAnalysisScene(
  'result-banner',
  { fixtureName: 'bleeding' },
  'Have a professional look at this',
);
defineAnalysisScene('result-low-confidence', { fixtureName: 'lowConfidence' }, 'Low confidence');
defineAnalysisScene(
  'result-long-text',
  { fixtureName: 'longText', isSubscriber: true },
  'Most likely',
);

defineScene('result-long-note', async (app) => {
  await app.launch({ history: LONG_TEXT_HISTORY, url: '/scan/latest' });
  return 'Most likely';
});

defineScene('result-urgent-unanalyzed', async (app) => {
  const scan = {
    id: 'scan',
    status: 'failed',
    failureReason: 'skipped',
    warningSigns: ['fever'],
    photo: null,
  };
  await app.launch({ history: createHistory([scan]), url: '/scan/scan' });
  return 'Get medical care today';
});

defineScene('result-locked', async (app) => {
  await app.launch({ history: TYPICAL_HISTORY, url: '/scan/severe' });
  return 'Earlier scans are locked';
});

defineScene('result-not-found', async (app) => {
  await app.launch({ url: '/scan/deleted' });
  return 'Go to Home';
});

defineResultMenuScene('result-menu', null, 'This scan');
defineResultMenuScene('result-note', 'Edit note', 'Save');
defineResultMenuScene('result-move', 'Move to another bump', 'Left shin');
defineResultMenuScene('result-report', 'Report', 'Report this result');
defineResultMenuScene('result-delete', 'Delete', 'Delete this scan?');

defineScene('photo', async (app) => {
  await app.launch({ ...subscriber, url: '/photo/latest' });
  return /^\d+ \w+ \d{4}$/;
});
