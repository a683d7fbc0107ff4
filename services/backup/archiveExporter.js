import { strToU8 } from 'fflate';
import {
  MANIFEST_PATH,
  RECORD_PATHS,
  checkBackupSize,
  createManifest,
  getPhotoPath,
  sumSizes,
} from '../../domain/backup';
import { parseRecord } from '../../domain/backupRecords';
import { logError } from '../../utils/logError';
import { readSnapshot } from './backupRepository';
import { checkFreeSpace, readChunks, withHandle } from './fileAccess';
import { createZipWriter } from './zipWriter';

const MEASURED_PERCENT = 2;
const WRITTEN_PERCENT = 99;

/** Records pass the import's validation first, so that no export is unreadable later. */
async function encodeRecordFile(collectionName, records, progress) {
  const file = { path: RECORD_PATHS[collectionName], lines: [], size: 0 };
  for (const record of records) {
    const line = strToU8(`${JSON.stringify(parseRecord(collectionName, record))}\n`);
    file.lines.push(line);
    file.size += line.length;
    await progress.checkpoint();
  }
  return file;
}

export function createArchiveExporter({ database, photoStore, fileSystem, clock }) {
  /** Runs `operation(reader)` on a photo, unless its file is missing. */
  async function withPhoto(fileName, operation) {
    const uri = photoStore.getUri(fileName);
    if (await fileSystem.hasFile(uri)) await withHandle(fileSystem.openReader(uri), operation);
  }

  async function collectContents(progress) {
    const snapshot = await database.read((connection) =>
      readSnapshot(connection, progress.checkpoint),
    );
    const advance = progress.startPhase(MEASURED_PERCENT, snapshot.scans.length);
    const recordFiles = [];
    for (const [collectionName, records] of Object.entries(snapshot)) {
      recordFiles.push(await encodeRecordFile(collectionName, records, progress));
    }
    const photoFiles = [];
    for (const { photoFileName: fileName } of snapshot.scans) {
      await withPhoto(fileName, ({ size }) => photoFiles.push({ fileName, size }));
      await advance(1);
    }
    return { recordFiles, photoFiles };
  }

  async function writeEntries(zip, { recordFiles, photoFiles }, progress) {
    const advance = progress.startPhase(WRITTEN_PERCENT, sumSizes([...recordFiles, ...photoFiles]));
    const addEntry = (path, writeContent) =>
      zip.addEntry(path, (writeChunk) =>
        writeContent(async (chunk) => {
          await writeChunk(chunk);
          await advance(chunk.length);
        }),
      );

    const manifest = strToU8(JSON.stringify(createManifest(clock.getNow())));
    await zip.addEntry(MANIFEST_PATH, (writeChunk) => writeChunk(manifest));
    for (const { path, lines } of recordFiles) {
      await addEntry(path, async (writeChunk) => {
        for (const line of lines) await writeChunk(line);
      });
    }
    for (const { fileName } of photoFiles) {
      await withPhoto(fileName, (reader) =>
        addEntry(getPhotoPath(fileName), (writeChunk) =>
          readChunks(reader, { offset: 0, length: reader.size }, writeChunk),
        ),
      );
    }
    await zip.writeDirectory();
  }

  /** Writes the backup to `uri`. After a failure there is no file at `uri`. */
  async function exportArchive(uri, progress) {
    const contents = await collectContents(progress);
    await checkFreeSpace(fileSystem, checkBackupSize(contents));
    try {
      await withHandle(fileSystem.openWriter(uri), (writer) =>
        writeEntries(createZipWriter(writer), contents, progress),
      );
      await progress.checkpoint();
    } catch (error) {
      await fileSystem.deleteFile(uri).catch(logError);
      throw error;
    }
    progress.finish();
  }

  return { exportArchive };
}
