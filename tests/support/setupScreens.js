import { cleanup } from '@testing-library/react-native';
import { recordConsoleMessages, takeConsoleMessages } from './consoleGuard';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Tests send these views the events that their native counterparts would.
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

beforeEach(() => {
  jest.clearAllMocks();
  recordConsoleMessages();
});

afterEach(() => {
  cleanup();
  expect(takeConsoleMessages()).toEqual([]);
});
