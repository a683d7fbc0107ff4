export function findDraft(connection) {
  return connection.getFirstAsync(
    `SELECT id, bump_id AS bumpId, photo_file_name AS photoFileName, taken_at AS takenAt
     FROM scan_draft`,
  );
}

/** Replaces the draft. A `bumpId` that no longer exists is stored as null. */
export async function replaceDraft(connection, { id, bumpId, photoFileName, takenAt }) {
  await deleteDraft(connection);
  await connection.runAsync(
    `INSERT INTO scan_draft (id, bump_id, photo_file_name, taken_at)
     VALUES (?, (SELECT id FROM bumps WHERE id = ?), ?, ?)`,
    [id, bumpId, photoFileName, takenAt],
  );
}

export function deleteDraft(connection) {
  return connection.runAsync('DELETE FROM scan_draft');
}
