import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { translate } from '../i18n';

/** Beyond this distance, a date without its year could be mistaken for a recent one. */
export const MAX_DAYS_WITHOUT_YEAR = 300;

export const formatFullDate = (date) => format(date, 'd MMM yyyy');
export const formatWeekdayDate = (date) => format(date, 'EEEE d MMMM');
export const formatTime = (date) => format(date, 'h:mm aaa');

/** "6 Jan", or "6 Jan 2025" for a distant date. */
export function formatShortDate(date, now) {
  const isDistant = Math.abs(differenceInCalendarDays(now, date)) > MAX_DAYS_WITHOUT_YEAR;
  return isDistant ? formatFullDate(date) : format(date, 'd MMM');
}

/** The time for today, and else the short date. */
export function formatDateOrTime(date, now) {
  return differenceInCalendarDays(date, now) === 0 ? formatTime(date) : formatShortDate(date, now);
}

/** "Today", "Yesterday", "Tomorrow" or the short date. */
export function formatRelativeDate(date, now) {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return translate('dates.today');
  if (dayOffset === -1) return translate('dates.yesterday');
  if (dayOffset === 1) return translate('dates.tomorrow');
  return formatShortDate(date, now);
}

export function formatRelativeDateTime(date, now) {
  return translate('dates.dateTime', {
    date: formatRelativeDate(date, now),
    time: formatTime(date),
  });
}
