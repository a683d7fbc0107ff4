import { seedScans } from '../../support/seedScans';
import {
  launchApp,
  relaunchApp,
  setLifecycleState,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

const DAY_MS = 86_400_000;

let app;
let notifications;

beforeEach(async () => {
  app = await launchApp({ now: new Date(2026, 5, 10, 12) });
  notifications = app.platform.notifications;
  await seedScans(app, [{ id: 'scan', bumpId: 'chin', bump: { label: 'Cyst' } }]);
});

/** Resolves with the scheduled days of the month, in order of time. */
async function listScheduledDays() {
  await waitUntilIdle();
  const dates = [...notifications.scheduled.values()].map(({ date }) => date);
  return dates.sort((first, second) => first - second).map((date) => date.getDate());
}

test('a denied permission changes nothing', async () => {
  notifications.isPermissionGranted = false;

  expect(await app.reminders.setReminderInterval('chin', 'weekly')).toBe(false);
  expect((await app.scanReader.getBump('chin')).reminderInterval).toBeNull();
});

describe('a reminder every 3 days for a bump that was scanned on the 9th', () => {
  beforeEach(async () => {
    await app.reminders.setReminderInterval('chin', 'every_3_days');
    await waitUntilIdle();
  });

  test('is scheduled from the last scan', async () => {
    expect(await listScheduledDays()).toEqual([12, 15, 18, 21]);
  });

  test('opens its bump and says nothing about it', () => {
    const [{ bumpId, title, body }] = notifications.scheduled.values();

    expect(bumpId).toBe('chin');
    expect(`${title} ${body}`).not.toMatch(/cyst|whitehead|face|skin|bump/i);
  });

  test('is rescheduled by a new scan', async () => {
    await submitScan(app, { bumpId: 'chin' });

    expect(await listScheduledDays()).toEqual([13, 16, 19, 22]);
  });

  test('is extended on foreground after some have fired', async () => {
    app.platform.clock.advance(6 * DAY_MS);
    await setLifecycleState(app, 'active');

    expect(await listScheduledDays()).toEqual([18, 21, 24, 27]);
  });

  test.each([
    ['turning it off', () => app.reminders.setReminderInterval('chin', null)],
    ['archiving the bump', () => app.scanEditor.setBumpArchived('chin', true)],
    ['deleting the bump', () => app.scanEditor.deleteBump('chin')],
    ['deleting the last scan', () => app.scanEditor.deleteScan('scan')],
  ])('is cancelled by %s after a relaunch', async (_, change) => {
    app = await relaunchApp(app);
    await change();

    expect(await listScheduledDays()).toEqual([]);
  });

  test('can be turned off without permission', async () => {
    notifications.isPermissionGranted = false;

    expect(await app.reminders.setReminderInterval('chin', null)).toBe(true);
    expect(await listScheduledDays()).toEqual([]);
  });

  test('is scheduled on foreground once permission returns', async () => {
    notifications.isPermissionGranted = false;
    await submitScan(app, { bumpId: 'chin' });
    notifications.isPermissionGranted = true;
    await setLifecycleState(app, 'active');

    expect(await listScheduledDays()).toEqual([13, 16, 19, 22]);
  });

  test.each([
    [1, []],
    [2, [{ id: 'chin' }]],
  ])('after %i days lists %j as due', async (dayCount, expectedBumps) => {
    app.platform.clock.advance(dayCount * DAY_MS);

    expect(await app.reminders.listDueBumps()).toMatchObject(expectedBumps);
  });
});
