/**
 * Finds the newest scan that may be sent at `now`. The queue is serial and calls this between
 * requests, so a row that is still `analyzing` lost its outcome and is sent again.
 */
export function findNextQueuedScan(connection, now) {
  return connection.getFirstAsync(
    `SELECT id, attempts, photo_file_name AS photoFileName FROM scans
     WHERE status IN ('pending', 'analyzing') AND (next_attempt_at IS NULL OR next_attempt_at <= ?)
     ORDER BY created_at DESC, rowid DESC LIMIT 1`,
    [now.toISOString()],
  );
}

/** Returns the earliest time after `now` at which a postponed scan may be sent, or null. */
export async function findNextAttemptTime(connection, now) {
  const { nextAttemptAt } = await connection.getFirstAsync(
    `SELECT min(next_attempt_at) AS nextAttemptAt FROM scans
     WHERE status = 'pending' AND next_attempt_at > ?`,
    [now.toISOString()],
  );
  return nextAttemptAt;
}

export function resetInterruptedScans(connection) {
  return connection.runAsync("UPDATE scans SET status = 'pending' WHERE status = 'analyzing'");
}

/** Ends the backoff of pending scans. A delay that the server requested stays. */
export function clearBackoff(connection) {
  return connection.runAsync(
    `UPDATE scans SET next_attempt_at = NULL
     WHERE status = 'pending' AND failure_reason <> 'rate_limited'`,
  );
}

export function postponePendingScans(connection, nextAttemptAt) {
  return connection.runAsync(
    "UPDATE scans SET failure_reason = 'rate_limited', next_attempt_at = ? WHERE status = 'pending'",
    [nextAttemptAt],
  );
}
