import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const FREE_SCANS_PER_WEEK = 2;

/** Returns the local date (yyyy-MM-dd) of the Monday that starts the week of `now`. */
export function getWeekStart(now) {
  return lightFormat(startOfISOWeek(now), 'yyyy-MM-dd');
}

export function getAllowance({ isSubscriber, scansUsed }) {
  const remainingScanCount = Math.max(0, FREE_SCANS_PER_WEEK - scansUsed);
  return { remainingScanCount, canAnalyze: isSubscriber || remainingScanCount > 0 };
}
