import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { createBilling } from '../billing';
import { authentication } from './authentication';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imageProcessor } from './imageProcessor';
import { lifecycle } from './lifecycle';
import { linking } from './linking';
import { mediaPicker } from './mediaPicker';
import { notifications } from './notifications';
import { openConnection } from './openConnection';
import { printer } from './printer';
import { screenPrivacy } from './screenPrivacy';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

/** The phone's capabilities. Each is a thin adapter with no product rule in it. */
export function createPlatform({ apiUrl }) {
  return {
    authentication,
    billing: createBilling(),
    clock: { getNow: () => new Date() },
    connectivity: createConnectivity(),
    createId: randomUUID,
    documentPicker,
    fileSystem,
    httpClient: createAxios({ baseURL: apiUrl }),
    imageProcessor,
    keyValueStorage: AsyncStorage,
    lifecycle,
    linking,
    mediaPicker,
    notifications,
    openConnection,
    printer,
    screenPrivacy,
    sharing,
    viewCapture,
  };
}
