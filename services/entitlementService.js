import { createStore } from 'zustand/vanilla';
import { isFallbackEntitled } from '../domain/entitlement';
import { logError } from '../utils/logError';

const CHECK_TIMEOUT_MS = 10_000;

/**
 * Decides whether the user is a subscriber, from the store and the last successful check.
 * `store.isProvisional` is set while a subscription older than the fallback awaits its first check.
 */
export function createEntitlementService({ billing, appState, appLock, clock }) {
  const store = createStore(() => ({ isSubscriber: false, isProvisional: false }));
  const isSubscriber = () => store.getState().isSubscriber;
  let startedCheckCount = 0;
  let lastSuccessfulCheckNumber = 0;
  /** The result of this run's last successful check, which a full disk keeps out of `appState`. */
  let lastResult = null;

  function applyFallback() {
    const lastKnownState = lastResult ?? appState.store.getState();
    store.setState({
      isSubscriber: isFallbackEntitled(lastKnownState, clock.getNow()),
      isProvisional: false,
    });
  }

  /** Asks the store. When that fails, it applies the fallback and rejects. */
  async function queryStore() {
    startedCheckCount += 1;
    const checkNumber = startedCheckCount;
    // A slow answer must not undo a newer one, such as the check after a purchase.
    const isSuperseded = () => checkNumber < lastSuccessfulCheckNumber;

    function handleFailure() {
      if (!isSuperseded()) applyFallback();
    }

    const timer = setTimeout(handleFailure, CHECK_TIMEOUT_MS);
    try {
      const { active } = await billing.getEntitlement();
      if (isSuperseded()) return;
      lastSuccessfulCheckNumber = checkNumber;
      lastResult = { isSubscriber: active, entitlementCheckedAt: clock.getNow().toISOString() };
      store.setState({ isSubscriber: active, isProvisional: false });
      await appState.update(lastResult).catch(logError);
    } catch (error) {
      handleFailure();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Resolves with the resulting `isSubscriber`, which after a failure is the fallback's. */
  const checkEntitlement = () => queryStore().then(isSubscriber, isSubscriber);

  return {
    store,
    checkEntitlement,
    isSubscriber,
    getOffering: () => billing.getOffering(),

    /** Applies the last known state until the first check ends, so launch does not wait for it. */
    loadLastKnownState() {
      const savedState = appState.store.getState();
      const isProvisional =
        savedState.isSubscriber && !isFallbackEntitled(savedState, clock.getNow());
      store.setState({ isSubscriber: savedState.isSubscriber, isProvisional });
    },

    /** @returns {Promise<'subscribed' | 'pending'>} */
    async purchase() {
      const { status } = await appLock.runExternalActivity(() => billing.purchase());
      return status === 'purchased' && (await checkEntitlement()) ? 'subscribed' : 'pending';
    },

    /** Resolves with whether a subscription was found. */
    async restore() {
      await appLock.runExternalActivity(() => billing.restore());
      await queryStore();
      return isSubscriber();
    },
  };
}
