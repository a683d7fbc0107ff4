const { listPhotoFiles } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const {
  createChinHistory,
  dragHorizontally,
  getScanRows,
  openBump,
  selectMenuItem,
} = require('../support/steps');

const HISTORY = {
  bumps: [
    { label: 'Shin', bodyArea: 'leg', scans: [{ daysAgo: 9, severity: 'mild' }] },
    ...createChinHistory({ daysAgo: 7, severity: 'moderate' }, { severity: 'mild' }).bumps,
  ],
};

const swipeFirstRow = (app) => dragHorizontally(getScanRows(app).first(), { from: 0.9, to: 0.3 });

test.beforeEach(async ({ app }) => {
  await app.launch({ isSubscriber: true, history: HISTORY, url: '/history' });
  await expect(getScanRows(app)).toHaveCount(3);
});

test('a swipe deletes the scan and its file after confirmation', async ({ app }) => {
  await swipeFirstRow(app);
  await app.tapInSheet('Delete');

  await expect(getScanRows(app)).toHaveCount(2);
  await expect(app.getControl('Inflamed papule, Today, Mild')).toBeHidden();
  await expect.poll(() => listPhotoFiles(app)).toHaveLength(2);
});

test('a cancelled swipe neither deletes nor opens the scan', async ({ app, page }) => {
  await swipeFirstRow(app);
  await app.tapInSheet('Cancel');

  await expect(page).toHaveURL('/history');
  await expect(getScanRows(app)).toHaveCount(3);
});

test('the severity filter lists only matching scans', async ({ app }) => {
  await app.tap('Moderate', 'radio');

  await expect(getScanRows(app)).toHaveText([/Ingrown hair/]);
});

test('a filter without matches offers to show all scans', async ({ app }) => {
  await app.tap('Severe', 'radio');
  await expect(app.getText('No severe scans')).toBeVisible();

  await app.tap('Show all scans');

  await expect(getScanRows(app)).toHaveCount(3);
});

test('a renamed bump has its new name in History', async ({ app }) => {
  await openBump(app);

  await selectMenuItem(app, 'Rename');
  await app.getControl('Name it (optional)', 'textbox').fill('Jawline');
  await app.tapInSheet('Save');
  await app.tap('Back');

  await expect(app.getControl('Jawline, Face · 2 scans')).toBeVisible();
});

test('deleting a bump deletes its scans and their files', async ({ app }) => {
  await openBump(app);

  await selectMenuItem(app, 'Delete bump');
  await app.tapInSheet('Delete');

  await expect(app.getText('1 bump · 1 scan')).toBeVisible();
  await expect.poll(() => listPhotoFiles(app)).toHaveLength(1);
});

test('a scan moves to another bump', async ({ app }) => {
  await app.tap('Inflamed papule, Today, Mild');

  await selectMenuItem(app, 'Move to another bump');
  await app.tapInSheet(/^Shin/, 'radio');

  await expect(app.getControl('View timeline, Shin · 2 scans')).toBeVisible();
});

test('a note survives a restart', async ({ app, page }) => {
  await app.tap('Inflamed papule, Today, Mild');
  await selectMenuItem(app, 'Edit note');
  await app.getControl('Note', 'textbox').fill('Itchy at night');
  await app.tapInSheet('Save');
  await expect(app.getControl('Edit note, Itchy at night')).toBeVisible();

  await app.open(page.url());

  await expect(app.getControl('Edit note, Itchy at night')).toBeVisible();
});

test("deleting a bump's only scan from its timeline returns to History", async ({ app }) => {
  await openBump(app, 'Shin');
  await getScanRows(app).click();

  await selectMenuItem(app, 'Delete');
  await app.tapInSheet('Delete');

  await expect(app.getText('1 bump · 2 scans')).toBeVisible();
});
