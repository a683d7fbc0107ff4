import { findBump, insertBump } from '../../services/database/bumpRepository';
import { insertAnalysis, insertScan } from '../../services/database/scanRepository';
import { incrementScansUsed } from '../../services/database/usageRepository';
import { buildAnalysis } from '../fixtures/analysis';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Stores scans with their photos and bumps in an open database, and resolves with the scans. It
 * charges no allowance and does not start the queue.
 *
 * @param {object[]} scans Oldest first. Any scan field can be set. By default each is `done`, has
 *   a bump of its own, and is dated one day after the previous one, the last yesterday. Scans with
 *   the same `bumpId` share a bump. `bump` and `analysis` override fields of those records.
 */
export function seedScans(services, scans) {
  const nowTime = services.clock.getNow().getTime();
  return services.database.write(async (connection) => {
    const storedScans = [];
    for (const [index, scan] of scans.entries()) {
      const takenAt = new Date(nowTime - (scans.length - index) * DAY_MS).toISOString();
      storedScans.push(await storeScan(services, connection, { takenAt, ...scan }));
    }
    return storedScans;
  });
}

async function storeScan({ createId, fileSystem, photoStore }, connection, overrides) {
  const { id = createId(), bumpId = createId(), bump, analysis, ...fields } = overrides;
  const { createdAt = fields.takenAt, status = 'done' } = fields;
  const scan = { ...fields, id, bumpId, createdAt, status, photoFileName: `${id}.jpg` };

  if (!(await findBump(connection, bumpId))) {
    await insertBump(connection, { id: bumpId, label: null, bodyArea: 'face', createdAt, ...bump });
  }
  await insertScan(connection, scan);
  if (status === 'done') {
    const record = { id: createId(), scanId: id, createdAt, ...buildAnalysis(analysis) };
    await insertAnalysis(connection, record);
  }
  const photoBase64 = Buffer.from(`photo ${id}`).toString('base64');
  await fileSystem.writeBase64(photoStore.getUri(scan.photoFileName), photoBase64);
  return scan;
}

/** Charges `scanCount` scans to the current week's allowance. */
export function seedUsage({ database, clock }, scanCount) {
  return database.write(async (connection) => {
    for (let index = 0; index < scanCount; index += 1) {
      await incrementScansUsed(connection, clock.getNow());
    }
  });
}
