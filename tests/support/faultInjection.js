import { getErrorCode } from '../../domain/AppError';
import { relaunchApp, waitUntilIdle } from './testApp';

export function failOnce(_, callCount) {
  if (callCount === 0) throw new Error('Injected I/O failure');
}

export function failWithFullDisk() {
  throw new Error('database or disk is full');
}

/**
 * Runs `operate` once for each of its I/O calls, with `injectFault` starting at that call, and calls
 * `verify(app, {isResolved, errorCode})` after a relaunch. Resolves with the number of calls.
 *
 * @param {object} options
 * @param {(app: object, callCount: number) => void} options.injectFault Runs before each call from
 *   the fault on. `callCount` is the number of calls since the fault began.
 * @param {() => Promise<object>} options.setUp Resolves with a launched app.
 * @param {(app: object) => Promise<any>} options.operate
 */
export async function injectFaultAtEachCall({ injectFault, setUp, operate, verify }) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const app = await setUp();
    const callNames = [];
    app.simulatedProcess.onCall = (name) => {
      const callCount = callNames.push(name) - 1 - faultIndex;
      if (callCount >= 0) injectFault(app, callCount);
    };

    const outcome = { isResolved: false, errorCode: null };
    operate(app).then(
      () => (outcome.isResolved = true),
      (error) => (outcome.errorCode = getErrorCode(error)),
    );
    await waitUntilIdle();

    try {
      await verify(await relaunchApp(app), outcome);
    } catch (error) {
      error.message = `Fault at call ${faultIndex} (${callNames[faultIndex]}): ${error.message}`;
      throw error;
    }
    if (faultIndex >= callNames.length) return callNames.length;
  }
}
