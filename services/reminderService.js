import { Mutex } from 'async-mutex';
import { isBumpDue, planReminders } from '../domain/reminders';
import { translate } from '../i18n';
import { listBumpsWithReminder, updateReminderInterval } from './database/bumpRepository';

/**
 * Local reminders. The scheduled notifications are derived from the database, so scanning, healing,
 * moving, deleting and importing need no reminder code of their own.
 */
export function createReminderService({ database, notifications, appLock, clock }) {
  const mutex = new Mutex();
  /** The IDs that the system holds, or null until they have been read. */
  let scheduledIds = null;

  async function synchronize() {
    const reminders = planReminders(await database.read(listBumpsWithReminder), clock.getNow());
    const plannedIds = new Set(reminders.map(({ id }) => id));
    scheduledIds ??= new Set(await notifications.listScheduledIds());

    for (const id of [...scheduledIds].filter((id) => !plannedIds.has(id))) {
      await notifications.cancel(id);
      scheduledIds.delete(id);
    }
    const missingReminders = reminders.filter(({ id }) => !scheduledIds.has(id));
    if (missingReminders.length === 0 || !(await notifications.hasPermission())) return;
    for (const reminder of missingReminders) {
      const title = translate('reminders.notificationTitle');
      const body = translate('reminders.notificationBody');
      await notifications.schedule({ ...reminder, title, body });
      scheduledIds.add(reminder.id);
    }
  }

  const requestPermission = () =>
    appLock.runExternalActivity(() => notifications.requestPermission());

  return {
    synchronize: () => mutex.runExclusive(synchronize),
    hasPermission: () => notifications.hasPermission(),

    /** Calls `listener(bumpId)` when a reminder is tapped, including one that launched the app. */
    subscribeToTaps: (listener) => notifications.subscribeToTaps(listener),

    /** Resolves with false, and changes nothing, when notification permission is denied. */
    async setReminderInterval(bumpId, reminderInterval) {
      if (reminderInterval && !(await requestPermission())) return false;
      await database.write((connection) =>
        updateReminderInterval(connection, bumpId, reminderInterval),
      );
      return true;
    },

    async listDueBumps() {
      const bumps = await database.read(listBumpsWithReminder);
      return bumps.filter((bump) => isBumpDue(bump, clock.getNow()));
    },
  };
}
