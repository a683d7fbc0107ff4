import { sumSizes } from '../../domain/backup';
import { logError } from '../../utils/logError';
import { findScan } from '../database/scanQueries';
import { updateScanState } from '../database/scanRepository';
import { parseArchive } from './archiveParser';
import { mergeRecords, readPhotoReferences } from './backupRepository';
import { checkFreeSpace, withHandle } from './fileAccess';
import { readZipEntry } from './zipEntryReader';

const EXTRACTED_PERCENT = 90;
const INSERTED_PERCENT = 99;

/** Rows, indexes and the journal take more space than the records' JSON. */
const DATABASE_SIZE_FACTOR = 3;

export function createArchiveImporter({ database, photoStore, fileSystem, createId }) {
  const hasPhoto = (fileName) => fileSystem.hasFile(photoStore.getUri(fileName));
  const createFileName = () => `${createId()}.jpg`;

  /**
   * Returns the `newScans` to insert, the `extractions` of entries to unused file names, and the
   * `restorations` that then move such a file to an existing scan whose photo is missing.
   */
  async function planImport({ records, findPhotoEntry }, progress) {
    const { fileNamesByScanId, referencedFileNames } = await database.read(readPhotoReferences);
    const plan = { newScans: [], extractions: [], restorations: [] };

    async function planNewScan(scan, entry) {
      const isNameInUse =
        referencedFileNames.has(scan.photoFileName) || (await hasPhoto(scan.photoFileName));
      const fileName = isNameInUse ? createFileName() : scan.photoFileName;
      plan.newScans.push({ ...scan, photoFileName: fileName });
      if (entry) plan.extractions.push({ entry, fileName });
    }

    async function planExistingScan({ id: scanId }, entry) {
      const destinationName = fileNamesByScanId.get(scanId);
      if (!entry || (await hasPhoto(destinationName))) return;
      const sourceName = createFileName();
      plan.extractions.push({ entry, fileName: sourceName });
      plan.restorations.push({ scanId, sourceName, destinationName });
    }

    for (const scan of records.scans) {
      const planScan = fileNamesByScanId.has(scan.id) ? planExistingScan : planNewScan;
      await planScan(scan, findPhotoEntry(scan.photoFileName));
      await progress.checkpoint();
    }
    return plan;
  }

  async function extractPhotos(reader, extractions, advance) {
    for (const { entry, fileName } of extractions) {
      await withHandle(fileSystem.openWriter(photoStore.getUri(fileName)), (writer) =>
        readZipEntry(reader, entry, async (chunk) => {
          await writer.write(chunk);
          await advance(chunk.length);
        }),
      );
    }
  }

  async function restorePhotos(connection, restorations) {
    for (const { scanId, sourceName, destinationName } of restorations) {
      const scan = await findScan(connection, scanId);
      // A scan that was deleted after planning must not leave a file behind.
      if (!scan) continue;
      if (scan.failureReason === 'photo_missing') {
        await updateScanState(connection, scanId, { ...scan, failureReason: 'skipped' });
      }
      await fileSystem.moveFile(photoStore.getUri(sourceName), photoStore.getUri(destinationName));
    }
  }

  async function undoRestorations(restorations) {
    for (const { destinationName } of restorations) {
      await fileSystem.deleteFile(photoStore.getUri(destinationName));
    }
  }

  async function mergeArchive(reader, progress) {
    const archive = await parseArchive(reader, progress);
    const { bumps, messages } = archive.records;
    const { newScans, extractions, restorations } = await planImport(archive, progress);
    const photoBytes = sumSizes(extractions.map(({ entry }) => entry));
    await checkFreeSpace(fileSystem, photoBytes + archive.recordBytes * DATABASE_SIZE_FACTOR);

    async function insertRows(connection) {
      const advance = progress.startPhase(INSERTED_PERCENT, newScans.length + messages.length);
      const records = { bumps, newScans, messages };
      const counts = await mergeRecords(connection, records, () => advance(1));
      await restorePhotos(connection, restorations);
      await progress.checkpoint();
      return counts;
    }

    try {
      return await photoStore.addPhotos({
        fileNames: extractions.map(({ fileName }) => fileName),
        writeFiles: () =>
          extractPhotos(reader, extractions, progress.startPhase(EXTRACTED_PERCENT, photoBytes)),
        insertRows,
      });
    } catch (error) {
      await undoRestorations(restorations).catch(logError);
      throw error;
    }
  }

  /** Merges the backup at `uri` completely or not at all. Resolves with the numbers added. */
  async function importArchive(uri, progress) {
    const reader = await fileSystem.openReader(uri);
    try {
      const counts = await mergeArchive(reader, progress);
      progress.finish();
      return counts;
    } finally {
      // A failure to close must not report a committed import as failed.
      await reader.close().catch(logError);
    }
  }

  return { importArchive };
}
