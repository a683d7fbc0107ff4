import { insertBump, listBumps } from '../database/bumpRepository';
import { insertMessage, listMessages } from '../database/chatRepository';
import { findDraft } from '../database/draftRepository';
import { listLatestScans } from '../database/scanQueries';
import { insertAnalysis, insertScan, updateScanState } from '../database/scanRepository';

const PAGE_SIZE = 250;

/**
 * Lists every record, and awaits `onPage()` between queries. Within one `database.read`, no write
 * comes between them.
 */
export async function readSnapshot(connection, onPage) {
  async function listAll(listPage) {
    const records = [];
    for (let offset = 0; records.length === offset; offset += PAGE_SIZE) {
      records.push(...(await listPage(connection, { offset, limit: PAGE_SIZE })));
      await onPage();
    }
    return records;
  }

  return {
    bumps: await listAll(listBumps),
    scans: (await listAll(listLatestScans)).reverse(),
    messages: (await listAll(listMessages)).reverse(),
  };
}

/** Returns `fileNamesByScanId`, and the set of `referencedFileNames`, which includes the draft's. */
export async function readPhotoReferences(connection) {
  const rows = await connection.getAllAsync('SELECT id, photo_file_name AS fileName FROM scans');
  const fileNamesByScanId = new Map(rows.map(({ id, fileName }) => [id, fileName]));
  const referencedFileNames = new Set(fileNamesByScanId.values());
  const draft = await findDraft(connection);
  if (draft) referencedFileNames.add(draft.photoFileName);
  return { fileNamesByScanId, referencedFileNames };
}

async function filterNewRecords(connection, tableName, records) {
  const rows = await connection.getAllAsync(`SELECT id FROM ${tableName}`);
  const existingIds = new Set(rows.map((row) => row.id));
  return records.filter((record) => !existingIds.has(record.id));
}

async function insertScanWithAnalysis(connection, scan) {
  await insertScan(connection, scan);
  if (scan.nextAttemptAt) await updateScanState(connection, scan.id, scan);
  if (scan.analysis) await insertAnalysis(connection, { ...scan.analysis, scanId: scan.id });
}

/**
 * Inserts `newScans`, those of their bumps that do not exist, and the messages that do not exist.
 * Awaits `onRecord()` after each scan and message, and resolves with the numbers inserted.
 */
export async function mergeRecords(connection, { bumps, newScans, messages }, onRecord) {
  const bumpIds = new Set(newScans.map((scan) => scan.bumpId));
  const referencedBumps = bumps.filter((bump) => bumpIds.has(bump.id));
  const newBumps = await filterNewRecords(connection, 'bumps', referencedBumps);
  const newMessages = await filterNewRecords(connection, 'chat_messages', messages);

  for (const bump of newBumps) await insertBump(connection, bump);
  for (const scan of newScans) {
    await insertScanWithAnalysis(connection, scan);
    await onRecord();
  }
  for (const message of newMessages) {
    await insertMessage(connection, message);
    await onRecord();
  }
  return {
    bumpCount: newBumps.length,
    scanCount: newScans.length,
    messageCount: newMessages.length,
  };
}
