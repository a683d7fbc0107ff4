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

/**
 * Compare needs two unlocked results.
 *
 * @returns {'available' | 'locked' | 'too_few_results'}
 */
export function getComparisonAvailability({ points, lockedResultCount }) {
  if (points.length >= 2) return 'available';
  return points.length + lockedResultCount >= 2 ? 'locked' : 'too_few_results';
}
