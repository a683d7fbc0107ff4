import {
  advanceTime,
  launchApp,
  relaunchApp,
  setLifecycleState,
  setOnline,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.mock('../../../utils/logError');
jest.useFakeTimers();

const HOUR_MS = 3_600_000;

let app;
let billing;

async function launch(options) {
  app = await launchApp(options);
  billing = app.platform.billing;
}

/** Leaves the next check unanswered, and returns its `{resolve, reject}`. */
function holdNextCheck() {
  const answer = {};
  const promise = new Promise((resolve, reject) => Object.assign(answer, { resolve, reject }));
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(promise);
  return answer;
}

describe('a free user', () => {
  beforeEach(() => launch());

  test('subscribes with a purchase', async () => {
    expect(await app.entitlement.purchase()).toBe('subscribed');
    expect(app.entitlement.isSubscriber()).toBe(true);
  });

  test('is told when the check after a restore fails', async () => {
    const restorePromise = app.entitlement.restore();
    holdNextCheck().reject(new Error('The store is unreachable'));

    await expect(restorePromise).rejects.toThrow('The store is unreachable');
  });

  test('stays free while a purchase is pending', async () => {
    billing.setState({ purchaseResult: 'pending' });

    expect(await app.entitlement.purchase()).toBe('pending');
    expect(app.entitlement.isSubscriber()).toBe(false);
  });

  test('subscribes when the store reports an approval', async () => {
    billing.setState({ subscription: 'active' });
    await waitUntilIdle();

    expect(app.entitlement.isSubscriber()).toBe(true);
  });

  test.each(['cancelled', 'unavailable', 'network'])('gets the purchase error %s', async (code) => {
    billing.setState({ failureCode: code });

    await expect(app.entitlement.purchase()).rejects.toMatchObject({ code });
  });

  test.each([
    ['restorable', true],
    ['none', false],
  ])('restores a subscription in the state %s with the result %s', async (subscription, result) => {
    billing.setState({ subscription });

    expect(await app.entitlement.restore()).toBe(result);
  });

  test('keeps a purchase when an older check answers afterwards', async () => {
    const olderAnswer = holdNextCheck();
    app.entitlement.checkEntitlement();
    await app.entitlement.purchase();
    olderAnswer.resolve({ active: false });
    await waitUntilIdle();

    expect(app.entitlement.isSubscriber()).toBe(true);
  });

  test('keeps a purchase that could not be stored when the next check fails', async () => {
    jest.spyOn(app.platform.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await app.entitlement.purchase();
    billing.setState({ failureCode: 'network' });

    expect(await app.entitlement.checkEntitlement()).toBe(true);
  });
});

describe('a subscriber', () => {
  beforeEach(() => launch({ isSubscriber: true }));

  test.each([
    [72 * HOUR_MS, true],
    [72 * HOUR_MS + 1, false],
    [-1, false],
  ])(
    'whose check fails %i ms after the last success is entitled: %s',
    async (elapsedMs, result) => {
      billing.setState({ failureCode: 'network' });
      app.platform.clock.advance(elapsedMs);
      app = await relaunchApp(app);

      expect(app.entitlement.isSubscriber()).toBe(result);
    },
  );

  test('does not extend the 72 hours with failed checks', async () => {
    billing.setState({ failureCode: 'network' });
    app.platform.clock.advance(48 * HOUR_MS);
    await app.entitlement.checkEntitlement();
    app.platform.clock.advance(48 * HOUR_MS);

    expect(await app.entitlement.checkEntitlement()).toBe(false);
  });

  test('is entitled again on reconnection after the 72 hours', async () => {
    await setOnline(app, false);
    billing.setState({ failureCode: 'network' });
    app.platform.clock.advance(100 * HOUR_MS);
    await app.entitlement.checkEntitlement();
    billing.setState({ failureCode: null });
    await setOnline(app, true);

    expect(app.entitlement.isSubscriber()).toBe(true);
  });

  test('is entitled in a grace period, when the expiry date has passed', async () => {
    holdNextCheck().resolve({ active: true, expiresAt: '2020-01-01T00:00:00.000Z' });

    expect(await app.entitlement.checkEntitlement()).toBe(true);
  });

  test('is checked on foreground', async () => {
    holdNextCheck().resolve({ active: false, expiresAt: null });
    await setLifecycleState(app, 'active');

    expect(app.entitlement.isSubscriber()).toBe(false);
  });

  describe('who returns after a week to a slow store', () => {
    let answer;

    beforeEach(async () => {
      app.platform.clock.advance(168 * HOUR_MS);
      answer = holdNextCheck();
      app = await relaunchApp(app);
    });

    test('launches without waiting, and without the free view', () => {
      expect(app.entitlement.isSubscriber()).toBe(true);
    });

    test('is free when the store has not answered in 10 seconds', async () => {
      await advanceTime(app, 10_000);

      expect(app.entitlement.isSubscriber()).toBe(false);
    });

    test('has no scan sent until the store has answered', async () => {
      await submitScan(app);
      expect(app.platform.httpClient.listBodies('/analyze')).toHaveLength(0);

      answer.resolve({ active: true, expiresAt: null });
      await waitUntilIdle();
      expect(app.platform.httpClient.listBodies('/analyze')).toHaveLength(1);
    });

    test('is entitled by a late answer', async () => {
      await advanceTime(app, 10_000);
      answer.resolve({ active: true, expiresAt: null });
      await waitUntilIdle();

      expect(app.entitlement.isSubscriber()).toBe(true);
    });
  });
});
