import { screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { DEFAULT_CHAT_REPLY } from '../support/fakeHttpClient';
import { renderApp } from '../support/renderApp';
import {
  applyChange,
  enterText,
  press,
  pressHardwareBack,
  setLifecycleState,
} from '../support/screenActions';
import {
  describeOnAndroid,
  getButton,
  getSheetTitle,
  listAnnouncements,
} from '../support/screenQueries';

const LOCK_TITLE = 'Dapple is locked';
const SCANS = [{ id: 'scan', bumpId: 'jaw', analysis: { seeProfessional: true } }];

const getLockSwitch = () => screen.getByRole('switch', { name: /^App lock/ });

/** Launches with the lock on, and passes the prompt. */
function renderUnlocked({ appState, ...options } = {}) {
  return renderApp({ scans: SCANS, appState: { isAppLockEnabled: true, ...appState }, ...options });
}

/** Launches with the lock on, and fails the prompt. */
function renderLocked({ beforeLaunch, ...options } = {}) {
  function failAuthentication(app) {
    app.authentication.shouldSucceed = false;
    return beforeLaunch?.(app);
  }
  return renderUnlocked({ beforeLaunch: failAuthentication, ...options });
}

async function lockByLeaving(app) {
  app.authentication.shouldSucceed = false;
  await setLifecycleState(app, 'background');
  await setLifecycleState(app, 'active');
}

async function unlock({ authentication }) {
  authentication.shouldSucceed = true;
  await press('Unlock');
}

describe('the setting', () => {
  test('turns on after authentication, and hides the app in the app switcher', async () => {
    const { screenPrivacy } = await renderApp({ url: '/settings' });

    await press(/^App lock/, 'switch');

    expect(getLockSwitch()).toBeChecked();
    expect(screenPrivacy.isEnabled).toBe(true);
  });

  test('stays on when authentication fails', async () => {
    const { authentication } = await renderUnlocked({ url: '/settings' });
    authentication.shouldSucceed = false;

    await press(/^App lock/, 'switch');

    expect(getLockSwitch()).toBeChecked();
  });

  test('asks for a device passcode first', async () => {
    const { authentication } = await renderApp({ url: '/settings' });
    authentication.isPasscodeSet = false;

    await press(/^App lock/, 'switch');

    expect(screen.getByText("Set a passcode in your phone's settings first.")).toBeOnTheScreen();
    expect(getLockSwitch()).not.toBeChecked();
  });
});

describe('the lock screen', () => {
  test('prompts once by itself, and is all that a screen reader can reach', async () => {
    const { authentication } = await renderLocked();

    expect(authentication.promptCount).toBe(1);
    expect(screen.getAllByRole('button')).toEqual([getButton('Unlock')]);
    expect(screen.queryByText('Whitehead')).toBeNull();
  });

  test('holds for a link, which opens after "Unlock"', async () => {
    const app = await renderLocked({ url: '/scan/scan' });
    expect(screen.queryByText('Whitehead')).toBeNull();

    await unlock(app);

    expect(screen.getByText('Whitehead')).toBeVisible();
  });

  test('holds for a tapped reminder, which opens after "Unlock"', async () => {
    const app = await renderLocked();
    await applyChange(() => app.notifications.emitTap('jaw'));
    expect(screen.queryByText('Severity over time')).toBeNull();

    await unlock(app);

    expect(screen.getByText('Severity over time')).toBeVisible();
  });

  test('does not lock out a user who removed the passcode', async () => {
    await renderLocked({
      beforeLaunch: ({ authentication }) => (authentication.isPasscodeSet = false),
    });

    expect(getButton('New scan')).toBeVisible();
  });

  test('keeps a screen reader from announcing a warning behind it', async () => {
    await renderLocked({ url: '/scan/scan' });

    expect(listAnnouncements().join()).not.toContain('Have a professional look at this');
  });

  test('keeps a screen reader from announcing a chat reply behind it', async () => {
    const app = await renderUnlocked({ url: '/chat', isSubscriber: true });
    const release = app.httpClient.holdReply('/chat');
    await press('What does salicylic acid do?');
    await lockByLeaving(app);

    await applyChange(release);

    expect(listAnnouncements()).not.toContain(DEFAULT_CHAT_REPLY);
  });
});

describe('leaving the app', () => {
  test('covers the content in the app switcher', async () => {
    const app = await renderUnlocked();

    await setLifecycleState(app, 'inactive');

    expect(screen.getByText('Whitehead', { hidden: true })).not.toBeVisible();
  });

  test('locks on return, and keeps a note that was being typed', async () => {
    const app = await renderUnlocked({ url: '/scan/scan' });
    await press(/^Edit note/);
    await enterText('Note', 'Itchy');
    await lockByLeaving(app);
    expect(screen.queryByDisplayValue('Itchy')).toBeNull();

    await unlock(app);

    expect(screen.getByDisplayValue('Itchy')).toBeVisible();
  });

  test('for the camera does not lock on return', async () => {
    const app = await renderUnlocked({ url: '/capture' });
    app.mediaPicker.pickPhoto = () => new Promise(() => {});
    await press('Camera');

    await lockByLeaving(app);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
    expect(getButton('Library')).toBeVisible();
  });
});

describeOnAndroid("Android's back button on the lock screen", () => {
  beforeEach(() => {
    jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  });

  test('leaves the app, and the screen behind the lock as it is', async () => {
    await renderLocked({ url: '/scan/scan' });

    await pressHardwareBack();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/scan/scan');
  });

  test('leaves the app when a recovered capture opened behind the lock', async () => {
    await renderLocked({
      appState: { pendingCapture: { bumpId: null } },
      beforeLaunch: ({ mediaPicker }) => (mediaPicker.pendingPhoto = { content: 'photo' }),
    });

    await pressHardwareBack();

    expect(getSheetTitle()).toBeNull();
    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });
});
