import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const ADD_INTERVALS = {
  every_3_days: (date, count) => addDays(date, 3 * count),
  weekly: (date, count) => addDays(date, 7 * count),
  monthly: (date, count) => addMonths(date, count),
};

export const REMINDER_INTERVALS = Object.keys(ADD_INTERVALS);

const REMINDER_HOUR = 10;
const OCCURRENCES_PER_BUMP = 4;

// iOS keeps at most 64 scheduled notifications per app.
const MAX_SCHEDULED_COUNT = 60;

function getOccurrence({ lastScanAt, reminderInterval }, count) {
  return setHours(ADD_INTERVALS[reminderInterval](startOfDay(lastScanAt), count), REMINDER_HOUR);
}

/** A bump is due from the start of the local day on which its first reminder falls. */
export function isBumpDue(bump, now) {
  return startOfDay(getOccurrence(bump, 1)) <= now;
}

/** Returns the bump's next reminder times after `now`. They repeat until the next scan. */
export function getUpcomingOccurrences(bump, now) {
  const occurrences = [];
  for (let count = 1; occurrences.length < OCCURRENCES_PER_BUMP; count += 1) {
    const occurrence = getOccurrence(bump, count);
    if (occurrence > now) occurrences.push(occurrence);
  }
  return occurrences;
}

/** Returns the notifications that should be scheduled for `bumps`, soonest first. */
export function planReminders(bumps, now) {
  return bumps
    .flatMap((bump) =>
      getUpcomingOccurrences(bump, now).map((date) => ({
        id: `${bump.id}@${date.getTime()}`,
        bumpId: bump.id,
        date,
      })),
    )
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_SCHEDULED_COUNT);
}
