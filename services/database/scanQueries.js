import { FREE_UNLOCKED_SCAN_COUNT } from '../../domain/scanAccess';

const SCAN_COLUMNS = `
  scans.*, bumps.label, bumps.body_area, bumps.archived, bumps.scan_count,
  analyses.id AS analysis_id, analyses.created_at AS analyzed_at, analyses.fields_json`;

const SELECT_SCANS = `
  SELECT ${SCAN_COLUMNS} FROM scans
  JOIN bumps ON bumps.id = scans.bump_id
  LEFT JOIN analyses ON analyses.scan_id = scans.id`;

// CROSS JOIN fixes the join order, so that the indexes do the sorting.
const SELECT_SCANS_BY_BUMP = `
  SELECT ${SCAN_COLUMNS} FROM bumps
  CROSS JOIN scans ON scans.bump_id = bumps.id
  LEFT JOIN analyses ON analyses.scan_id = scans.id`;

const HISTORY_ORDER = `
  ORDER BY bumps.archived, bumps.last_scan_at DESC, bumps.id, scans.taken_at DESC, scans.id`;

/** Each condition selects the partial index of the bumps that have a scan of that severity. */
const SEVERITY_CONDITIONS = {
  mild: "bumps.mild_count > 0 AND scans.severity = 'mild'",
  moderate: "bumps.moderate_count > 0 AND scans.severity = 'moderate'",
  severe: "bumps.severe_count > 0 AND scans.severity = 'severe'",
};

const SCAN_ID_CONDITION = 'scans.id IN (SELECT value FROM json_each(?))';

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

/** Lists scans grouped by bump. A null `severity` selects every scan. */
export function listHistoryScans(connection, severity, { offset, limit }) {
  const condition = severity ? SEVERITY_CONDITIONS[severity] : 'TRUE';
  return selectScans(
    connection,
    `${SELECT_SCANS_BY_BUMP} WHERE ${condition} ${HISTORY_ORDER} LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Lists the scans with `scanIds` in the order of `listHistoryScans`. */
export function listHistoryScansById(connection, scanIds, { offset, limit }) {
  return selectScans(
    connection,
    `${SELECT_SCANS} WHERE ${SCAN_ID_CONDITION} ${HISTORY_ORDER} LIMIT ? OFFSET ?`,
    [JSON.stringify(scanIds), limit, offset],
  );
}

function selectSeverityPoints(connection, condition, parameters) {
  return connection.getAllAsync(
    `SELECT id, taken_at AS takenAt, severity, photo_file_name AS photoFileName FROM scans
     WHERE ${condition} AND severity IS NOT NULL ORDER BY taken_at, id DESC`,
    parameters,
  );
}

/** Lists `{id, takenAt, severity, photoFileName}` for a bump's analyzed scans, oldest first. */
export function listSeverityPoints(connection, bumpId) {
  return selectSeverityPoints(connection, 'bump_id = ?', [bumpId]);
}

/** Like `listSeverityPoints`, for the scans with `scanIds`. */
export function listSeverityPointsById(connection, scanIds) {
  return selectSeverityPoints(connection, SCAN_ID_CONDITION, [JSON.stringify(scanIds)]);
}

export async function countAnalyzedScans(connection, bumpId) {
  const { scanCount } = await connection.getFirstAsync(
    'SELECT mild_count + moderate_count + severe_count AS scanCount FROM bumps WHERE id = ?',
    [bumpId],
  );
  return scanCount;
}
