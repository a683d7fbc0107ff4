import { createStore } from 'zustand/vanilla';
import { isFallbackEntitled } from '../domain/entitlement';
import { logError } from '../utils/logError';

const CHECK_TIMEOUT_MS = 10_000;

/** Decides whether the user is a subscriber, from the store and the last successful check. */
export function createEntitlementService({ billing, appState, appLock, clock }) {
  const store = createStore(() => ({ isSubscriber: false }));
  let startedCheckCount = 0;
  let lastSuccessfulCheckNumber = 0;
  /** The result of this run's last successful check, which a full disk keeps out of `appState`. */
  let lastResult = null;

  function applyFallback() {
    const lastKnownState = lastResult ?? appState.store.getState();
    store.setState({ isSubscriber: isFallbackEntitled(lastKnownState, clock.getNow()) });
  }

  /** Asks the store, and resolves with the resulting `isSubscriber`. It never rejects. */
  async function check() {
    startedCheckCount += 1;
    const checkNumber = startedCheckCount;
    // A slow answer must not undo a newer one, such as the check after a purchase.
    const isSuperseded = () => checkNumber < lastSuccessfulCheckNumber;
    const handleFailure = () => isSuperseded() || applyFallback();

    const timer = setTimeout(handleFailure, CHECK_TIMEOUT_MS);
    const entitlement = await billing.getEntitlement().catch(() => null);
    clearTimeout(timer);

    if (!entitlement) {
      handleFailure();
    } else if (!isSuperseded()) {
      lastSuccessfulCheckNumber = checkNumber;
      const entitlementCheckedAt = clock.getNow().toISOString();
      lastResult = { isSubscriber: entitlement.active, entitlementCheckedAt };
      store.setState({ isSubscriber: entitlement.active });
      await appState.update(lastResult).catch(logError);
    }
    return store.getState().isSubscriber;
  }

  return {
    store,
    check,
    isSubscriber: () => store.getState().isSubscriber,
    getOffering: () => billing.getOffering(),

    /** Applies the last known state until the first check ends, so launch does not wait for it. */
    loadLastKnownState() {
      store.setState({ isSubscriber: appState.store.getState().isSubscriber });
    },

    /** @returns {Promise<'subscribed' | 'pending'>} */
    async purchase() {
      const { status } = await appLock.runExternalActivity(() => billing.purchase());
      return status === 'purchased' && (await check()) ? 'subscribed' : 'pending';
    },

    /** Resolves with whether a subscription was found. */
    async restore() {
      await appLock.runExternalActivity(() => billing.restore());
      return check();
    },
  };
}
