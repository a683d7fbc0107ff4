import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

export const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

/** iOS has no accessibility trait for a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });

/** Returns the title of the open sheet, or null. */
export function getSheetTitle() {
  const sheet = screen.root.findAll(({ props }) => props.role === 'dialog').at(0);
  return sheet?.props['aria-label'] ?? null;
}

/** Returns what a screen reader says for each visible scan row, from the top. */
export function listScanRowLabels() {
  return screen.queryAllByTestId('scan-row').map(({ props }) => props.accessibilityLabel);
}

export function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  return [announceForAccessibility, announceForAccessibilityWithOptions].flatMap(({ mock }) =>
    mock.calls.map(([message]) => message),
  );
}

/** Returns the text, labels and image URIs of every native view, including hidden ones. */
export function getViewTreeContent() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      props.accessibilityLabel,
      props['aria-label'],
      props.source?.uri,
    ])
    .filter((value) => typeof value === 'string')
    .join('\n');
}
