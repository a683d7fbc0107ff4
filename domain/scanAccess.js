import { getCareWarning } from './careWarning';

export const FREE_UNLOCKED_SCAN_COUNT = 3;

/**
 * @typedef {object} ScanAccess
 * @property {boolean} isSubscriber
 * @property {{id: string, createdAt: string}[]} latestAnalyzedScans The most recently analyzed
 *   scans, at most FREE_UNLOCKED_SCAN_COUNT.
 */

/** @param {ScanAccess} access */
export function isScanLocked(scan, { isSubscriber, latestAnalyzedScans }) {
  if (isSubscriber || latestAnalyzedScans.length < FREE_UNLOCKED_SCAN_COUNT) return false;
  if (scan.status === 'done') return !latestAnalyzedScans.some(({ id }) => id === scan.id);
  if (scan.status === 'failed') {
    return latestAnalyzedScans.every(({ createdAt }) => scan.createdAt < createdAt);
  }
  return false;
}

/**
 * Returns `scan` without the content that `access` does not cover, so that no screen or export can
 * show it by mistake. The care warning is never removed.
 *
 * @param {ScanAccess} access
 */
export function redactScan(scan, access) {
  const careWarning = getCareWarning(scan);
  if (isScanLocked(scan, access)) {
    return { ...scan, careWarning, isLocked: true, photoFileName: null, note: '', analysis: null };
  }
  const analysis = scan.analysis && redactAnalysis(scan.analysis, access);
  return { ...scan, careWarning, isLocked: false, analysis };
}

function redactAnalysis(analysis, { isSubscriber }) {
  if (isSubscriber) return { ...analysis, hasDetails: true };
  const { bumpType, severity, confidence, summary } = analysis;
  return { bumpType, severity, confidence, summary, hasDetails: false };
}
