const { API_URL, PREVIEW_URL } = require('../support/addresses');
const { test, expect } = require('../support/fixtures');
const { recordRequestBodies } = require('../support/network');
const {
  completeScan,
  createChinHistory,
  expectResult,
  openBump,
  reportWarningSigns,
  sendChatMessage,
  shareFile,
} = require('../support/steps');

test('the app contacts no host but its own and its server', async ({ app, context }) => {
  const origins = new Set();
  context.on('request', (request) => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });
  await app.launch({ isSubscriber: true, history: createChinHistory({ severity: 'mild' }) });

  await completeScan(app);
  await app.tap('Chat', 'tab');
  await sendChatMessage(app, 'Should I use a scrub?');
  await expect(app.getControl('Report')).toBeVisible();
  await openBump(app);
  await shareFile(app, /^Report for a doctor/);
  await app.tap('Add scan');
  await app.tap('Camera');
  await expect(app.getControl('Take photo')).toBeEnabled();

  expect([...origins].sort()).toEqual([PREVIEW_URL, API_URL]);
});

test('an analysis request holds only the photo and the anonymous ID', async ({ app }) => {
  const requests = recordRequestBodies(app, '/analyze');
  await app.launch();
  await app.previewPhoto();
  await app.getControl('Name it (optional)', 'textbox').fill('Left elbow');
  await reportWarningSigns(app, 'Bleeding');

  await app.tap('Analyze');

  await expectResult(app);
  expect(requests).toEqual([
    { anonymousUserId: expect.any(String), imageBase64: expect.any(String) },
  ]);
});
