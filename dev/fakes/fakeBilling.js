import { BillingError } from '../../services/billing/BillingError';
import { APP_STORE_MANAGEMENT_URL } from '../../services/billing/storeProduct';

const PRICE = '$4.99';
const BILLING_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * @typedef {object} FakeBillingState
 * @property {'none' | 'active' | 'pending' | 'expired' | 'restorable'} subscription `restorable` is
 *   an earlier purchase that is inactive until `restore()`.
 * @property {'purchased' | 'pending'} purchaseResult The outcome of `purchase()`.
 * @property {null | 'cancelled' | 'unavailable' | 'network'} failureCode Fails every store call,
 *   except that `cancelled` fails only `purchase()` and `restore()`.
 * @property {number} delayMs The latency of every store call.
 */

/** @type {FakeBillingState} */
const DEFAULT_STATE = {
  subscription: 'none',
  purchaseResult: 'purchased',
  failureCode: null,
  delayMs: 0,
};

/**
 * An in-memory implementation of Billing, with `getState` and `setState` to control it.
 *
 * @param {object} [options]
 * @param {() => Date} [options.getNow]
 * @param {Partial<FakeBillingState>} [options.initialState]
 * @param {(state: FakeBillingState) => void} [options.onStateChange]
 */
export function createFakeBilling({ getNow = () => new Date(), initialState, onStateChange } = {}) {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set();

  function setState(partialState) {
    const previousSubscription = state.subscription;
    state = { ...state, ...partialState };
    onStateChange?.(state);
    if (state.subscription !== previousSubscription) {
      listeners.forEach((listener) => listener());
    }
  }

  async function simulateStoreCall({ isCancellable }) {
    if (state.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, state.delayMs));
    }
    const { failureCode } = state;
    if (failureCode && (failureCode !== 'cancelled' || isCancellable)) {
      throw new BillingError(failureCode);
    }
  }

  return {
    async getOffering() {
      await simulateStoreCall({ isCancellable: false });
      return PRICE;
    },

    async purchase() {
      await simulateStoreCall({ isCancellable: true });
      const isOwned = state.subscription === 'active' || state.subscription === 'restorable';
      const status = isOwned ? 'purchased' : state.purchaseResult;
      setState({ subscription: status === 'purchased' ? 'active' : 'pending' });
      return { status };
    },

    async restore() {
      await simulateStoreCall({ isCancellable: true });
      if (state.subscription === 'restorable') {
        setState({ subscription: 'active' });
      }
    },

    async getEntitlement() {
      await simulateStoreCall({ isCancellable: false });
      if (state.subscription !== 'active') {
        return { active: false, expiresAt: null };
      }
      const expiryDate = new Date(getNow().getTime() + BILLING_PERIOD_MS);
      return { active: true, expiresAt: expiryDate.toISOString() };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    getManagementUrl: () => APP_STORE_MANAGEMENT_URL,
    getState: () => state,
    setState,
  };
}
