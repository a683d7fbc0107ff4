const { readFile } = require('node:fs/promises');
const { expect } = require('@playwright/test');

/** Returns a history of one bump, "Chin". Each scan is a `SampleScan` of `seedHistory`. */
const createChinHistory = (...scans) => ({ bumps: [{ label: 'Chin', bodyArea: 'face', scans }] });

const LOCKED_TEXT = { bumpType: 'Oldest cyst', summary: 'Oldest summary', note: 'Oldest note' };

/** Four results, of which the first is locked for a free user and holds LOCKED_TEXT. */
const HISTORY_WITH_LOCKED_SCAN = createChinHistory(
  {
    daysAgo: 21,
    severity: 'moderate',
    photo: 'dark_week_1',
    note: LOCKED_TEXT.note,
    analysis: { bumpType: LOCKED_TEXT.bumpType, summary: LOCKED_TEXT.summary },
  },
  { daysAgo: 14, severity: 'mild' },
  { daysAgo: 7, severity: 'mild' },
  { daysAgo: 1, severity: 'mild' },
);

const getScanRows = ({ page }) => page.getByTestId('scan-row').filter({ visible: true });
const getCareBanner = ({ page }) => page.getByTestId('care-banner').filter({ visible: true });
const getPaywall = (app) => app.getControl('See the whole story of your skin', 'heading');
const getHomeTitle = (app) => app.getControl('How is your skin today?', 'heading');

const expectResult = (app) => expect(app.getText('Most likely')).toBeVisible();

/** Asserts that the image with the accessible name `label` has decoded. */
async function expectPhotoLoaded(app, label) {
  const image = app.getControl(label, 'img');
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

/** Goes from Home through one scan's Result and back. */
async function completeScan(app) {
  await app.analyzePhoto();
  await expectResult(app);
  await app.tap('Back');
}

/** Starts and ends on Home. */
async function exhaustAllowance(app) {
  await completeScan(app);
  await completeScan(app);
  await expect(app.getText('No free scans left this week')).toBeVisible();
}

/** Goes from any tab to Bump detail. */
async function openBump(app, name = 'Chin') {
  await app.tap('History', 'tab');
  await app.tap(new RegExp(`^${name}, .*scans?$`));
  await expect(app.getControl('Add scan')).toBeVisible();
}

async function selectMenuItem(app, name) {
  await app.tap('More actions');
  await app.tapInSheet(name);
}

/** Selects warning signs on the preview or on Result. */
async function reportWarningSigns(app, ...names) {
  await app.tap(/^Any warning signs\?/);
  for (const name of names) await app.tapInSheet(name, 'checkbox');
  await app.tapInSheet('Save');
}

async function sendChatMessage(app, text) {
  await app.getControl('Message', 'textbox').fill(text);
  await app.tap('Send');
}

/** Starts on any tab and ends on Settings. */
async function deleteAllData(app) {
  await app.tap('Settings', 'tab');
  await app.tap('Delete all data');
  await app.getControl('Type DELETE to confirm', 'textbox').fill('DELETE');
  await app.tapInSheet('Delete');
  await expect(app.getText('All data deleted')).toBeVisible();
}

/** Taps the control `name`, and returns the `{name, buffer}` of the file that it shares. */
async function shareFile(app, name) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(name)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Drags across `locator` at half its height. `from` and `to` are fractions of its width. */
async function dragHorizontally(locator, { from, to }) {
  await locator.hover();
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width * from, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * to, y + height / 2, { steps: 10 });
  await mouse.up();
}

module.exports = {
  HISTORY_WITH_LOCKED_SCAN,
  LOCKED_TEXT,
  completeScan,
  createChinHistory,
  deleteAllData,
  dragHorizontally,
  exhaustAllowance,
  expectPhotoLoaded,
  expectResult,
  getCareBanner,
  getHomeTitle,
  getPaywall,
  getScanRows,
  openBump,
  reportWarningSigns,
  selectMenuItem,
  sendChatMessage,
  shareFile,
};
