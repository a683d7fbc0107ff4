const { listScanStatuses, waitUntilQueueIsIdle } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const {
  HISTORY_WITH_LOCKED_SCAN,
  LOCKED_TEXT,
  createChinHistory,
  exhaustAllowance,
  expectPhotoLoaded,
  getHomeTitle,
  getPaywall,
  getScanRows,
} = require('../support/steps');

test('subscribing at the weekly limit analyzes the previewed photo', async ({ app }) => {
  await app.launch();
  await exhaustAllowance(app);
  await app.analyzePhoto();

  await app.tap('Subscribe');

  await expect(app.getText('Healing timeline')).toBeVisible();
  expect(await listScanStatuses(app)).toEqual(['done', 'done', 'done']);
});

test('closing the Paywall returns to the preview with its photo and label', async ({ app }) => {
  await app.launch();
  await exhaustAllowance(app);
  await app.previewPhoto();
  await app.getControl('Name it (optional)', 'textbox').fill('Left elbow');
  await app.tap('Analyze');
  await expect(getPaywall(app)).toBeVisible();

  await app.tap('Close');

  await expectPhotoLoaded(app, 'Photo of the bump');
  await expect(app.getControl('Name it (optional)', 'textbox')).toHaveValue('Left elbow');
  await expect(app.getControl('Save photo without analysis')).toBeVisible();
});

test('subscribing from a locked row opens that scan', async ({ app }) => {
  await app.launch({ history: HISTORY_WITH_LOCKED_SCAN, url: '/history' });
  await app.tap(/^Earlier scan/);

  await app.tap('Subscribe');

  await expect(app.getText(LOCKED_TEXT.summary)).toBeVisible();
});

test('subscribing from the Chat tab opens Chat', async ({ app }) => {
  await app.launch();
  await app.tap('Chat', 'tab');

  await app.tap('Subscribe');

  await expect(app.getControl('Message', 'textbox')).toBeVisible();
});

test('subscribing from "Ask the assistant" opens Chat with the scan attached', async ({ app }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild' }) });
  await getScanRows(app).click();
  await app.tap('Ask the assistant about this');

  await app.tap('Subscribe');

  await expect(app.getText('About: Inflamed papule · Today')).toBeVisible();
});

test('subscribing from the blurred details shows them', async ({ app }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild' }) });
  await getScanRows(app).click();
  await app.tap('Unlock full details');

  await app.tap('Subscribe');

  await expect(app.getText('A pore blocked by oil and dead skin cells.')).toBeVisible();
});

test('subscribing releases the scans that wait for the allowance', async ({ app }) => {
  await app.launch({ history: createChinHistory({}, {}, {}) });
  await waitUntilQueueIsIdle(app);
  await expect(getScanRows(app)).toHaveText([/Mild/, /Mild/, /Waiting/]);
  await app.tap('Go unlimited');

  await app.tap('Subscribe');

  await expect(getScanRows(app)).toHaveText([/Mild/, /Mild/, /Mild/]);
});

test('a double tap on "Subscribe" starts one purchase', async ({ app, page }) => {
  await app.launch({ url: '/paywall', billing: { delayMs: 500 } });
  await page.evaluate(() => {
    const { billing } = globalThis.dappleDev.services;
    const { purchase } = billing;
    globalThis.purchaseCount = 0;
    billing.purchase = () => {
      globalThis.purchaseCount += 1;
      return purchase();
    };
  });

  await app.getControl('Subscribe').dblclick();

  await expect(getHomeTitle(app)).toBeVisible();
  expect(await page.evaluate(() => globalThis.purchaseCount)).toBe(1);
});

test('a double tap that opens the Paywall does not also tap "Subscribe"', async ({ app }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild' }) });
  await getScanRows(app).click();

  await app.getControl('Ask the assistant about this').dblclick();

  await app.tap('Close');
  await expect(app.getControl('Unlock full details')).toBeVisible();
});

const FAILURE_MESSAGES = {
  cancelled: "Cancelled. You weren't charged.",
  unavailable: "The store isn't available right now. Try again later.",
  network: "Couldn't reach the store. Check your connection.",
};

for (const [failureCode, message] of Object.entries(FAILURE_MESSAGES)) {
  test(`a purchase that fails with "${failureCode}" shows a toast on the Paywall`, async ({
    app,
  }) => {
    await app.launch({ url: '/paywall', billing: { failureCode } });

    await app.tap('Subscribe');

    await expect(app.getText(message)).toBeVisible();
    await expect(getPaywall(app)).toBeVisible();
  });
}

test('a pending purchase unlocks only when the store confirms it', async ({ app }) => {
  await app.launch({ billing: { purchaseResult: 'pending' } });
  await app.tap('Chat', 'tab');
  await app.tap('Subscribe');
  await expect(app.getText(/^Your purchase is pending/)).toBeVisible();
  await expect(getPaywall(app)).toBeVisible();

  await app.setBillingState({ subscription: 'active' });

  await expect(app.getControl('Message', 'textbox')).toBeVisible();
});

test('"Restore" without a purchase says that there is none', async ({ app }) => {
  await app.launch({ url: '/paywall' });

  await app.tap('Restore');

  await expect(app.getText("There's no active subscription to restore.")).toBeVisible();
});
