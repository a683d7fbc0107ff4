import { AppError } from '../../domain/AppError';

const YIELD_INTERVAL_MS = 50;

/**
 * Reports a transfer's progress, observes its abort signal, and keeps the app responsive. File calls
 * on a phone are synchronous, so awaiting them never lets a frame render or a tap arrive.
 */
export function createProgress({ onProgress, signal, clock }) {
  let reportedPercent = -1;
  let lastYieldTime = clock.getNow();

  function reportPercent(percent) {
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress?.(percent / 100);
  }

  async function yieldIfDue() {
    if (Math.abs(clock.getNow() - lastYieldTime) < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = clock.getNow();
  }

  /** Call between units of work. Rejects with the code `cancelled` once `signal` is aborted. */
  async function checkpoint() {
    await yieldIfDue();
    if (signal?.aborted) throw new AppError('cancelled', 'The transfer was aborted');
  }

  /**
   * Starts a phase that takes the progress from its current value to `endPercent`. Returns
   * `advance(unitCount)`, which counts towards `totalUnitCount` and is also a checkpoint.
   */
  function startPhase(endPercent, totalUnitCount) {
    reportPercent(0);
    const startPercent = reportedPercent;
    let completedUnitCount = 0;
    return function advance(unitCount) {
      completedUnitCount += unitCount;
      const fraction = Math.min(1, completedUnitCount / Math.max(1, totalUnitCount));
      reportPercent(startPercent + Math.floor(fraction * (endPercent - startPercent)));
      return checkpoint();
    };
  }

  return { checkpoint, startPhase, finish: () => reportPercent(100) };
}
