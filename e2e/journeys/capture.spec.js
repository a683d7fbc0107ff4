const { getPhotoPath } = require('../support/AppDriver');
const { listPhotoFiles, listScanStatuses, readRows } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { recordRequestBodies } = require('../support/network');
const {
  createChinHistory,
  expectPhotoLoaded,
  expectResult,
  getHomeTitle,
  openBump,
} = require('../support/steps');

test('a new bump takes the label and body area from the preview', async ({ app }) => {
  await app.launch();
  await app.previewPhoto();

  await app.getControl('Name it (optional)', 'textbox').fill('Left elbow');
  await app.tap('Arm', 'radio');
  await app.tap('Analyze');

  await expect(app.getControl('View timeline, Left elbow · 1 scan')).toBeVisible();
  expect(await readRows(app, 'bumps')).toMatchObject([{ label: 'Left elbow', body_area: 'arm' }]);
});

test('a photo can be attached to an existing bump', async ({ app }) => {
  await app.launch({ history: createChinHistory({ daysAgo: 3, severity: 'mild' }) });
  await app.previewPhoto();

  await app.tap('Chin', 'radio');
  await app.tap('Analyze');

  await expect(app.getControl('View timeline, Chin · 2 scans')).toBeVisible();
});

test('a double tap on "Analyze" saves and sends one scan', async ({ app }) => {
  const requests = recordRequestBodies(app, '/analyze');
  await app.launch();
  await app.previewPhoto();

  await app.getControl('Analyze').dblclick();

  await expectResult(app);
  expect(await listScanStatuses(app)).toEqual(['done']);
  expect(requests).toHaveLength(1);
});

test('"Retake" replaces the photo and keeps the typed label', async ({ app }) => {
  await app.launch();
  await app.previewPhoto();
  await app.getControl('Name it (optional)', 'textbox').fill('Left elbow');

  await app.tap('Retake');
  await app.chooseFile('Library', getPhotoPath('dark_week_1'));

  await expect(app.getControl('Name it (optional)', 'textbox')).toHaveValue('Left elbow');
  expect(await listPhotoFiles(app)).toHaveLength(1);
});

test('closing the preview asks first, and "Cancel" keeps the photo', async ({ app }) => {
  await app.launch();
  await app.previewPhoto();

  await app.tap('Close');
  await app.tapInSheet('Cancel');

  await expectPhotoLoaded(app, 'Photo of the bump');
});

test('discarding the preview returns to Home and deletes the file', async ({ app }) => {
  await app.launch();
  await app.previewPhoto();

  await app.tap('Close');
  await app.tapInSheet('Discard');

  await expect(getHomeTitle(app)).toBeVisible();
  expect(await listPhotoFiles(app)).toEqual([]);
});

test('a previewed photo survives a restart', async ({ app }) => {
  await app.launch();
  await app.previewPhoto();

  await app.open('/');

  await expectPhotoLoaded(app, 'Photo of the bump');
  await app.tap('Analyze');
  await expectResult(app);
});

test('closing the aligned camera returns to the choice of source', async ({ app }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild' }) });
  await openBump(app);
  await app.tap('Add scan');
  await app.tap('Camera');
  await expect(app.getControl('Take photo')).toBeEnabled();

  await app.tap('Close');

  await expect(app.getText('Follow-up photo')).toBeVisible();
});

test('a full disk shows a message that names the cause', async ({ app }) => {
  await app.launch({ isDiskFull: true });
  await app.tap('New scan');

  await app.chooseFile('Library', getPhotoPath('light_week_1'));

  await expect(app.getText(/^This phone is out of storage/)).toBeVisible();
});
