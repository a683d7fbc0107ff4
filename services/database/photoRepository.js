export async function listUnreferencedPhotos(connection) {
  const rows = await connection.getAllAsync('SELECT file_name FROM unreferenced_photos');
  return rows.map((row) => row.file_name);
}

export function insertUnreferencedPhotos(connection, fileNames) {
  return connection.runAsync(
    'INSERT OR IGNORE INTO unreferenced_photos SELECT value FROM json_each(?)',
    [JSON.stringify(fileNames)],
  );
}

export function deleteUnreferencedPhotos(connection, fileNames) {
  return connection.runAsync(
    'DELETE FROM unreferenced_photos WHERE file_name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileNames)],
  );
}

export function deleteAllUnreferencedPhotos(connection) {
  return connection.runAsync('DELETE FROM unreferenced_photos');
}
