const { test, expect } = require('../support/fixtures');
const { HISTORY_WITH_LOCKED_SCAN, LOCKED_TEXT } = require('../support/steps');

/** Asserts that the document, hidden screens included, has no text or photo of the locked scan. */
async function expectNoLockedContent({ page }, scanId) {
  const html = await page.content();
  for (const text of [...Object.values(LOCKED_TEXT), `${scanId}.jpg`]) {
    expect(html).not.toContain(text);
  }
}

test('no deep link puts locked text or a locked photo in the document', async ({ app }) => {
  const { bumpIds, scanIds } = await app.launch({ history: HISTORY_WITH_LOCKED_SCAN });
  const [lockedScanId] = scanIds;
  const expectedTextByUrl = {
    [`/scan/${lockedScanId}`]: 'Earlier scans are locked',
    [`/photo/${lockedScanId}`]: 'Earlier scans are locked',
    [`/analyzing/${lockedScanId}`]: 'Earlier scans are locked',
    [`/bump/${bumpIds[0]}`]: 'First scan · Earlier scan',
    [`/compare/${bumpIds[0]}`]: '13 days apart',
    '/history': 'Earlier scan',
  };

  for (const [url, expectedText] of Object.entries(expectedTextByUrl)) {
    await test.step(url, async () => {
      await app.open(url);
      await expect(app.getText(expectedText)).toBeVisible();
      await expectNoLockedContent(app, lockedScanId);
    });
  }
});

test('a deep link to Chat shows a free user no messages', async ({ app, page }) => {
  await app.launch({ history: { messages: [{ role: 'assistant', text: 'An earlier reply' }] } });

  await app.open('/chat');

  await expect(app.getText('Chat is part of Dapple Plus')).toBeVisible();
  await expect(page.getByText('An earlier reply')).toHaveCount(0);
});

test('the severity filter does not match a locked scan', async ({ app }) => {
  await app.launch({ history: HISTORY_WITH_LOCKED_SCAN, url: '/history' });

  await app.tap('Moderate', 'radio');

  await expect(app.getText('No moderate scans')).toBeVisible();
});

test('a lapse relocks the open scan, and renewal unlocks it again', async ({ app }) => {
  const history = HISTORY_WITH_LOCKED_SCAN;
  const { scanIds } = await app.launch({ isSubscriber: true, history, url: '/history' });
  await app.tap(new RegExp(`^${LOCKED_TEXT.bumpType}`));
  await expect(app.getText(LOCKED_TEXT.summary)).toBeVisible();

  await app.setBillingState({ subscription: 'expired' });
  await expect(app.getText('Earlier scans are locked')).toBeVisible();
  await expectNoLockedContent(app, scanIds[0]);

  await app.tap('Unlock full history');
  await app.tap('Subscribe');
  await expect(app.getText(LOCKED_TEXT.summary)).toBeVisible();
});

test('an unreachable store keeps a subscriber unlocked for 72 hours', async ({ app }) => {
  await app.launch({ isSubscriber: true, url: '/settings', billing: { failureCode: 'network' } });

  await app.setDevSettings({ clockOffsetDays: 2 });
  await app.open('/settings');
  await expect(app.getText('Active')).toBeVisible();

  await app.setDevSettings({ clockOffsetDays: 4 });
  await expect(app.getText('Free plan')).toBeVisible();
});
