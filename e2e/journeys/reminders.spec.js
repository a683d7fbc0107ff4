const { differenceInCalendarDays } = require('date-fns');
const { getPhotoPath } = require('../support/AppDriver');
const { listNotifications, tapNextNotification } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { createChinHistory, openBump, selectMenuItem } = require('../support/steps');

const HISTORY = createChinHistory({ daysAgo: 2, severity: 'mild' });

async function selectReminder(app, intervalName) {
  await app.tap(/^Reminder,/);
  await app.tapInSheet(intervalName, 'radio');
}

/** Returns the calendar days until the next notification, or null when none is scheduled. */
async function getDaysUntilReminder(app) {
  const [next] = await listNotifications(app);
  return next ? differenceInCalendarDays(next.date, new Date()) : null;
}

test('follow-up 3: denied notifications show the explanation and schedule nothing', async ({
  app,
}) => {
  await app.launch({ history: HISTORY, deniedPermissions: ['notifications'] });
  await openBump(app);

  await selectReminder(app, 'Weekly');

  await expect(app.getText('Notifications are off')).toBeVisible();
  await expect(app.getControl('Open Settings')).toBeVisible();
  await app.tapInSheet('Close');
  await expect(app.getControl('Reminder, Off')).toBeVisible();
  expect(await listNotifications(app)).toEqual([]);
});

test.describe('with a weekly reminder, two days after the last scan', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ history: HISTORY });
    await openBump(app);
    await selectReminder(app, 'Weekly');
    await expect.poll(() => getDaysUntilReminder(app)).toBe(5);
  });

  test('follow-up 3: the notification text reveals nothing about the skin', async ({ app }) => {
    const [{ title, body }] = await listNotifications(app);

    expect(title).toBe('Time for your check-in');
    expect(body).toBe('Open the app when you have a moment.');
  });

  test('follow-up 3: tapping the notification opens its bump', async ({ app }) => {
    await app.tap('Back');
    await app.tap('Settings', 'tab');

    await tapNextNotification(app);

    await expect(app.getControl('Chin', 'heading')).toBeVisible();
    await expect(app.getControl(/^Reminder, Weekly · Next on/)).toBeVisible();
  });

  test('follow-up 3: a new scan reschedules the reminder', async ({ app }) => {
    await app.tap('Add scan');
    await app.chooseFile('Library', getPhotoPath('light_week_2'));
    await app.tap('Analyze');

    await expect.poll(() => getDaysUntilReminder(app)).toBe(7);
  });

  test('follow-up 3: "Off" cancels the reminder', async ({ app }) => {
    await selectReminder(app, 'Off');

    await expect.poll(() => listNotifications(app)).toEqual([]);
  });

  test('follow-up 3: healing cancels the reminder', async ({ app }) => {
    await selectMenuItem(app, 'Mark as healed');

    await expect.poll(() => listNotifications(app)).toEqual([]);
  });

  test('follow-up 3: deleting the bump cancels the reminder', async ({ app }) => {
    await selectMenuItem(app, 'Delete bump');
    await app.tapInSheet('Delete');

    await expect.poll(() => listNotifications(app)).toEqual([]);
  });

  test('follow-up 3: Home lists the bump once it is due', async ({ app }) => {
    await app.tap('Back');
    await app.tap('Home', 'tab');
    await expect(app.getText('Latest scans')).toBeVisible();
    await expect(app.getText('Due for a new photo')).toBeHidden();

    await app.setDevSettings({ clockOffsetDays: 5 });

    await expect(app.getText('Due for a new photo')).toBeVisible();
    await app.tap(/^Chin, Last scan/);
    await expect(app.getControl('Reminder, Weekly · Due now')).toBeVisible();
  });
});
