export const SCAN_STATUSES = ['pending', 'analyzing', 'done', 'failed'];
export const NOTE_MAX_LENGTH = 500;

/** Failures that count as an attempt and are retried automatically. */
const TRANSIENT_FAILURE_REASONS = ['timeout', 'network', 'server_error'];

export const FAILURE_REASONS = [
  ...TRANSIENT_FAILURE_REASONS,
  'rate_limited',
  'unreadable_result',
  'too_large',
  'request_rejected',
  'not_skin',
  'photo_missing',
  'skipped',
];

/** The delay after the first and the second attempt. The third failure is final. */
const RETRY_DELAYS_MS = [15_000, 60_000];

/** Returns the scan's `{status, attempts, failureReason, nextAttemptAt}` after a failure. */
export function getFailureOutcome(scan, { code: failureReason, retryAfterMs }, now) {
  const addDelay = (delayMs) => new Date(now.getTime() + delayMs).toISOString();
  if (failureReason === 'rate_limited') {
    const nextAttemptAt = addDelay(retryAfterMs);
    return { status: 'pending', attempts: scan.attempts, failureReason, nextAttemptAt };
  }
  const attempts = scan.attempts + 1;
  if (TRANSIENT_FAILURE_REASONS.includes(failureReason) && attempts <= RETRY_DELAYS_MS.length) {
    const nextAttemptAt = addDelay(RETRY_DELAYS_MS[attempts - 1]);
    return { status: 'pending', attempts, failureReason, nextAttemptAt };
  }
  return { status: 'failed', attempts, failureReason, nextAttemptAt: null };
}

/**
 * Refines `scan.status` with the reason that a pending scan is not being sent.
 *
 * @returns {'done' | 'failed' | 'analyzing' | 'over_allowance' | 'offline' | 'rate_limited'
 *   | 'retrying' | 'queued'}
 */
export function getScanPhase(scan, { isOnline, canAnalyze }) {
  if (scan.status !== 'pending') return scan.status;
  if (!canAnalyze) return 'over_allowance';
  if (!isOnline) return 'offline';
  if (!scan.nextAttemptAt) return 'queued';
  return scan.failureReason === 'rate_limited' ? 'rate_limited' : 'retrying';
}
