// What a user or the system does to a rendered app. Each action resolves when the app has reacted.

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { waitUntilRendered } from './renderApp';
import { TAB_ROLE } from './screenQueries';

/** Runs `operation`, which changes the app from outside its screens. */
export async function applyChange(operation) {
  await act(async () => void operation());
  await waitUntilRendered();
}

export async function sendEvent(element, eventName, ...args) {
  await applyChange(() => fireEvent(element, eventName, ...args));
}

export const press = (name, role = 'button') =>
  sendEvent(screen.getByRole(role, { name }), 'press');

export const pressTab = (name) => press(name, TAB_ROLE);

/** Presses twice before the app can render the first press. */
export function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  return applyChange(() => [fireEvent.press(button), fireEvent.press(button)]);
}

export async function selectMenuItem(name) {
  await press('More actions');
  await press(name);
}

export const enterText = (label, text) =>
  sendEvent(screen.getByLabelText(label), 'changeText', text);

export const performAccessibilityAction = (element, actionName) =>
  sendEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

export const swipeLeft = (scanId, distance) =>
  applyChange(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${scanId}`), [{ translationX: -distance }]),
  );

export const pressHardwareBack = () =>
  applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const openLink = (url) => applyChange(() => router.navigate(url));

export const setOnline = (app, isOnline) => applyChange(() => app.connectivity.setOnline(isOnline));

export const setLifecycleState = (app, lifecycleState) =>
  applyChange(() => app.lifecycle.setState(lifecycleState));

export const setBillingState = (app, state) => applyChange(() => app.billing.setState(state));

/** Advances the clock and the timers together. */
export async function advanceTime(app, durationMs) {
  app.clock.advance(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilRendered();
}

/** Has each image report that it is displayed, or that it failed when its file does not exist. */
export async function loadImages({ fileSystem }) {
  await applyChange(() => {
    for (const { props } of screen.UNSAFE_queryAllByType('ExpoImage')) {
      if (fileSystem.files.has(props.source.uri)) props.onDisplay?.();
      else props.onError();
    }
  });
  const placeholders = screen.queryAllByTestId('photo-placeholder', { hidden: true });
  await applyChange(() => placeholders.forEach(({ props }) => props.onLayout?.()));
}
