import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { BillingError } from '../../../services/billing/BillingError';
import { createStoreBilling } from '../../../services/billing/storeBilling';
import {
  PRICE,
  createFakePlayBilling,
  createFakeStoreKit,
  createPurchase,
  createTransaction,
} from './fakeNativeModules';

const NATIVE_ERROR_CODES = { network: 'ERR_NETWORK', unavailable: 'ERR_PRODUCT_NOT_FOUND' };
const INACTIVE = { active: false, expiresAt: null };

// A driver pairs a Billing implementation with the actions that the store or the user takes on it.
function createFakeBillingDriver() {
  const billing = createFakeBilling();
  return {
    billing,
    deferPurchases: () => billing.setState({ purchaseResult: 'pending' }),
    cancelPurchases: () => billing.setState({ failureCode: 'cancelled' }),
    approvePurchase: () => billing.setState({ subscription: 'active' }),
    expireSubscription: () => billing.setState({ subscription: 'expired' }),
    addEarlierPurchase: () => billing.setState({ subscription: 'restorable' }),
    setFailure: (failureCode) => billing.setState({ failureCode }),
  };
}

function createAppStoreDriver() {
  const { nativeModule, store } = createFakeStoreKit();
  return {
    billing: createStoreBilling({ nativeModule, platform: 'ios' }),
    deferPurchases: () => (store.purchaseStatus = 'pending'),
    cancelPurchases: () => (store.purchaseStatus = 'userCancelled'),
    approvePurchase: () => store.updateTransactions([createTransaction()]),
    expireSubscription: () => (store.transactions = []),
    addEarlierPurchase: () => (store.unsyncedTransactions = [createTransaction()]),
    setFailure: (failureCode) => (store.errorCode = NATIVE_ERROR_CODES[failureCode]),
  };
}

function createPlayStoreDriver() {
  const { nativeModule, store } = createFakePlayBilling();
  return {
    billing: createStoreBilling({ nativeModule, platform: 'android' }),
    deferPurchases: () => (store.purchaseState = 'pending'),
    cancelPurchases: () => (store.flowErrorCode = 'ERR_USER_CANCELLED'),
    approvePurchase: () => store.updatePurchases([createPurchase()]),
    expireSubscription: () => (store.purchases = []),
    addEarlierPurchase: () => (store.purchases = [createPurchase({ isAcknowledged: true })]),
    setFailure: (failureCode) => (store.errorCode = NATIVE_ERROR_CODES[failureCode]),
  };
}

describe.each([
  ['fake', createFakeBillingDriver],
  ['App Store', createAppStoreDriver],
  ['Google Play', createPlayStoreDriver],
])('Billing contract: %s', (name, createDriver) => {
  let driver;
  let billing;

  beforeEach(() => {
    driver = createDriver();
    billing = driver.billing;
  });

  test('getOffering returns the store price', async () => {
    expect(await billing.getOffering()).toBe(PRICE);
  });

  test('a new user has no entitlement', async () => {
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('a completed purchase grants access', async () => {
    expect(await billing.purchase()).toEqual({ status: 'purchased' });
    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test('purchasing an owned subscription resolves as purchased', async () => {
    await billing.purchase();

    expect(await billing.purchase()).toEqual({ status: 'purchased' });
  });

  test('a pending purchase grants no access', async () => {
    driver.deferPurchases();

    expect(await billing.purchase()).toEqual({ status: 'pending' });
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('a pending purchase grants access once approved', async () => {
    driver.deferPurchases();
    await billing.purchase();

    driver.approvePurchase();

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test('a cancelled purchase rejects and grants no access', async () => {
    driver.cancelPurchases();

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'cancelled' });
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('a purchase succeeds after a failed one', async () => {
    driver.setFailure('network');
    await expect(billing.purchase()).rejects.toMatchObject({ code: 'network' });

    driver.setFailure(null);

    expect(await billing.purchase()).toEqual({ status: 'purchased' });
  });

  test('an expired subscription grants no access', async () => {
    await billing.purchase();

    driver.expireSubscription();

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('restore activates an earlier purchase', async () => {
    driver.addEarlierPurchase();

    await billing.restore();

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test('restore without an earlier purchase resolves and grants no access', async () => {
    await expect(billing.restore()).resolves.toBeUndefined();
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('a listener is called when the store reports a change', () => {
    const listener = jest.fn();
    billing.subscribe(listener);

    driver.approvePurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an unsubscribed listener is not called', () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    unsubscribe();
    driver.approvePurchase();

    expect(listener).not.toHaveBeenCalled();
  });

  test('getManagementUrl returns an HTTPS URL', () => {
    expect(new URL(billing.getManagementUrl()).protocol).toBe('https:');
  });

  describe.each(['network', 'unavailable'])('on a store failure of type %s', (failureCode) => {
    test.each(['getOffering', 'purchase', 'restore', 'getEntitlement'])(
      '%s rejects with a BillingError of that code',
      async (methodName) => {
        driver.setFailure(failureCode);

        const result = billing[methodName]();

        await expect(result).rejects.toBeInstanceOf(BillingError);
        await expect(result).rejects.toMatchObject({ code: failureCode });
      },
    );
  });
});
