import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'dapple.appState';

const INITIAL_STATE = {
  disclaimerAcceptedAt: null,
  isSubscriber: false,
  entitlementCheckedAt: null,
  anonymousUserId: null,
  isAppLockEnabled: false,
  /** `{bumpId}` while the system camera or photo picker is open. */
  pendingCapture: null,
};

/** The AppState flags. `store` changes only after the change is on disk. */
export function createAppStateStore({ keyValueStorage, createId }) {
  const mutex = new Mutex();
  const store = createStore(() => INITIAL_STATE);

  function update(changes) {
    return mutex.runExclusive(async () => {
      const state = { ...store.getState(), ...changes };
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(state));
      store.setState(state);
    });
  }

  async function load() {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    if (json) store.setState(JSON.parse(json));
    else await update({ anonymousUserId: createId() });
  }

  return { store, load, update };
}
