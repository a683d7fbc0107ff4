import { BillingError } from './BillingError';
import { PRODUCT_ID } from './storeProduct';

// The expiration date is not compared with the clock: during a billing grace period it is in the
// past, and StoreKit already omits expired subscriptions from the current entitlements.
function grantsAccess(transaction) {
  return transaction.isVerified && transaction.productId === PRODUCT_ID && !transaction.isRevoked;
}

function formatExpiry(transaction) {
  const expirationTimeMs = transaction?.expirationTimeMs;
  return expirationTimeMs ? new Date(expirationTimeMs).toISOString() : null;
}

/** Maps the StoreKit 2 calls of modules/store-billing to the store calls of Billing. */
export function createAppStoreAdapter({ nativeModule, onChange }) {
  nativeModule.addListener('onTransactionUpdated', onChange);

  return {
    async getOffering() {
      return nativeModule.getDisplayPrice(PRODUCT_ID);
    },

    async purchase() {
      const { status, transaction } = await nativeModule.purchase(PRODUCT_ID);
      if (status === 'userCancelled') {
        throw new BillingError('cancelled');
      }
      if (status === 'pending') {
        return { status: 'pending' };
      }
      if (status === 'success' && grantsAccess(transaction)) {
        return { status: 'purchased' };
      }
      throw new BillingError(
        'unavailable',
        `StoreKit returned status "${status}" without a valid transaction for ${PRODUCT_ID}.`,
      );
    },

    async restore() {
      await nativeModule.sync();
    },

    async getEntitlement() {
      const transactions = await nativeModule.getCurrentEntitlements();
      const transaction = transactions.find(grantsAccess);
      return { active: transaction !== undefined, expiresAt: formatExpiry(transaction) };
    },
  };
}
