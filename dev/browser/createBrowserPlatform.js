import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { documentPicker } from '../../services/platform/documentPicker';
import { imageProcessor } from '../../services/platform/imageProcessor';
import { lifecycle } from '../../services/platform/lifecycle';
import { mediaPicker } from '../../services/platform/mediaPicker';
import { openConnection } from '../../services/platform/openConnection';
import { createFakeAuthentication, createFakeScreenPrivacy } from '../fakes/fakeDeviceSecurity';
import { createFakeLinking } from '../fakes/fakeLinking';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { browserConnectivity } from './browserConnectivity';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserPrinter, createBrowserSharing } from './browserSharing';
import { browserViewCapture } from './browserViewCapture';

// react-native-safe-area-context measures this element to find the insets.
const PHONE_STYLES = `
  div[style*="safe-area-inset-top"] { padding: 20px 0 0 !important; }
  @media (min-height: 700px) {
    div[style*="safe-area-inset-top"] { padding: 59px 0 34px !important; }
  }
  #root { max-width: 430px; margin: 0 auto; }
  div:has(> input[role=switch]) > div:nth-child(2) { background: white !important; }
  textarea { field-sizing: content; }
`;

/** The preview's platform: the real libraries where they run in a browser, and fakes elsewhere. */
export async function createBrowserPlatform({ apiUrl }) {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
  const fileSystem = await createBrowserFileSystem();
  return {
    authentication: createFakeAuthentication(),
    connectivity: browserConnectivity,
    createId: randomUUID,
    documentPicker,
    fileSystem,
    httpClient: createAxios({ baseURL: apiUrl }),
    imageProcessor,
    keyValueStorage: AsyncStorage,
    lifecycle,
    linking: createFakeLinking(),
    mediaPicker,
    notifications: createFakeNotifications(),
    openConnection,
    printer: createBrowserPrinter(),
    screenPrivacy: createFakeScreenPrivacy(),
    sharing: createBrowserSharing(fileSystem),
    viewCapture: browserViewCapture,
  };
}
