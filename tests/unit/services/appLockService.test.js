import { launchApp, relaunchApp, setLifecycleState, waitUntilIdle } from '../../support/testApp';

jest.useFakeTimers();

let app;
let authentication;

beforeEach(async () => {
  app = await launchApp();
  authentication = app.platform.authentication;
});

const getLockState = () => app.appLock.store.getState();
const isEnabled = () => app.appState.store.getState().isAppLockEnabled;

async function leaveAndReturn(durationMs = 1000) {
  await setLifecycleState(app, 'background');
  app.platform.clock.advance(durationMs);
  await setLifecycleState(app, 'active');
}

describe('when off', () => {
  test('the background neither covers nor locks the app', async () => {
    await setLifecycleState(app, 'background');
    expect(getLockState().isCovered).toBe(false);
    await setLifecycleState(app, 'active');
    expect(getLockState().isLocked).toBe(false);
  });

  test('turning it on needs a device passcode', async () => {
    authentication.isPasscodeSet = false;

    await expect(app.appLock.setEnabled(true)).rejects.toMatchObject({ code: 'passcode_missing' });
  });

  test('turning it on needs authentication', async () => {
    authentication.shouldSucceed = false;

    expect(await app.appLock.setEnabled(true)).toBe(false);
    expect(isEnabled()).toBe(false);
  });
});

describe('when on', () => {
  beforeEach(() => app.appLock.setEnabled(true));

  test('the app launches locked and hidden from the app switcher', async () => {
    app.platform.screenPrivacy.isEnabled = false;
    app = await relaunchApp(app);

    expect(getLockState().isLocked).toBe(true);
    expect(app.platform.screenPrivacy.isEnabled).toBe(true);
  });

  test('a picker call that Android abandoned exempts nothing after the next launch', async () => {
    app.appLock.runExternalActivity(() => new Promise(() => {}));
    await app.launcher.launch();
    await app.appLock.unlock();
    await leaveAndReturn();

    expect(getLockState().isLocked).toBe(true);
  });

  test('an inactive app is covered but not locked', async () => {
    await setLifecycleState(app, 'inactive');
    expect(getLockState()).toEqual({ isCovered: true, isLocked: false });
    await setLifecycleState(app, 'active');
    expect(getLockState()).toEqual({ isCovered: false, isLocked: false });
  });

  test('a return from the background locks before it uncovers', async () => {
    const states = [];
    app.appLock.store.subscribe((state) => states.push(state));
    await leaveAndReturn();

    expect(states).not.toContainEqual({ isCovered: false, isLocked: false });
    expect(getLockState()).toEqual({ isCovered: false, isLocked: true });
  });

  test.each([true, false])('unlocking follows the authentication result %s', async (result) => {
    await leaveAndReturn();
    authentication.shouldSucceed = result;
    await app.appLock.unlock();

    expect(getLockState().isLocked).toBe(!result);
  });

  test('removing the device passcode turns it off', async () => {
    await leaveAndReturn();
    authentication.isPasscodeSet = false;
    await app.appLock.unlock();

    expect(getLockState().isLocked).toBe(false);
    expect(isEnabled()).toBe(false);
  });

  test('turning it off needs authentication', async () => {
    authentication.shouldSucceed = false;
    await app.appLock.setEnabled(false);

    expect(isEnabled()).toBe(true);
  });

  test("turning it off behind Android's passcode screen exempts no later return", async () => {
    jest.spyOn(authentication, 'authenticate').mockImplementationOnce(async () => {
      await setLifecycleState(app, 'background');
      return true;
    });
    await app.appLock.setEnabled(false);
    await setLifecycleState(app, 'active');
    await app.appLock.setEnabled(true);
    await leaveAndReturn();

    expect(getLockState().isLocked).toBe(true);
  });

  const shareFile = () =>
    app.exporter.shareFile({ baseName: 'report', extension: 'pdf', writeFile: jest.fn() });

  describe.each([
    ['camera', 'mediaPicker', 'pickPhoto', () => app.capture.pickPhoto({ source: 'camera' })],
    ['share sheet', 'sharing', 'shareFile', shareFile],
    ['store', 'billing', 'purchase', () => app.entitlement.purchase()],
  ])('while the %s is open', (_, capability, method, open) => {
    beforeEach(async () => {
      app.platform[capability][method] = () => new Promise(() => {});
      open();
      await waitUntilIdle();
    });

    test('a prompt return does not lock', async () => {
      await leaveAndReturn(60_000);

      expect(getLockState().isLocked).toBe(false);
    });

    test.each([300_001, -1])('a return after %i ms on the clock locks', async (durationMs) => {
      await leaveAndReturn(durationMs);

      expect(getLockState().isLocked).toBe(true);
    });
  });

  test.each(['openSystemSettings', 'openSubscriptionPage', 'openUrl'])(
    '%s exempts one return only',
    async (method) => {
      await app.links[method]('https://example.com/terms');
      await leaveAndReturn();
      expect(getLockState().isLocked).toBe(false);
      await leaveAndReturn();
      expect(getLockState().isLocked).toBe(true);
    },
  );
});
