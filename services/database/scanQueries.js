import { FREE_UNLOCKED_SCAN_COUNT } from '../../domain/scanAccess';

const SCAN_COLUMNS = `
  scans.*, bumps.label, bumps.body_area, bumps.archived, bumps.scan_count,
  analyses.id AS analysis_id, analyses.created_at AS analyzed_at, analyses.fields_json`;

const SELECT_SCANS = `
  SELECT ${SCAN_COLUMNS} FROM scans
  JOIN bumps ON bumps.id = scans.bump_id
  LEFT JOIN analyses ON analyses.scan_id = scans.id`;

// A null $scanIds selects every scan; a JSON array restricts the query to those IDs.
const SCAN_ID_CONDITION =
  '($scanIds IS NULL OR scans.id IN (SELECT value FROM json_each($scanIds)))';

const encodeScanIds = (scanIds) => scanIds && JSON.stringify(scanIds);

function mapScan(row) {
  return {
    id: row.id,
    bumpId: row.bump_id,
    photoFileName: row.photo_file_name,
    takenAt: row.taken_at,
    createdAt: row.created_at,
    status: row.status,
    note: row.note,
    attempts: row.attempts,
    failureReason: row.failure_reason,
    nextAttemptAt: row.next_attempt_at,
    warningSigns: JSON.parse(row.warning_signs_json),
    analysisId: row.analysis_id,
    analysis: row.analysis_id && {
      ...JSON.parse(row.fields_json),
      id: row.analysis_id,
      scanId: row.id,
      createdAt: row.analyzed_at,
    },
    bump: {
      id: row.bump_id,
      label: row.label,
      bodyArea: row.body_area,
      archived: row.archived === 1,
      scanCount: row.scan_count,
    },
  };
}

async function selectScans(connection, sql, parameters) {
  const rows = await connection.getAllAsync(sql, parameters);
  return rows.map(mapScan);
}

export async function findScan(connection, scanId) {
  const [scan] = await selectScans(connection, `${SELECT_SCANS} WHERE scans.id = ?`, [scanId]);
  return scan ?? null;
}

/** Lists scans in the order in which they were added, newest first. */
export function listLatestScans(connection, { offset, limit }) {
  return selectScans(
    connection,
    `${SELECT_SCANS} ORDER BY scans.created_at DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Lists scans that have an analysis, most recently analyzed first. */
export function listAnalyzedScans(connection, { offset, limit }) {
  return selectScans(
    connection,
    `${SELECT_SCANS} WHERE analyses.id IS NOT NULL
     ORDER BY analyses.created_at DESC, analyses.id DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export function listLatestAnalyzedScans(connection) {
  return listAnalyzedScans(connection, { offset: 0, limit: FREE_UNLOCKED_SCAN_COUNT });
}

export function listBumpScans(connection, bumpId, { offset, limit }) {
  return selectScans(
    connection,
    `${SELECT_SCANS} WHERE scans.bump_id = ?
     ORDER BY scans.taken_at DESC, scans.id LIMIT ? OFFSET ?`,
    [bumpId, limit, offset],
  );
}

/** Lists scans grouped by bump. CROSS JOIN fixes the join order, so the indexes do the sorting. */
export function listHistoryScans(connection, { severity, scanIds, offset, limit }) {
  return selectScans(
    connection,
    `SELECT ${SCAN_COLUMNS} FROM bumps
     CROSS JOIN scans ON scans.bump_id = bumps.id
     LEFT JOIN analyses ON analyses.scan_id = scans.id
     WHERE ${SCAN_ID_CONDITION} AND ($severity IS NULL OR analyses.severity = $severity)
     ORDER BY bumps.archived, bumps.last_scan_at DESC, bumps.id, scans.taken_at DESC, scans.id
     LIMIT $limit OFFSET $offset`,
    { $scanIds: encodeScanIds(scanIds), $severity: severity, $limit: limit, $offset: offset },
  );
}

/** Lists `{id, takenAt, severity, photoFileName}` for a bump's analyzed scans, oldest first. */
export function listSeverityPoints(connection, bumpId, scanIds) {
  return connection.getAllAsync(
    `SELECT scans.id, scans.taken_at AS takenAt, analyses.severity,
       scans.photo_file_name AS photoFileName
     FROM scans JOIN analyses ON analyses.scan_id = scans.id
     WHERE scans.bump_id = $bumpId AND ${SCAN_ID_CONDITION}
     ORDER BY scans.taken_at, scans.id DESC`,
    { $bumpId: bumpId, $scanIds: encodeScanIds(scanIds) },
  );
}

export async function countAnalyzedScans(connection, bumpId) {
  const { scanCount } = await connection.getFirstAsync(
    "SELECT count(*) AS scanCount FROM scans WHERE bump_id = ? AND +status = 'done'",
    [bumpId],
  );
  return scanCount;
}
