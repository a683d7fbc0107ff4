const {
  listOpenedUrls,
  listPhotoFiles,
  listScanStatuses,
  readRows,
  waitUntilQueueIsIdle,
} = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { recordRequestBodies, setOffline } = require('../support/network');
const {
  HISTORY_WITH_LOCKED_SCAN,
  LOCKED_TEXT,
  createChinHistory,
  deleteAllData,
  exhaustAllowance,
  expectPhotoLoaded,
  expectResult,
  getCareBanner,
  getHomeTitle,
  getPaywall,
  getScanRows,
  openBump,
} = require('../support/steps');

const DETAIL_SECTIONS = [
  'Causes and triggers',
  'Healing timeline',
  'When to see a professional',
  'Product suggestions',
];

test('acceptance 1: Home is reachable only after "I understand"', async ({ app }) => {
  await app.launch({ hasAcceptedDisclaimer: false });
  await expect(app.getText('For learning, not diagnosis')).toBeVisible();
  await expect(app.getControl('Home', 'tab')).toBeHidden();

  await app.open('/');
  await expect(app.getControl('I understand')).toBeVisible();
  await expect(getHomeTitle(app)).toBeHidden();

  await app.tap('I understand');
  await expect(getHomeTitle(app)).toBeVisible();

  await app.open('/');
  await expect(getHomeTitle(app)).toBeVisible();
});

test('acceptance 2: Home and History start empty', async ({ app }) => {
  await app.launch();
  await expect(app.getControl('Take your first scan')).toBeVisible();
  await expect(getScanRows(app)).toHaveCount(0);

  await app.tap('History', 'tab');
  await expect(app.getText('No scans yet')).toBeVisible();
  await expect(getScanRows(app)).toHaveCount(0);
});

test('acceptance 3: a free scan shows a summary, blurs the details and leaves 1 scan', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(app.getText('2 free scans left this week')).toBeVisible();

  await app.analyzePhoto({ source: 'Camera' });

  await expect(app.getControl('Inflamed papule', 'heading')).toBeVisible();
  await expect(app.getText(/^A small, raised bump with a little redness/)).toBeVisible();
  await expect(app.getText('For education only. Not a diagnosis.')).toBeVisible();
  await expect(app.getText('Mild')).toBeVisible();
  await expect(page.getByTestId('locked-details').locator('[style*="blur("]')).toBeVisible();
  await expect(app.getControl('Unlock full details')).toBeVisible();
  await expect(page.getByText('A pore clogged with oil')).toHaveCount(0);
  await app.tap('Back');
  await expect(app.getText('1 free scan left this week')).toBeVisible();

  await app.open('/');
  await expect(app.getText('1 free scan left this week')).toBeVisible();
  await app.tap('Inflamed papule, Face · Today, Mild');
  await expect(app.getText(/^A small, raised bump with a little redness/)).toBeVisible();
});

test('acceptance 4: "Analyze" at the weekly limit opens the Paywall and sends nothing', async ({
  app,
}) => {
  const requests = recordRequestBodies(app, '/analyze');
  await app.launch();
  await exhaustAllowance(app);
  expect(requests).toHaveLength(2);

  await app.analyzePhoto();

  await expect(getPaywall(app)).toBeVisible();
  await waitUntilQueueIsIdle(app);
  expect(requests).toHaveLength(2);
  expect(await listScanStatuses(app)).toEqual(['done', 'done']);
});

test('acceptance 5: a purchase unlocks details, Chat and History, and hides the counter', async ({
  app,
}) => {
  await app.launch({ history: HISTORY_WITH_LOCKED_SCAN });
  await app.tap('Go unlimited');
  await expect(app.getText('$4.99 / week')).toBeVisible();

  await app.tap('Subscribe');

  await expect(getHomeTitle(app)).toBeVisible();
  await expect(app.getText(/free scans? left/)).toBeHidden();
  await app.tap('Chat', 'tab');
  await expect(app.getControl('Message', 'textbox')).toBeVisible();
  await app.tap('History', 'tab');
  await app.tap(new RegExp(`^${LOCKED_TEXT.bumpType}`));
  for (const title of DETAIL_SECTIONS) await expect(app.getText(title)).toBeVisible();
  await expect(app.getText('A hair that curled back into the skin after shaving.')).toBeVisible();
  await expect(app.getControl('Unlock full details')).toBeHidden();
});

