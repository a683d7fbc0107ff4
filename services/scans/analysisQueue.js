import { createStore } from 'zustand/vanilla';
import { AppError, getErrorCode } from '../../domain/AppError';
import { UPLOAD_MAX_BYTES, UPLOAD_PHOTO_FORMAT } from '../../domain/photo';
import { FAILURE_REASONS, getFailureOutcome } from '../../domain/scanStatus';
import { getNextTimestamp } from '../../domain/timestamp';
import { logError } from '../../utils/logError';
import {
  clearBackoff,
  findNextAttemptTime,
  findNextQueuedScan,
  postponePendingScans,
  resetInterruptedScans,
} from '../database/queueRepository';
import { findScan } from '../database/scanQueries';
import { findLastAnalysisTime, insertAnalysis, updateScanState } from '../database/scanRepository';
import { incrementScansUsed, readAllowance } from '../database/usageRepository';

// A longer delay, possible after the clock was set back, overflows and fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * Sends pending scans to the server, one at a time and newest first.
 *
 * `store.errorCode` is set while a local failure, such as a full disk, has stopped the queue.
 */
export function createAnalysisQueue(dependencies) {
  const { database, photoStore, photoEncoder, fileSystem, apiClient } = dependencies;
  const { entitlement, connectivity, clock, createId } = dependencies;
  const store = createStore(() => ({ errorCode: null }));
  let activeRun = null;
  let isRunRequested = false;
  let backoffTimer;

  async function findSendableScan(connection) {
    const now = clock.getNow();
    const isSubscriber = entitlement.isSubscriber();
    const { canAnalyze } = await readAllowance(connection, { isSubscriber, now });
    return canAnalyze ? findNextQueuedScan(connection, now) : null;
  }

  async function claimNextScan() {
    if (entitlement.store.getState().isProvisional) return null;
    // The read avoids a write, and the refresh of every screen, when there is nothing to send.
    if (!(await connectivity.isOnline()) || !(await database.read(findSendableScan))) return null;
    return database.write(async (connection) => {
      const scan = await findSendableScan(connection);
      if (scan) await updateScanState(connection, scan.id, { ...scan, status: 'analyzing' });
      return scan;
    });
  }

  async function encodeUpload({ photoFileName }) {
    const uri = photoStore.getUri(photoFileName);
    if (!(await fileSystem.hasFile(uri))) {
      throw new AppError('photo_missing', `Photo file ${photoFileName} does not exist`);
    }
    const imageBase64 = await photoEncoder.encodeBase64(uri, UPLOAD_PHOTO_FORMAT);
    if (imageBase64.length * 0.75 > UPLOAD_MAX_BYTES) {
      throw new AppError('too_large', `Upload exceeds ${UPLOAD_MAX_BYTES} bytes`);
    }
    return imageBase64;
  }

  /** Resolves with `{fields}` or `{failure}`. It rejects only for a local failure. */
  async function requestAnalysis(scan) {
    try {
      const fields = await apiClient.analyzePhoto(await encodeUpload(scan));
      return fields.notSkin ? { failure: { code: 'not_skin' } } : { fields };
    } catch (error) {
      if (error.code === 'photo_undecodable') return { failure: { code: 'photo_missing' } };
      if (FAILURE_REASONS.includes(error.code)) return { failure: error };
      throw error;
    }
  }

  async function recordOutcome(connection, scanId, { fields, failure }) {
    const scan = await findScan(connection, scanId);
    if (scan?.status !== 'analyzing') return;
    const now = clock.getNow();
    if (failure) {
      const outcome = getFailureOutcome(scan, failure, now);
      await updateScanState(connection, scanId, outcome);
      if (failure.code === 'rate_limited') {
        await postponePendingScans(connection, outcome.nextAttemptAt);
      }
      return;
    }
    const createdAt = getNextTimestamp(await findLastAnalysisTime(connection), now);
    await insertAnalysis(connection, { ...fields, id: createId(), scanId, createdAt });
    await updateScanState(connection, scanId, { status: 'done', attempts: scan.attempts });
    if (!entitlement.isSubscriber()) await incrementScansUsed(connection, now);
  }

  async function scheduleBackoff() {
    const now = clock.getNow();
    const nextAttemptAt = await database.read((connection) => findNextAttemptTime(connection, now));
    clearTimeout(backoffTimer);
    if (!nextAttemptAt) return;
    const delayMs = Date.parse(nextAttemptAt) - now.getTime();
    backoffTimer = setTimeout(run, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  /** Resolves with whether there was a scan to send. */
  async function sendNextScan() {
    // In this order, a scan whose backoff ends between the two steps is found by one of them.
    await scheduleBackoff();
    const scan = await claimNextScan();
    if (!scan) return false;
    const outcome = await requestAnalysis(scan);
    await database.write((connection) => recordOutcome(connection, scan.id, outcome));
    return true;
  }

  async function sendQueuedScans() {
    store.setState({ errorCode: null });
    try {
      let hasSent = true;
      while (hasSent) hasSent = await sendNextScan();
    } catch (error) {
      logError(error);
      store.setState({ errorCode: getErrorCode(error) });
      await database.write(resetInterruptedScans).catch(logError);
    }
  }

  async function runWhileRequested() {
    while (isRunRequested) {
      isRunRequested = false;
      await sendQueuedScans();
    }
    activeRun = null;
  }

  /** Starts the queue unless it is running. Resolves when it is idle, and never rejects. */
  function run() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  async function runWithoutBackoff() {
    await database.write(clearBackoff).catch(logError);
    return run();
  }

  return { store, run, runWithoutBackoff, stop: () => clearTimeout(backoffTimer) };
}
