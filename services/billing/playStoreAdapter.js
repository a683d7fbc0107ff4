import { logError } from '../../utils/logError';
import { BillingError } from './BillingError';
import { BASE_PLAN_ID, PRODUCT_ID } from './storeProduct';

const PURCHASES_UPDATED_EVENT = 'onPurchasesUpdated';

function grantsAccess(purchase) {
  return (
    purchase.productIds.includes(PRODUCT_ID) &&
    purchase.state === 'purchased' &&
    !purchase.isSuspended
  );
}

function isPending(purchase) {
  return purchase.productIds.includes(PRODUCT_ID) && purchase.state === 'pending';
}

function getPurchaseStatus(purchases) {
  if (purchases.some(grantsAccess)) {
    return 'purchased';
  }
  if (purchases.some(isPending)) {
    return 'pending';
  }
  throw new BillingError('unavailable', `Google Play has no active or pending ${PRODUCT_ID}.`);
}

/** Maps the Play Billing calls of modules/store-billing to the store calls of Billing. */
export function createPlayStoreAdapter({ nativeModule, onChange }) {
  // Play refunds a purchase that is not acknowledged within 3 days. The user has already paid, so
  // access does not wait for the acknowledgement, and every later query retries a failed one.
  function acknowledgePurchases(purchases) {
    for (const purchase of purchases) {
      if (grantsAccess(purchase) && !purchase.isAcknowledged) {
        nativeModule.acknowledgePurchase(purchase.purchaseToken).catch(logError);
      }
    }
  }

  async function refreshPurchases() {
    const purchases = await nativeModule.queryPurchases();
    acknowledgePurchases(purchases);
    return purchases;
  }

  // The entry without an offerId is the base plan itself. The Paywall states only its price.
  async function queryBasePlan() {
    const offers = await nativeModule.queryOffers(PRODUCT_ID);
    const basePlan = offers.find((offer) => offer.basePlanId === BASE_PLAN_ID && !offer.offerId);
    if (!basePlan) {
      throw new BillingError('unavailable', `${PRODUCT_ID} has no base plan "${BASE_PLAN_ID}".`);
    }
    return basePlan;
  }

  /** Opens the purchase screen and resolves with the purchases of the event that closes it. */
  function runBillingFlow(offerToken) {
    let subscription;
    const result = new Promise((resolve, reject) => {
      subscription = nativeModule.addListener(PURCHASES_UPDATED_EVENT, (event) => {
        if (event.errorCode) {
          reject(Object.assign(new Error(event.debugMessage), { code: event.errorCode }));
        } else {
          resolve(event.purchases);
        }
      });
      nativeModule.launchBillingFlow(PRODUCT_ID, offerToken).catch(reject);
    });
    return result.finally(() => subscription.remove());
  }

  nativeModule.addListener(PURCHASES_UPDATED_EVENT, (event) => {
    if (!event.errorCode) {
      acknowledgePurchases(event.purchases);
      onChange();
    }
  });

  return {
    async getOffering() {
      const { phasePrices } = await queryBasePlan();
      return phasePrices[0];
    },

    async purchase() {
      const { offerToken } = await queryBasePlan();
      const purchases = await runBillingFlow(offerToken).catch((error) => {
        if (error.code === 'ERR_ITEM_ALREADY_OWNED') {
          return refreshPurchases();
        }
        throw error;
      });
      return { status: getPurchaseStatus(purchases) };
    },

    async restore() {
      await refreshPurchases();
    },

    // Play Billing exposes the expiry date only through its server API.
    async getEntitlement() {
      const purchases = await refreshPurchases();
      return { active: purchases.some(grantsAccess), expiresAt: null };
    },
  };
}