test('acceptance 6: "Restore" after a reinstall returns the subscription and no scans', async ({
  app,
}) => {
  await app.launch({ billing: { subscription: 'restorable' } });
  await app.tap('Go unlimited');

  await app.tap('Restore');

  await expect(app.getText('Your subscription is restored')).toBeVisible();
  await app.tap('Settings', 'tab');
  await expect(app.getText('Active')).toBeVisible();
  await app.tap('History', 'tab');
  await expect(app.getText('No scans yet')).toBeVisible();
});

test('acceptance 7: an offline scan is pending, and completes on reconnection', async ({ app }) => {
  await app.launch();
  await expect(getHomeTitle(app)).toBeVisible();
  await setOffline(app, true);

  await app.analyzePhoto();
  await expect(app.getText("Saved for when you're online")).toBeVisible();
  expect(await readRows(app, 'scans')).toMatchObject([{ status: 'pending', attempts: 0 }]);

  await setOffline(app, false);
  await expectResult(app);
  expect(await listScanStatuses(app)).toEqual(['done']);
});

test('acceptance 8: a photo that is not skin shows the message and costs no scan', async ({
  app,
}) => {
  await app.launch({ fixtureName: 'notSkin' });

  await app.analyzePhoto({ source: 'Camera' });

  await expect(
    app.getText("This doesn't look like skin; try a closer, well-lit photo"),
  ).toBeVisible();
  expect(await readRows(app, 'analyses')).toEqual([]);
  await app.tap('Close');
  await expect(app.getText('2 free scans left this week')).toBeVisible();
});

test('acceptance 9: Compare shows both photos, 7 days and "Worse"', async ({ app }) => {
  const history = createChinHistory(
    { daysAgo: 7, severity: 'mild', photo: 'light_week_1' },
    { daysAgo: 0, severity: 'moderate', photo: 'light_week_2' },
  );
  await app.launch({ history });
  await openBump(app);

  await app.tap('Compare');

  await expectPhotoLoaded(app, 'Earlier photo');
  await expectPhotoLoaded(app, 'Later photo');
  await expect(app.getText('7 days apart')).toBeVisible();
  await expect(app.getText('Worse')).toBeVisible();
});

test('acceptance 10: a summary that mentions bleeding raises the care banner', async ({ app }) => {
  await app.launch({ fixtureName: 'bleeding' });

  await app.analyzePhoto();

  await expect(app.getText(/^A swollen bump with some bleeding/)).toBeVisible();
  await expect(getCareBanner(app)).toContainText('Have a professional look at this');
  await expect(getCareBanner(app)).toBeInViewport();
});

test('acceptance 11: "Delete all data" empties the lists and the photo directory', async ({
  app,
}) => {
  const messages = [{ role: 'user', text: 'Is this a cyst?' }];
  await app.launch({ isSubscriber: true, history: { ...HISTORY_WITH_LOCKED_SCAN, messages } });
  await expect(getScanRows(app)).toHaveCount(3);
  expect(await listPhotoFiles(app)).toHaveLength(4);

  await deleteAllData(app);

  expect(await listPhotoFiles(app)).toEqual([]);
  await app.tap('Home', 'tab');
  await expect(app.getControl('Take your first scan')).toBeVisible();
  await app.tap('History', 'tab');
  await expect(app.getText('No scans yet')).toBeVisible();
  await app.tap('Chat', 'tab');
  await expect(app.getControl('Ask about your skin', 'heading')).toBeVisible();
});

test('acceptance 12: a denied camera shows the explanation and "Open Settings"', async ({
  app,
}) => {
  await app.launch({ deniedPermissions: ['camera'] });
  await app.tap('New scan');

  await app.tap('Camera');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getText(/^Dapple needs the camera to photograph a bump/)).toBeVisible();
  await app.tap('Open Settings');
  await expect.poll(() => listOpenedUrls(app)).toEqual(['app-settings:']);
});
