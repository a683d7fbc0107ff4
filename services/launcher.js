import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createStore } from 'zustand/vanilla';
import { logError } from '../utils/logError';
import { failInterruptedMessages } from './database/chatRepository';
import { clearBackoff, resetInterruptedScans } from './database/queueRepository';

/**
 * Opens the stored data, repairs what a termination interrupted, and connects the services to
 * system events. `store.refreshCount` increases whenever time or permissions may have changed.
 */
export function createLauncher(dependencies) {
  const { database, appState, fileSystem, photoStore, temporaryFiles, capture } = dependencies;
  const { analysisQueue, entitlement, reminders, appLock } = dependencies;
  const { billing, connectivity, lifecycle, clock } = dependencies;
  const store = createStore(() => ({ isOnline: true, refreshCount: 0 }));
  const synchronizeReminders = () => reminders.synchronize().catch(logError);
  let unsubscribeFunctions = [];
  let midnightTimer;

  async function repairInterruptedWork(connection) {
    await resetInterruptedScans(connection);
    await clearBackoff(connection);
    await failInterruptedMessages(connection);
  }

  /** The allowance, due bumps and relative dates change at local midnight. */
  function scheduleMidnightRefresh() {
    const now = clock.getNow();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refresh, startOfDay(addDays(now, 1)) - now);
  }

  function refresh() {
    store.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));
    entitlement.checkEntitlement();
    analysisQueue.run();
    synchronizeReminders();
    scheduleMidnightRefresh();
  }

  function handleLifecycleChange(lifecycleState) {
    appLock.handleLifecycleChange(lifecycleState);
    if (lifecycleState === 'active') refresh();
  }

  function handleConnectivityChange(isOnline) {
    if (isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
    if (!isOnline) return;
    entitlement.checkEntitlement();
    analysisQueue.runWithoutBackoff();
  }

  /** Rejects when the stored data cannot be opened, and may then be called again. */
  async function launch() {
    await Promise.all([database.open(), appState.load()]);
    entitlement.loadLastKnownState();
    await appLock.lockAtLaunch();

    // Reading must stay possible when these writes fail, for example on a full disk.
    await fileSystem.excludeDocumentsFromBackup().catch(logError);
    await database.write(repairInterruptedWork).catch(logError);
    await capture.recoverPendingCapture().catch(logError);
    await temporaryFiles.deleteAll().catch(logError);
    photoStore.deleteUnreferencedFiles().catch(logError);

    stop();
    unsubscribeFunctions = [
      lifecycle.subscribe(handleLifecycleChange),
      connectivity.subscribe(handleConnectivityChange),
      billing.subscribe(entitlement.checkEntitlement),
      entitlement.store.subscribe(() => analysisQueue.run()),
      database.subscribe(synchronizeReminders),
    ];
    refresh();
  }

  /** Removes the listeners and timers that `launch` created. */
  function stop() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
    clearTimeout(midnightTimer);
    analysisQueue.stop();
  }

  return { store, launch, stop, refresh };
}
