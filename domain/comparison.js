import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getSeverityChange } from './severity';

/** Orders two `{takenAt, severity}` records by `takenAt` and describes the difference. */
export function compareScans(first, second) {
  const [before, after] = first.takenAt <= second.takenAt ? [first, second] : [second, first];
  return {
    before,
    after,
    dayCount: differenceInCalendarDays(after.takenAt, before.takenAt),
    change: getSeverityChange(before.severity, after.severity),
  };
}
