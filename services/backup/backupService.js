import { Mutex } from 'async-mutex';
import { AppError, getErrorCode } from '../../domain/AppError';
import { logError } from '../../utils/logError';
import { createArchiveExporter } from './archiveExporter';
import { createArchiveImporter } from './archiveImporter';
import { createProgress } from './progress';

/**
 * @typedef {object} TransferOptions
 * @property {(fraction: number) => void} [onProgress] Receives whole percents from 0 to 1.
 * @property {AbortSignal} [signal] Aborting rejects with the code `cancelled` and changes nothing.
 */

/** Exports all bumps, scans, chat and photos as one zip, and merges such a zip back in. */
export function createBackupService(dependencies) {
  const { fileSystem, exporter, documentPicker, appLock, analysisQueue, clock } = dependencies;
  const { exportArchive } = createArchiveExporter(dependencies);
  const { importArchive } = createArchiveImporter(dependencies);
  // Two imports at once would both plan to add the same records and photo files.
  const importMutex = new Mutex();

  /** @param {TransferOptions} [options] */
  async function exportBackup(options) {
    const progress = createProgress({ ...options, clock });
    await exporter
      .shareFile({
        baseName: 'dapple-backup',
        extension: 'zip',
        writeFile: (uri) => exportArchive(uri, progress),
      })
      .catch(rethrowStorageError);
  }

  /**
   * Resolves with the numbers of added records, or with null when the user cancels the picker.
   *
   * @param {TransferOptions} [options]
   * @returns {Promise<{bumpCount: number, scanCount: number, messageCount: number} | null>}
   */
  async function importBackup(options) {
    const uri = await appLock
      .runExternalActivity(() => documentPicker.pickFile())
      .catch(rethrowStorageError);
    if (!uri) return null;
    try {
      const progress = createProgress({ ...options, clock });
      const counts = await importMutex
        .runExclusive(() => importArchive(uri, progress))
        .catch(rethrowStorageError);
      analysisQueue.run();
      return counts;
    } finally {
      await fileSystem.deleteFile(uri).catch(logError);
    }
  }

  return { exportBackup, importBackup };
}

/** Rethrows `error`, as an AppError when it is the platform's report of a full disk. */
function rethrowStorageError(error) {
  if (error instanceof AppError || getErrorCode(error) !== 'storage_full') throw error;
  throw new AppError('storage_full', error.message, { cause: error });
}
