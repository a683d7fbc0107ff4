// Fakes of modules/store-billing. Each returns the `nativeModule` and a mutable `store` that holds
// what the store knows. They mirror the Swift and Kotlin sources, which these tests do not run.
import { BASE_PLAN_ID, PRODUCT_ID } from '../../../services/billing/storeProduct';

export const PRICE = '$4.99';
export const EXPIRY = '2030-01-08T12:00:00.000Z';

export function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}.`), { code });
}

function createEmitter() {
  const subscriptions = new Set();
  return {
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, event) {
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(event));
    },
    getListenerCount: () => subscriptions.size,
  };
}

/** A mock of an async native function that rejects while `store.errorCode` is set. */
function mockStoreCall(store, implementation) {
  return jest.fn(async (...args) => {
    if (store.errorCode) {
      throw createNativeError(store.errorCode);
    }
    return implementation(...args);
  });
}

export function createTransaction(overrides) {
  return {
    isVerified: true,
    productId: PRODUCT_ID,
    isRevoked: false,
    expirationTimeMs: Date.parse(EXPIRY),
    ...overrides,
  };
}

export function createFakeStoreKit() {
  const emitter = createEmitter();
  const store = {
    transactions: [],
    unsyncedTransactions: [],
    purchaseStatus: 'success',
    errorCode: null,
    updateTransactions(transactions) {
      store.transactions = transactions;
      emitter.emit('onTransactionUpdated', {});
    },
  };

  const nativeModule = {
    addListener: emitter.addListener,
    getDisplayPrice: mockStoreCall(store, () => PRICE),
    purchase: mockStoreCall(store, (productId) => {
      if (store.purchaseStatus !== 'success') {
        return { status: store.purchaseStatus };
      }
      const transaction = createTransaction({ productId });
      store.transactions = [transaction];
      return { status: 'success', transaction };
    }),
    sync: mockStoreCall(store, () => {
      store.transactions.push(...store.unsyncedTransactions.splice(0));
    }),
    getCurrentEntitlements: mockStoreCall(store, () => store.transactions),
  };
  return { nativeModule, store };
}

export function createPurchase(overrides) {
  return {
    productIds: [PRODUCT_ID],
    purchaseToken: 'purchase-token',
    state: 'purchased',
    isAcknowledged: false,
    isSuspended: false,
    ...overrides,
  };
}

export function createOffer(overrides) {
  return {
    basePlanId: BASE_PLAN_ID,
    offerId: null,
    offerToken: 'base-plan-token',
    phasePrices: [PRICE],
    ...overrides,
  };
}

export function createFakePlayBilling() {
  const emitter = createEmitter();
  const store = {
    offers: [createOffer()],
    purchases: [],
    purchaseState: 'purchased',
    flowErrorCode: null,
    errorCode: null,
    getListenerCount: emitter.getListenerCount,
    updatePurchases(purchases) {
      store.purchases = purchases;
      emitter.emit('onPurchasesUpdated', { errorCode: null, debugMessage: '', purchases });
    },
  };

  function completeBillingFlow(productId) {
    const errorCode = store.purchases.length > 0 ? 'ERR_ITEM_ALREADY_OWNED' : store.flowErrorCode;
    if (errorCode) {
      emitter.emit('onPurchasesUpdated', { errorCode, debugMessage: '', purchases: [] });
      return;
    }
    store.updatePurchases([
      createPurchase({ productIds: [productId], state: store.purchaseState }),
    ]);
  }

  const nativeModule = {
    addListener: emitter.addListener,
    queryOffers: mockStoreCall(store, () => store.offers),
    launchBillingFlow: mockStoreCall(store, (productId) => {
      setImmediate(() => completeBillingFlow(productId));
    }),
    queryPurchases: mockStoreCall(store, () => store.purchases),
    acknowledgePurchase: mockStoreCall(store, (purchaseToken) => {
      store.purchases = store.purchases.map((purchase) =>
        purchase.purchaseToken === purchaseToken ? { ...purchase, isAcknowledged: true } : purchase,
      );
    }),
  };
  return { nativeModule, store };
}
