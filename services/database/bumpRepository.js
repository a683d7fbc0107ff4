const SELECT_BUMPS = `
  SELECT id, label, body_area AS bodyArea, created_at AS createdAt, archived,
    reminder_interval AS reminderInterval, scan_count AS scanCount, last_scan_at AS lastScanAt,
    (SELECT min(taken_at) FROM scans WHERE bump_id = bumps.id) AS firstScanAt
  FROM bumps`;

const mapBump = (row) => ({ ...row, archived: row.archived === 1 });

export async function findBump(connection, bumpId) {
  const row = await connection.getFirstAsync(`${SELECT_BUMPS} WHERE id = ?`, [bumpId]);
  return row && mapBump(row);
}

/** Lists bumps by their latest scan, archived ones last. */
export async function listBumps(connection, { offset, limit }) {
  const rows = await connection.getAllAsync(
    `${SELECT_BUMPS} ORDER BY archived, last_scan_at DESC, id LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(mapBump);
}

export async function listBumpsWithReminder(connection) {
  const rows = await connection.getAllAsync(
    `${SELECT_BUMPS} WHERE reminder_interval IS NOT NULL AND archived = 0 ORDER BY last_scan_at`,
  );
  return rows.map(mapBump);
}

export function countRecords(connection) {
  return connection.getFirstAsync(
    'SELECT (SELECT count(*) FROM bumps) AS bumpCount, (SELECT count(*) FROM scans) AS scanCount',
  );
}

export function insertBump(connection, bump) {
  const { id, label, bodyArea, createdAt, archived = false, reminderInterval = null } = bump;
  return connection.runAsync(
    `INSERT INTO bumps (id, label, body_area, created_at, archived, reminder_interval)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, label, bodyArea, createdAt, Number(archived), reminderInterval],
  );
}

export function updateBumpDetails(connection, bumpId, { label, bodyArea }) {
  return connection.runAsync('UPDATE bumps SET label = ?, body_area = ? WHERE id = ?', [
    label,
    bodyArea,
    bumpId,
  ]);
}

export function updateArchived(connection, bumpId, archived) {
  return connection.runAsync('UPDATE bumps SET archived = ? WHERE id = ?', [
    Number(archived),
    bumpId,
  ]);
}

export function updateReminderInterval(connection, bumpId, reminderInterval) {
  return connection.runAsync('UPDATE bumps SET reminder_interval = ? WHERE id = ?', [
    reminderInterval,
    bumpId,
  ]);
}

export function deleteBump(connection, bumpId) {
  return connection.runAsync('DELETE FROM bumps WHERE id = ?', [bumpId]);
}

export function deleteAllBumps(connection) {
  return connection.runAsync('DELETE FROM bumps');
}
