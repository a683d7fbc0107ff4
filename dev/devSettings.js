import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_SETTINGS = {
  /** Overrides the server address that is derived from Expo's host. */
  apiUrl: null,
  fixtureName: 'mild',
  /** The state of the billing fake. */
  billing: {},
  /** Any of 'camera', 'library' and 'notifications'. */
  deniedPermissions: [],
  clockOffsetDays: 0,
  /** In the browser: 'success', 'failure' or 'no_passcode'. */
  authenticationResult: 'success',
  isDiskFull: false,
};

/** What the dev menu controls. It persists, so that a reload keeps the scenario. */
export const devSettings = createStore(
  persist(() => DEFAULT_SETTINGS, {
    name: 'dapple.devSettings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
