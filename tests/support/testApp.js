// Runs the services without screens. The test file must enable Jest's fake timers.

import { createServices } from '../../services/createServices';
import { createTestPlatform } from './createTestPlatform';
import { createSimulatedProcess } from './simulatedProcess';

export const FIRST_PAGE = { offset: 0, limit: 50 };

/** Resolves when all work has ended that waits for neither a timer nor a held reply. */
export const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0);

/**
 * Launches the app on a new device; see `createTestPlatform` for `options`. The result holds the
 * services, the device's fakes under `platform`, and the run's `simulatedProcess`.
 */
export function launchApp(options) {
  jest.clearAllTimers();
  return launchOnPlatform(createTestPlatform(options));
}

export async function launchOnPlatform(platform) {
  const simulatedProcess = createSimulatedProcess(platform);
  const services = createServices(simulatedProcess.platform);
  await services.launcher.launch();
  await waitUntilIdle();
  return { ...services, platform, simulatedProcess };
}

export function terminateApp(app) {
  app.simulatedProcess.terminate();
  app.launcher.stop();
}

/** Terminates `app` at its current step, and launches it again on the same storage. */
export function relaunchApp(app) {
  terminateApp(app);
  return launchOnPlatform(app.platform);
}

/** Advances the clock and the timers together. */
export async function advanceTime(app, durationMs) {
  app.platform.clock.advance(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function setOnline(app, isOnline) {
  app.platform.connectivity.setOnline(isOnline);
  await waitUntilIdle();
}

export async function setLifecycleState(app, lifecycleState) {
  app.platform.lifecycle.setState(lifecycleState);
  await waitUntilIdle();
}

/** Picks a photo from the library, and resolves with the draft. */
export async function captureDraft(app, { content = 'photo', exif, bumpId = null } = {}) {
  app.platform.mediaPicker.photo = { content, exif };
  const photo = await app.capture.pickPhoto({ source: 'library', bumpId });
  await app.capture.createDraft(photo, { bumpId });
  return app.capture.getDraft();
}

/** Picks a photo and saves it for analysis. Resolves with the scan's ID when the app is idle. */
export async function submitScan(app, { content, exif, ...details } = {}) {
  await captureDraft(app, { content, exif });
  const defaults = { bumpId: null, bodyArea: 'face', shouldAnalyze: true, warningSigns: [] };
  const scanId = await app.capture.saveDraft({ ...defaults, ...details });
  await waitUntilIdle();
  return scanId;
}

export function selectRows(app, sql) {
  return app.database.read((connection) => connection.getAllAsync(sql));
}

export const listFileUris = (app) => [...app.platform.fileSystem.files.keys()];

export async function getRemainingScanCount(app) {
  return (await app.scanReader.getAllowance()).remainingScanCount;
}
