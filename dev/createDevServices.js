import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import { createServices } from '../services/createServices';
import { devSettings } from './devSettings';
import { createFakeBilling } from './fakes/fakeBilling';
import { seedHistory } from './sampleData/seedHistory';

const SERVER_PORT = 3000;

/**
 * The dev server runs on the machine that serves the bundle. On a phone, @expo/metro-runtime sets
 * `location` to that machine's address.
 */
function getApiUrl() {
  return devSettings.getState().apiUrl ?? `http://${location.hostname}:${SERVER_PORT}`;
}

/** Only one platform is loaded, because some native libraries fail on import in a browser. */
function createBasePlatform(options) {
  return Platform.OS === 'web'
    ? require('./browser/createBrowserPlatform').createBrowserPlatform(options)
    : require('../services/platform/createPlatform').createPlatform(options);
}

const isDenied = (permission) => devSettings.getState().deniedPermissions.includes(permission);

/** Puts the dev menu's settings in front of the platform's capabilities. */
function applyDevSettings(platform) {
  const { mediaPicker, notifications, fileSystem, httpClient } = platform;
  const clock = { getNow: () => addDays(new Date(), devSettings.getState().clockOffsetDays) };

  httpClient.interceptors.request.use((request) => {
    request.headers.set('X-Dev-Fixture', devSettings.getState().fixtureName);
    return request;
  });

  return {
    ...platform,
    clock,
    billing: createFakeBilling({
      getNow: clock.getNow,
      initialState: devSettings.getState().billing,
      onStateChange: (billing) => devSettings.setState({ billing }),
    }),
    fileSystem: {
      ...fileSystem,
      getFreeBytes: async () => (devSettings.getState().isDiskFull ? 0 : fileSystem.getFreeBytes()),
    },
    mediaPicker: {
      ...mediaPicker,
      requestPermission: async (source) =>
        !isDenied(source) && mediaPicker.requestPermission(source),
    },
    notifications: {
      ...notifications,
      hasPermission: async () => !isDenied('notifications') && notifications.hasPermission(),
      requestPermission: async () =>
        !isDenied('notifications') && notifications.requestPermission(),
    },
  };
}

export async function createDevServices() {
  await devSettings.persist.rehydrate();
  const platform = await createBasePlatform({ apiUrl: getApiUrl() });
  const services = createServices(applyDevSettings(platform));
  // For the console, the end-to-end tests and the benchmarks.
  globalThis.dappleDev = {
    services,
    settings: devSettings,
    seedHistory: (history) => seedHistory(services, history),
  };
  return services;
}
