import { normalizeLabel } from '../../domain/bump';
import * as bumpRepository from '../database/bumpRepository';
import { findScan } from '../database/scanQueries';
import * as scanRepository from '../database/scanRepository';

/** The user's changes to saved scans and bumps. */
export function createScanEditor({ database, photoStore, analysisQueue, clock, createId }) {
  /** Applies `getState(scan)` unless the scan was deleted or analyzed in the meantime. */
  function updateUnanalyzedScan(scanId, getState) {
    return database.write(async (connection) => {
      const scan = await findScan(connection, scanId);
      if (!scan || scan.status === 'done') return;
      await scanRepository.updateScanState(connection, scanId, getState(scan));
    });
  }

  return {
    /** Sends a scan again now. A failed scan starts over with three attempts. */
    async retryAnalysis(scanId) {
      await updateUnanalyzedScan(scanId, ({ status, attempts }) =>
        status === 'failed' ? { status: 'pending', attempts: 0 } : { status, attempts },
      );
      analysisQueue.run();
    },

    skipAnalysis: (scanId) =>
      updateUnanalyzedScan(scanId, ({ attempts, status, failureReason }) => ({
        status: 'failed',
        attempts,
        failureReason: status === 'failed' ? failureReason : 'skipped',
      })),

    setNote: (scanId, note) =>
      database.write((connection) => scanRepository.updateNote(connection, scanId, note.trim())),

    setWarningSigns: (scanId, warningSigns) =>
      database.write((connection) =>
        scanRepository.updateWarningSigns(connection, scanId, warningSigns),
      ),

    moveScan: (scanId, bumpId) =>
      database.write((connection) => scanRepository.updateBumpId(connection, scanId, bumpId)),

    moveScanToNewBump: (scanId, { label, bodyArea }) =>
      database.write(async (connection) => {
        if (!(await findScan(connection, scanId))) return;
        const id = createId();
        const createdAt = clock.getNow().toISOString();
        const bump = { id, label: normalizeLabel(label), bodyArea, createdAt };
        await bumpRepository.insertBump(connection, bump);
        await scanRepository.updateBumpId(connection, scanId, id);
      }),

    deleteScan: (scanId) =>
      photoStore.deletePhotos((connection) => scanRepository.deleteScan(connection, scanId)),

    setBumpDetails: (bumpId, { label, bodyArea }) =>
      database.write((connection) =>
        bumpRepository.updateBumpDetails(connection, bumpId, {
          label: normalizeLabel(label),
          bodyArea,
        }),
      ),

    setBumpArchived: (bumpId, archived) =>
      database.write((connection) => bumpRepository.updateArchived(connection, bumpId, archived)),

    deleteBump: (bumpId) =>
      photoStore.deletePhotos((connection) => bumpRepository.deleteBump(connection, bumpId)),
  };
}
