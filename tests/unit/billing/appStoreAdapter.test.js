import { createStoreBilling } from '../../../services/billing/storeBilling';
import { EXPIRY, createFakeStoreKit, createTransaction } from './fakeNativeModules';

let nativeModule;
let store;
let billing;

beforeEach(() => {
  ({ nativeModule, store } = createFakeStoreKit());
  billing = createStoreBilling({ nativeModule, platform: 'ios' });
});

test('expiresAt is the expiration date of the transaction', async () => {
  store.transactions = [createTransaction()];

  expect(await billing.getEntitlement()).toEqual({ active: true, expiresAt: EXPIRY });
});

test('a subscription in its grace period is active although its expiry has passed', async () => {
  store.transactions = [createTransaction({ expirationTimeMs: Date.now() - 60_000 })];

  expect(await billing.getEntitlement()).toMatchObject({ active: true });
});

test.each([
  ['unverified', { isVerified: false }],
  ['revoked', { isRevoked: true }],
  ['for another product', { productId: 'other_product' }],
])('a transaction that is %s grants no access', async (description, overrides) => {
  store.transactions = [createTransaction(overrides)];

  expect(await billing.getEntitlement()).toEqual({ active: false, expiresAt: null });
});

test('a purchase with an unverified transaction rejects as unavailable', async () => {
  nativeModule.purchase.mockResolvedValue({
    status: 'success',
    transaction: { isVerified: false },
  });

  await expect(billing.purchase()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a purchase with an unknown result rejects as unavailable', async () => {
  store.purchaseStatus = 'unknown';

  await expect(billing.purchase()).rejects.toMatchObject({ code: 'unavailable' });
});

test('getEntitlement does not call sync, which prompts for a password', async () => {
  await billing.getEntitlement();

  expect(nativeModule.sync).not.toHaveBeenCalled();
});
