export const SEVERITIES = ['mild', 'moderate', 'severe'];

/** mild = 1, moderate = 2, severe = 3. */
export function getSeverityLevel(severity) {
  return SEVERITIES.indexOf(severity) + 1;
}

/** @returns {'improved' | 'same' | 'worse'} */
export function getSeverityChange(earlierSeverity, laterSeverity) {
  const difference = getSeverityLevel(laterSeverity) - getSeverityLevel(earlierSeverity);
  if (difference === 0) return 'same';
  return difference > 0 ? 'worse' : 'improved';
}

/** Returns the change from the first to the last of `points`, or null for fewer than two. */
export function getSeverityTrend(points) {
  if (points.length < 2) return null;
  return getSeverityChange(points[0].severity, points.at(-1).severity);
}
