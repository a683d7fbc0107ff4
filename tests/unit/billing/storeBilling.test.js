import appConfig from '../../../app.json';
import { QUERY_TIMEOUT_MS, createStoreBilling } from '../../../services/billing/storeBilling';
import { PRODUCT_ID } from '../../../services/billing/storeProduct';
import { createFakeStoreKit, createNativeError } from './fakeNativeModules';

describe('without the native module', () => {
  test.each(['getOffering', 'purchase', 'restore', 'getEntitlement'])(
    '%s rejects as unavailable',
    async (methodName) => {
      const billing = createStoreBilling({ nativeModule: null, platform: 'android' });

      await expect(billing[methodName]()).rejects.toMatchObject({ code: 'unavailable' });
    },
  );

  test('getManagementUrl opens the App Store on iOS', () => {
    const billing = createStoreBilling({ nativeModule: null, platform: 'ios' });

    expect(billing.getManagementUrl()).toBe('https://apps.apple.com/account/subscriptions');
  });

  test('getManagementUrl opens this subscription in Google Play on Android', () => {
    const billing = createStoreBilling({ nativeModule: null, platform: 'android' });

    const url = new URL(billing.getManagementUrl());

    expect(url.origin + url.pathname).toBe('https://play.google.com/store/account/subscriptions');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      sku: PRODUCT_ID,
      package: appConfig.expo.android.package,
    });
  });
});

describe('with the native module', () => {
  let nativeModule;
  let billing;

  beforeEach(() => {
    jest.useFakeTimers();
    ({ nativeModule } = createFakeStoreKit());
    billing = createStoreBilling({ nativeModule, platform: 'ios' });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test.each([
    ['ERR_USER_CANCELLED', 'cancelled'],
    ['ERR_NETWORK', 'network'],
    ['ERR_SERVICE_UNAVAILABLE', 'network'],
    ['ERR_STOREKIT', 'unavailable'],
    [undefined, 'unavailable'],
  ])('native error code %s maps to %s', async (nativeCode, expectedCode) => {
    const cause = createNativeError(nativeCode);
    nativeModule.sync.mockRejectedValue(cause);

    await expect(billing.restore()).rejects.toMatchObject({ code: expectedCode, cause });
  });

  test('concurrent purchase calls start one native purchase', async () => {
    await Promise.all([billing.purchase(), billing.purchase()]);

    expect(nativeModule.purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['getOffering', 'getDisplayPrice'],
    ['getEntitlement', 'getCurrentEntitlements'],
  ])('%s rejects as network when the store does not respond', async (methodName, nativeName) => {
    nativeModule[nativeName].mockReturnValue(new Promise(() => {}));

    const result = billing[methodName]();
    jest.advanceTimersByTime(QUERY_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'network' });
  });

  test('a completed query clears its timeout', async () => {
    await billing.getOffering();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('purchase waits for the user beyond the query timeout', async () => {
    nativeModule.purchase.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 10 * QUERY_TIMEOUT_MS, { status: 'pending' })),
    );

    const result = billing.purchase();
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ status: 'pending' });
  });
});
