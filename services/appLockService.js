import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/AppError';
import { translate } from '../i18n';

/** How long the app may stay in the background for an activity that it started itself. */
const EXTERNAL_ACTIVITY_TIMEOUT_MS = 5 * 60 * 1000;

/** How soon after opening a link a move to the background is attributed to that link. */
const LINK_TRANSITION_TIMEOUT_MS = 3000;

/**
 * `isLocked` requires authentication. `isCovered` hides the content while the app is not in the
 * foreground, which is when the system takes its app switcher snapshot.
 */
export function createAppLockService({ authentication, screenPrivacy, appState, clock }) {
  const store = createStore(() => ({ isLocked: false, isCovered: false }));
  const isEnabled = () => appState.store.getState().isAppLockEnabled;
  const getTime = () => clock.getNow().getTime();
  const externalActivities = new Set();
  let linkOpenedTime = -Infinity;
  /** `{time, isExternalActivity}` while the app is in the background. */
  let backgroundTransition = null;

  /** Runs `operation`, which shows system UI such as the camera, without locking on return. */
  async function runExternalActivity(operation) {
    externalActivities.add(operation);
    try {
      return await operation();
    } finally {
      externalActivities.delete(operation);
    }
  }

  /** Like `runExternalActivity`, for an `operation` that resolves before the other app opens. */
  function openExternalLink(operation) {
    linkOpenedTime = getTime();
    return operation();
  }

  const authenticate = () =>
    runExternalActivity(() => authentication.authenticate(translate('lock.prompt')));

  async function disable() {
    await appState.update({ isAppLockEnabled: false });
    backgroundTransition = null;
    store.setState({ isLocked: false, isCovered: false });
    await screenPrivacy.setEnabled(false);
  }

  /** Changes the setting after authentication. Resolves with whether it changed. */
  async function setEnabled(shouldEnable) {
    const hasPasscode = await authentication.hasPasscode();
    if (shouldEnable && !hasPasscode) {
      throw new AppError('passcode_missing', 'App lock requires a device passcode');
    }
    if (hasPasscode && !(await authenticate())) return false;
    if (shouldEnable) {
      await appState.update({ isAppLockEnabled: true });
      await screenPrivacy.setEnabled(true);
    } else {
      await disable();
    }
    return true;
  }

  /** Without a device passcode nobody could authenticate, so the lock turns itself off. */
  async function unlock() {
    if (!(await authentication.hasPasscode())) await disable();
    else if (await authenticate()) store.setState({ isLocked: false });
  }

  function handleBackground() {
    const isExternalActivity =
      externalActivities.size > 0 || isWithin(linkOpenedTime, LINK_TRANSITION_TIMEOUT_MS);
    linkOpenedTime = -Infinity;
    backgroundTransition ??= { time: getTime(), isExternalActivity };
  }

  function handleForeground() {
    const transition = backgroundTransition;
    backgroundTransition = null;
    if (!transition) return;
    if (transition.isExternalActivity && isWithin(transition.time, EXTERNAL_ACTIVITY_TIMEOUT_MS)) {
      return;
    }
    store.setState({ isLocked: true });
  }

  function isWithin(startTime, durationMs) {
    const elapsedMs = getTime() - startTime;
    return elapsedMs >= 0 && elapsedMs <= durationMs;
  }

  /** @param {'active' | 'inactive' | 'background'} lifecycleState */
  function handleLifecycleChange(lifecycleState) {
    if (!isEnabled()) return;
    if (lifecycleState === 'background') handleBackground();
    if (lifecycleState === 'active') handleForeground();
    // iOS is `inactive` behind a permission or purchase dialog, where the screen should stay.
    const isBehindSystemDialog = lifecycleState === 'inactive' && externalActivities.size > 0;
    store.setState({ isCovered: lifecycleState !== 'active' && !isBehindSystemDialog });
  }

  /** System UI such as the share sheet would otherwise open above the lock screen. */
  function waitUntilUnlocked() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfUnlocked);
      function resolveIfUnlocked({ isLocked, isCovered }) {
        if (isLocked || isCovered) return;
        unsubscribe();
        resolve();
      }
      resolveIfUnlocked(store.getState());
    });
  }

  async function lockAtLaunch() {
    // When Android recreates the activity, JavaScript keeps running and a picker call never ends.
    externalActivities.clear();
    if (!isEnabled()) return;
    store.setState({ isLocked: true });
    await screenPrivacy.setEnabled(true);
  }

  return {
    store,
    runExternalActivity,
    openExternalLink,
    setEnabled,
    disable,
    unlock,
    waitUntilUnlocked,
    handleLifecycleChange,
    lockAtLaunch,
  };
}
