const { getPhotoPath } = require('../support/AppDriver');
const { listNotifications, tapNextNotification } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { createChinHistory, getHomeTitle, openBump } = require('../support/steps');

const HISTORY = createChinHistory({ id: 'scan', severity: 'mild' });

const getLockScreen = (app) => app.getText('Dapple is locked');
const getLockSwitch = (app) => app.getControl(/^App lock/, 'switch');

async function unlock(app) {
  await app.setDevSettings({ authenticationResult: 'success' });
  await app.tap('Unlock');
}

test('follow-up 6: app lock cannot be turned on without a device passcode', async ({ app }) => {
  await app.launch({ url: '/settings', authenticationResult: 'no_passcode' });

  await getLockSwitch(app).click();

  await expect(app.getText("Set a passcode in your phone's settings first.")).toBeVisible();
  await expect(getLockSwitch(app)).not.toBeChecked();
});

test.describe('with app lock on', () => {
  // The lock screen prompts by itself, so authentication fails until a test calls `unlock`.
  test.beforeEach(async ({ app }) => {
    await app.launch({ url: '/settings', history: HISTORY });
    await getLockSwitch(app).click();
    await expect(getLockSwitch(app)).toBeChecked();
    await app.setDevSettings({ authenticationResult: 'failure' });
    await app.tap('Home', 'tab');
  });

  test('follow-up 6: launch requires authentication', async ({ app }) => {
    await app.open('/');
    await app.tap('Unlock');
    await expect(getLockScreen(app)).toBeVisible();
    await expect(getHomeTitle(app)).toBeHidden();

    await unlock(app);

    await expect(getHomeTitle(app)).toBeVisible();
  });

  test('follow-up 6: a deep link opens only after authentication', async ({ app }) => {
    await app.open('/scan/scan');
    await expect(getLockScreen(app)).toBeVisible();
    await expect(app.getControl('Inflamed papule', 'heading')).toBeHidden();

    await unlock(app);

    await expect(app.getControl('Inflamed papule', 'heading')).toBeVisible();
  });

  test('follow-up 6: a notification opens its bump only after authentication', async ({
    app,
    page,
  }) => {
    await openBump(app);
    await app.tap(/^Reminder,/);
    await app.tapInSheet('Weekly', 'radio');
    await expect.poll(() => listNotifications(app)).not.toEqual([]);
    await app.tap('Back');
    await app.setVisibility('hidden');

    await app.setVisibility('visible');
    await tapNextNotification(app);

    await expect(page).toHaveURL(/\/bump\//);
    await expect(getLockScreen(app)).toBeVisible();
    await expect(app.getControl('Chin', 'heading')).toBeHidden();
    await unlock(app);
    await expect(app.getControl('Chin', 'heading')).toBeVisible();
  });

  test('follow-up 6: the app is covered in the background and locked on return', async ({
    app,
  }) => {
    await expect(getHomeTitle(app)).toBeVisible();

    await app.setVisibility('hidden');
    await expect(getHomeTitle(app)).toBeHidden();

    await app.setVisibility('visible');
    await expect(getLockScreen(app)).toBeVisible();
  });

  test('follow-up 6: returning from the photo picker does not lock', async ({ app, page }) => {
    await app.tap('New scan');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Library')]);

    await app.setVisibility('hidden');
    await app.setVisibility('visible');
    await chooser.setFiles(getPhotoPath('light_week_1'));

    await expect(app.getControl('Analyze')).toBeVisible();
    await expect(getLockScreen(app)).toBeHidden();
  });

  test('follow-up 6: removing the device passcode turns the lock off', async ({ app }) => {
    await app.setDevSettings({ authenticationResult: 'no_passcode' });

    await app.open('/settings');

    await expect(getLockSwitch(app)).not.toBeChecked();
  });
});
