export function insertScan(connection, scan) {
  const { id, bumpId, photoFileName, takenAt, createdAt, status } = scan;
  const { note = '', attempts = 0, failureReason = null, warningSigns = [] } = scan;
  return connection.runAsync(
    `INSERT INTO scans (id, bump_id, photo_file_name, taken_at, created_at, status, note, attempts,
       failure_reason, warning_signs_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      bumpId,
      photoFileName,
      takenAt,
      createdAt,
      status,
      note,
      attempts,
      failureReason,
      JSON.stringify(warningSigns),
    ],
  );
}

export function insertAnalysis(connection, { id, scanId, createdAt, ...fields }) {
  return connection.runAsync(
    'INSERT INTO analyses (id, scan_id, created_at, severity, fields_json) VALUES (?, ?, ?, ?, ?)',
    [id, scanId, createdAt, fields.severity, JSON.stringify(fields)],
  );
}

/** Returns the `createdAt` of the latest analysis, or null. */
export async function findLastAnalysisTime(connection) {
  const { createdAt } = await connection.getFirstAsync(
    'SELECT max(created_at) AS createdAt FROM analyses',
  );
  return createdAt;
}

export function updateScanState(connection, scanId, state) {
  const { status, attempts, failureReason = null, nextAttemptAt = null } = state;
  return connection.runAsync(
    'UPDATE scans SET status = ?, attempts = ?, failure_reason = ?, next_attempt_at = ? WHERE id = ?',
    [status, attempts, failureReason, nextAttemptAt, scanId],
  );
}

export function updateNote(connection, scanId, note) {
  return connection.runAsync('UPDATE scans SET note = ? WHERE id = ?', [note, scanId]);
}

export function updateWarningSigns(connection, scanId, warningSigns) {
  return connection.runAsync('UPDATE scans SET warning_signs_json = ? WHERE id = ?', [
    JSON.stringify(warningSigns),
    scanId,
  ]);
}

export function updateBumpId(connection, scanId, bumpId) {
  return connection.runAsync('UPDATE scans SET bump_id = ? WHERE id = ?', [bumpId, scanId]);
}

export function deleteScan(connection, scanId) {
  return connection.runAsync('DELETE FROM scans WHERE id = ?', [scanId]);
}
