import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getSeverityTrend } from './severity';

export const WARNING_SIGNS = [
  'bleeding',
  'growing_fast',
  'changed_mole',
  'fever',
  'spreading_redness',
  'not_healed',
];
const URGENT_WARNING_SIGNS = ['fever', 'spreading_redness'];
const UNHEALED_DAY_COUNT = 28;

/** Returns what the professional-care banner shows for a scan, or null when it is not raised. */
export function getCareWarning({ warningSigns, analysis }) {
  if (warningSigns.length === 0 && !analysis?.seeProfessional) return null;
  return {
    isUrgent: warningSigns.some((sign) => URGENT_WARNING_SIGNS.includes(sign)),
    warningSigns,
    reason: analysis?.seeProfessional ? analysis.professionalReason : null,
  };
}

/**
 * Returns why a bump's course calls for a professional, or null.
 *
 * @param {{severity: string}[]} points The bump's unlocked results, oldest first.
 * @returns {'worsened' | 'unhealed' | null}
 */
export function getBumpAdvice({ archived, firstScanAt }, points, now) {
  if (archived) return null;
  const trends = [getSeverityTrend(points), getSeverityTrend(points.slice(-2))];
  if (trends.includes('worse')) return 'worsened';
  return differenceInCalendarDays(now, firstScanAt) >= UNHEALED_DAY_COUNT ? 'unhealed' : null;
}
