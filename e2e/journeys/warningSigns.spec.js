const { test, expect } = require('../support/fixtures');
const { setOffline } = require('../support/network');
const {
  createChinHistory,
  exhaustAllowance,
  getCareBanner,
  getScanRows,
  openBump,
  reportWarningSigns,
  selectMenuItem,
} = require('../support/steps');

test('follow-up 2: a warning sign raises the banner offline, without an analysis', async ({
  app,
}) => {
  await app.launch();
  await app.previewPhoto();
  await setOffline(app, true);

  await reportWarningSigns(app, 'Bleeding', 'Growing fast');
  await expect(getCareBanner(app)).toContainText('You noted: bleeding, growing fast.');

  await app.tap('Analyze');
  await app.tap('Done');
  await expect(app.getControl('Scan', 'heading')).toBeVisible();
  await expect(getCareBanner(app)).toContainText('Have a professional look at this');
});

test('follow-up 2: a warning sign raises the banner at the weekly limit', async ({ app }) => {
  await app.launch();
  await exhaustAllowance(app);
  await app.previewPhoto();

  await reportWarningSigns(app, 'A mole that changed');
  await expect(getCareBanner(app)).toBeInViewport({ ratio: 0.99 });

  await app.tap('Save photo without analysis');
  await expect(app.getText('Saved without analysis')).toBeVisible();
  await expect(getCareBanner(app)).toContainText('You noted: a mole that changed.');
});

test('follow-up 2: the urgent banner is fully visible on the preview', async ({ app }) => {
  await app.launch();
  await app.previewPhoto();

  await reportWarningSigns(app, 'Fever');

  await expect(getCareBanner(app)).toContainText('Get medical care today');
  await expect(getCareBanner(app)).toBeInViewport({ ratio: 0.99 });
});

for (const sign of ['Fever', 'Spreading redness or warmth']) {
  test(`follow-up 2: "${sign}" on Result raises the urgent banner`, async ({ app }) => {
    await app.launch({ history: createChinHistory({ severity: 'mild' }) });
    await getScanRows(app).click();

    await reportWarningSigns(app, sign);

    await expect(getCareBanner(app)).toContainText('Get medical care today');
    await expect(getCareBanner(app)).toContainText('call emergency services');
    await expect(getCareBanner(app)).toBeInViewport({ ratio: 0.99 });
  });
}

test('follow-up 2: a locked row keeps its warning readable', async ({ app }) => {
  const history = createChinHistory(
    { daysAgo: 9, severity: 'severe' },
    ...[3, 2, 1].map((daysAgo) => ({ daysAgo, severity: 'mild' })),
  );
  await app.launch({ history, url: '/history' });
  await expect(app.getControl(/^Earlier scan/)).toBeVisible();

  await app.tap('Show warning');

  await expect(getCareBanner(app)).toContainText('A deep bump like this can scar');
});

test('follow-up 2: Bump detail suggests a professional when severity worsened', async ({ app }) => {
  const history = createChinHistory({ daysAgo: 7, severity: 'mild' }, { severity: 'moderate' });
  await app.launch({ history });

  await openBump(app);

  await expect(app.getText('This bump looks worse than it did before.')).toBeVisible();
});

test('follow-up 2: Bump detail suggests a professional after four weeks, until healed', async ({
  app,
}) => {
  await app.launch({ history: createChinHistory({ daysAgo: 28, severity: 'mild' }) });
  await openBump(app);
  await expect(app.getText(/^It has been four weeks or more/)).toBeVisible();

  await selectMenuItem(app, 'Mark as healed');

  await expect(app.getText('Consider seeing a professional')).toBeHidden();
});
