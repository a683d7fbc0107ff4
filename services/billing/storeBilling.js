import { createAppStoreAdapter } from './appStoreAdapter';
import { BillingError } from './BillingError';
import { createPlayStoreAdapter } from './playStoreAdapter';
import { APP_STORE_MANAGEMENT_URL, PLAY_MANAGEMENT_URL } from './storeProduct';

/**
 * Every promise rejects with a BillingError.
 *
 * @typedef {object} Billing
 * @property {() => Promise<string>} getOffering The weekly price, formatted by the store.
 * @property {() => Promise<{ status: 'purchased' | 'pending' }>} purchase A pending purchase grants
 *   no access until the store approves it.
 * @property {() => Promise<void>} restore Can show a sign-in prompt, so call it only on a tap.
 * @property {() => Promise<{ active: boolean, expiresAt: string | null }>} getEntitlement Only
 *   `active` decides access: `expiresAt` is null on Android, and past during a grace period on iOS.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` when the store reports
 *   a change. Returns the function that unsubscribes.
 * @property {() => string} getManagementUrl The store's subscription page.
 */

export const QUERY_TIMEOUT_MS = 15_000;

/** Any other native error code maps to `unavailable`. */
const BILLING_CODE_BY_NATIVE_CODE = {
  ERR_USER_CANCELLED: 'cancelled',
  ERR_NETWORK: 'network',
  ERR_SERVICE_UNAVAILABLE: 'network',
};

function throwBillingError(error) {
  if (error instanceof BillingError) {
    throw error;
  }
  const code = BILLING_CODE_BY_NATIVE_CODE[error.code] ?? 'unavailable';
  throw new BillingError(code, error.message, { cause: error });
}

/** For calls without store UI. `purchase` and `restore` wait for the user, so they have no timeout. */
function applyQueryTimeout(query) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const message = `The store did not respond within ${QUERY_TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new BillingError('network', message)), QUERY_TIMEOUT_MS);
  });
  return Promise.race([query, timeout]).finally(() => clearTimeout(timer));
}

function createUnavailableAdapter() {
  async function rejectCall() {
    throw new BillingError('unavailable', 'The StoreBilling native module is not in this build.');
  }
  return {
    getOffering: rejectCall,
    purchase: rejectCall,
    restore: rejectCall,
    getEntitlement: rejectCall,
  };
}

function createAdapter({ nativeModule, platform, onChange }) {
  if (!nativeModule) {
    return createUnavailableAdapter();
  }
  return platform === 'ios'
    ? createAppStoreAdapter({ nativeModule, onChange })
    : createPlayStoreAdapter({ nativeModule, onChange });
}

/**
 * @param {object} options
 * @param {object | null} options.nativeModule modules/store-billing, or null where it is absent.
 * @param {'ios' | 'android'} options.platform
 * @returns {Billing}
 */
export function createStoreBilling({ nativeModule, platform }) {
  const listeners = new Set();
  const onChange = () => listeners.forEach((listener) => listener());
  const adapter = createAdapter({ nativeModule, platform, onChange });
  let purchaseInProgress = null;

  return {
    getOffering: () => applyQueryTimeout(adapter.getOffering()).catch(throwBillingError),

    // Concurrent calls share one purchase, so a double tap opens one payment sheet.
    purchase() {
      purchaseInProgress ??= adapter
        .purchase()
        .catch(throwBillingError)
        .finally(() => {
          purchaseInProgress = null;
        });
      return purchaseInProgress;
    },

    restore: () => adapter.restore().catch(throwBillingError),

    getEntitlement: () => applyQueryTimeout(adapter.getEntitlement()).catch(throwBillingError),

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    getManagementUrl: () => (platform === 'ios' ? APP_STORE_MANAGEMENT_URL : PLAY_MANAGEMENT_URL),
  };
}
