import { createStoreBilling } from '../../../services/billing/storeBilling';
import { PRODUCT_ID } from '../../../services/billing/storeProduct';
import { logError } from '../../../utils/logError';
import {
  PRICE,
  createFakePlayBilling,
  createNativeError,
  createOffer,
  createPurchase,
} from './fakeNativeModules';

jest.mock('../../../utils/logError');

let nativeModule;
let store;
let billing;

beforeEach(() => {
  logError.mockClear();
  ({ nativeModule, store } = createFakePlayBilling());
  billing = createStoreBilling({ nativeModule, platform: 'android' });
});

describe('offer selection', () => {
  const otherOffers = [
    createOffer({ offerId: 'trial', offerToken: 'trial-token', phasePrices: ['Free', PRICE] }),
    createOffer({ basePlanId: 'yearly', offerToken: 'yearly-token', phasePrices: ['$99.00'] }),
  ];

  test('getOffering returns the price of the weekly base plan', async () => {
    store.offers = [...otherOffers, createOffer()];

    expect(await billing.getOffering()).toBe(PRICE);
  });

  test('purchase uses the token of the weekly base plan', async () => {
    store.offers = [...otherOffers, createOffer({ offerToken: 'weekly-token' })];

    await billing.purchase();

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_ID, 'weekly-token');
  });

  test('getOffering rejects as unavailable without the weekly base plan', async () => {
    store.offers = otherOffers;

    await expect(billing.getOffering()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('entitlement', () => {
  test('an active subscription has no expiry date', async () => {
    store.purchases = [createPurchase()];

    expect(await billing.getEntitlement()).toEqual({ active: true, expiresAt: null });
  });

  test.each([
    ['suspended', { isSuspended: true }],
    ['in an unspecified state', { state: 'unspecified' }],
    ['for another product', { productIds: ['other_product'] }],
  ])('a purchase that is %s grants no access', async (description, overrides) => {
    store.purchases = [createPurchase(overrides)];

    expect(await billing.getEntitlement()).toMatchObject({ active: false });
  });
});

describe('billing flow', () => {
  test('purchase rejects when the flow cannot be launched', async () => {
    nativeModule.launchBillingFlow.mockRejectedValue(createNativeError('ERR_PLAY_BILLING'));

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('purchase rejects when the flow ends with a network error', async () => {
    store.flowErrorCode = 'ERR_NETWORK';

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'network' });
  });

  test('purchase resolves as pending while an earlier purchase is pending', async () => {
    store.purchases = [createPurchase({ state: 'pending' })];

    expect(await billing.purchase()).toEqual({ status: 'pending' });
  });

  test('purchase rejects when the owned subscription is suspended', async () => {
    store.purchases = [createPurchase({ isSuspended: true })];

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('a finished flow removes its event listener', async () => {
    const initialListenerCount = store.getListenerCount();

    await billing.purchase();

    expect(store.getListenerCount()).toBe(initialListenerCount);
  });

  test('a cancelled flow is not reported as a change', async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    store.flowErrorCode = 'ERR_USER_CANCELLED';

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'cancelled' });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  test('a new purchase is acknowledged', async () => {
    await billing.purchase();

    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('a purchase approved while the app runs is acknowledged', () => {
    store.updatePurchases([createPurchase()]);

    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('a purchase approved while the app was closed is acknowledged by the next check', async () => {
    store.purchases = [createPurchase()];

    await billing.getEntitlement();

    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test.each([
    ['pending', { state: 'pending' }],
    ['already acknowledged', { isAcknowledged: true }],
  ])('a purchase that is %s is skipped', async (description, overrides) => {
    store.purchases = [createPurchase(overrides)];

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  describe('when it fails', () => {
    beforeEach(() => {
      nativeModule.acknowledgePurchase.mockRejectedValueOnce(createNativeError('ERR_NETWORK'));
    });

    test('the purchase still succeeds', async () => {
      expect(await billing.purchase()).toEqual({ status: 'purchased' });
    });

    test('the error is logged', async () => {
      await billing.purchase();

      expect(logError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ERR_NETWORK' }));
    });

    test('the next check retries it', async () => {
      await billing.purchase();

      await billing.getEntitlement();

      expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
    });
  });
});
