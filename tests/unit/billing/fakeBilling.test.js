import { createFakeBilling } from '../../../dev/fakes/fakeBilling';

afterEach(() => {
  jest.useRealTimers();
});

test('an active subscription expires one week after getNow', async () => {
  const billing = createFakeBilling({
    getNow: () => new Date('2030-01-01T12:00:00.000Z'),
    initialState: { subscription: 'active' },
  });

  expect(await billing.getEntitlement()).toEqual({
    active: true,
    expiresAt: '2030-01-08T12:00:00.000Z',
  });
});

test('a restorable purchase is inactive before restore', async () => {
  const billing = createFakeBilling({ initialState: { subscription: 'restorable' } });

  expect(await billing.getEntitlement()).toMatchObject({ active: false });
});

test('restore does not revive an expired subscription', async () => {
  const billing = createFakeBilling({ initialState: { subscription: 'expired' } });

  await billing.restore();

  expect(await billing.getEntitlement()).toMatchObject({ active: false });
});

test('failureCode "cancelled" fails restore', async () => {
  const billing = createFakeBilling({ initialState: { failureCode: 'cancelled' } });

  await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
});

test('failureCode "cancelled" does not affect getOffering', async () => {
  const billing = createFakeBilling({ initialState: { failureCode: 'cancelled' } });

  expect(await billing.getOffering()).toBe('$4.99');
});

test('a call resolves only after delayMs', async () => {
  jest.useFakeTimers();
  const onResolved = jest.fn();
  createFakeBilling({ initialState: { delayMs: 3000 } })
    .getOffering()
    .then(onResolved);

  await jest.advanceTimersByTimeAsync(2999);
  expect(onResolved).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalled();
});

test('onStateChange receives the complete state after a purchase', async () => {
  const onStateChange = jest.fn();

  await createFakeBilling({ onStateChange }).purchase();

  expect(onStateChange).toHaveBeenCalledWith({
    subscription: 'active',
    purchaseResult: 'purchased',
    failureCode: null,
    delayMs: 0,
  });
});

test('listeners are not called when the subscription is unchanged', () => {
  const billing = createFakeBilling();
  const listener = jest.fn();
  billing.subscribe(listener);

  billing.setState({ subscription: 'none', delayMs: 10 });

  expect(listener).not.toHaveBeenCalled();
});
