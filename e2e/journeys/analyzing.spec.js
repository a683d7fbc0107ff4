const { AppDriver } = require('../support/AppDriver');
const {
  listPhotoFiles,
  listScanStatuses,
  readRows,
  waitUntilQueueIsIdle,
} = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { drawQuadrants, encodePhotoFile } = require('../support/images');
const {
  failRequests,
  holdRequests,
  recordRequestBodies,
  setOffline,
} = require('../support/network');
const { expectResult, getHomeTitle, getScanRows } = require('../support/steps');

const SERVER_ERROR_TITLE = "Analysis isn't available right now";

test('a server error offers "Retry", which completes the scan', async ({ app }) => {
  await app.launch({ fixtureName: 'serverError' });
  await app.analyzePhoto();
  await expect(app.getText(SERVER_ERROR_TITLE)).toBeVisible();
  expect(await readRows(app, 'scans')).toMatchObject([{ status: 'pending', attempts: 1 }]);
  await app.setDevSettings({ fixtureName: 'mild' });

  await app.tap('Retry');

  await expectResult(app);
});

test('the third server error fails the scan', async ({ app }) => {
  await app.launch({ fixtureName: 'serverError' });
  await app.analyzePhoto();

  for (const attempts of [1, 2]) {
    await expect
      .poll(() => readRows(app, 'scans'))
      .toMatchObject([{ status: 'pending', attempts }]);
    await app.tap('Retry');
  }

  await expect
    .poll(() => readRows(app, 'scans'))
    .toMatchObject([{ status: 'failed', attempts: 3 }]);
  await expect(app.getText(SERVER_ERROR_TITLE)).toBeVisible();
});

test('a photo saved without analysis after an error can be analyzed later', async ({ app }) => {
  await app.launch({ fixtureName: 'serverError' });
  await app.analyzePhoto();
  await app.tap('Save photo without analysis');
  await expect(app.getText('Saved without analysis')).toBeVisible();
  expect(await listScanStatuses(app)).toEqual(['failed']);
  await app.setDevSettings({ fixtureName: 'mild' });

  await app.tap('Analyze');

  await expectResult(app);
});

test('invalid model output fails the scan after one request', async ({ app }) => {
  const requests = recordRequestBodies(app, '/analyze');
  await app.launch({ fixtureName: 'invalidJson' });

  await app.analyzePhoto();

  await expect(app.getText("Couldn't read the result")).toBeVisible();
  await expect(app.getText(/If this bump worries you, see a professional/)).toBeVisible();
  expect(await listScanStatuses(app)).toEqual(['failed']);
  expect(requests).toHaveLength(1);
});

const HTTP_FAILURES = [
  { status: 413, title: 'This photo is too large', scan: { status: 'failed', attempts: 1 } },
  { status: 429, title: 'The daily limit was reached', scan: { status: 'pending', attempts: 0 } },
  { status: 504, title: 'That took too long', scan: { status: 'pending', attempts: 1 } },
];

for (const { status, title, scan } of HTTP_FAILURES) {
  test(`status ${status} shows "${title}" and leaves the scan ${scan.status}`, async ({ app }) => {
    await app.launch();
    await failRequests(app, '/analyze', status);

    await app.analyzePhoto();

    await expect(app.getText(title)).toBeVisible();
    expect(await readRows(app, 'scans')).toMatchObject([scan]);
  });
}

test('"Retake" after a photo that is not skin deletes the scan and its file', async ({ app }) => {
  await app.launch({ fixtureName: 'notSkin' });
  await app.analyzePhoto();
  await expect(app.getText("It didn't count as a scan.")).toBeVisible();

  await app.tap('Retake');

  await expect(app.getControl('Library')).toBeVisible();
  expect(await readRows(app, 'scans')).toEqual([]);
  expect(await listPhotoFiles(app)).toEqual([]);
});

test('closing Analyzing does not cancel the analysis', async ({ app }) => {
  await app.launch();
  const releaseRequests = await holdRequests(app, '/analyze');
  await app.analyzePhoto();
  await expect(app.getText('Analyzing your photo')).toBeVisible();

  await app.tap('Close');
  await expect(app.getControl('Saved photo, Face · Today, Analyzing')).toBeVisible();
  releaseRequests();

  await expect(app.getControl('Inflamed papule, Face · Today, Mild')).toBeVisible();
});

test('an offline scan completes at the next launch', async ({ app, context, page }) => {
  await app.launch();
  await app.previewPhoto();
  await setOffline(app, true);
  await app.tap('Analyze');
  await expect(app.getText("Saved for when you're online")).toBeVisible();
  await page.close();
  await context.setOffline(false);

  const relaunchedApp = new AppDriver(await context.newPage());
  await relaunchedApp.open('/');

  await expect(relaunchedApp.getControl('Inflamed papule, Face · Today, Mild')).toBeVisible();
});

test('ten offline scans by a free user give two analyses and eight waiting scans', async ({
  app,
}) => {
  const requests = recordRequestBodies(app, '/analyze');
  const file = await encodePhotoFile(drawQuadrants({ width: 64, height: 64 }).jpeg());
  await app.launch();
  await expect(getHomeTitle(app)).toBeVisible();
  await setOffline(app, true);
  for (let scanCount = 0; scanCount < 10; scanCount += 1) {
    await app.analyzePhoto({ file });
    await expect(app.getText("Saved for when you're online")).toBeVisible();
    await app.tap('Close');
  }

  await setOffline(app, false);

  await expect(app.getText('No free scans left this week')).toBeVisible();
  await waitUntilQueueIsIdle(app);
  expect(requests).toHaveLength(2);
  expect(await listScanStatuses(app)).toEqual(['done', 'done', ...Array(8).fill('pending')]);
  await expect(getScanRows(app)).toHaveText([/Mild/, /Mild/, /Waiting/]);
});
