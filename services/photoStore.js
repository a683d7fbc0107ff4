import { Mutex } from 'async-mutex';
import { logError } from '../utils/logError';
import {
  deleteAllUnreferencedPhotos,
  deleteUnreferencedPhotos,
  insertUnreferencedPhotos,
  listUnreferencedPhotos,
} from './database/photoRepository';

/**
 * Keeps the private photo directory in step with the database. Rows hold file names only, because
 * iOS moves the documents directory when the app is updated.
 */
export function createPhotoStore({ database, fileSystem }) {
  const mutex = new Mutex();
  const getDirectoryUri = () => `${fileSystem.getDocumentDirectoryUri()}photos/`;
  const getUri = (fileName) => `${getDirectoryUri()}${fileName}`;

  async function deleteUnreferencedFiles() {
    const fileNames = await database.read(listUnreferencedPhotos);
    if (fileNames.length === 0) return;
    for (const fileName of fileNames) await fileSystem.deleteFile(getUri(fileName));
    await database.write((connection) => deleteUnreferencedPhotos(connection, fileNames));
  }

  /**
   * Adds files together with the rows that refer to them, or neither.
   *
   * @param {object} options
   * @param {string[]} options.fileNames Names that no row refers to yet.
   * @param {() => Promise<void>} options.writeFiles Writes each file to `getUri(fileName)`.
   * @param {(connection: object) => Promise<any>} options.insertRows Runs in one transaction.
   */
  async function addPhotos({ fileNames, writeFiles, insertRows }) {
    await database.write((connection) => insertUnreferencedPhotos(connection, fileNames));
    try {
      await fileSystem.createDirectory(getDirectoryUri());
      await writeFiles();
      return await database.write(insertRows);
    } finally {
      // A cleanup failure must not replace the outcome. The next launch repeats the cleanup.
      await deleteUnreferencedFiles().catch(logError);
    }
  }

  /** Runs `deleteRows(connection)` in a transaction, then deletes the files of those rows. */
  async function deletePhotos(deleteRows) {
    await database.write(deleteRows);
    await deleteUnreferencedFiles();
  }

  /** Like `deletePhotos`, for a `deleteRows` that leaves no photo referenced. */
  async function deleteAllPhotos(deleteRows) {
    await database.write(deleteRows);
    await fileSystem.deleteDirectory(getDirectoryUri());
    await database.write(deleteAllUnreferencedPhotos);
  }

  return {
    getUri,
    deleteAllPhotos: (deleteRows) => mutex.runExclusive(() => deleteAllPhotos(deleteRows)),
    addPhotos: (options) => mutex.runExclusive(() => addPhotos(options)),
    deletePhotos: (deleteRows) => mutex.runExclusive(() => deletePhotos(deleteRows)),
    deleteUnreferencedFiles: () => mutex.runExclusive(deleteUnreferencedFiles),
  };
}
