import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeHttpClient } from './fakeHttpClient';
import * as media from './fakeMedia';
import * as system from './fakeSystem';
import { createMemoryFileSystem } from './memoryFileSystem';
import { openSqlJsConnection } from './sqlJsConnection';

/** A Wednesday, at noon in the local time zone. */
export const DEFAULT_NOW = new Date(2026, 5, 10, 12);

/**
 * Returns every capability of `createPlatform` as an in-memory fake that uses no timer or socket.
 * It stands for one device: services that are created on it later find the same stored data.
 *
 * @param {object} [options]
 * @param {Date | string} [options.now]
 * @param {boolean} [options.isOnline]
 * @param {boolean} [options.isSubscriber]
 * @param {Uint8Array} [options.databaseBytes] The contents of an existing database file.
 */
export function createTestPlatform(options = {}) {
  const { now = DEFAULT_NOW, isOnline = true, isSubscriber = false, databaseBytes } = options;
  const clock = system.createFakeClock(now);
  const connectivity = system.createFakeConnectivity(isOnline);
  const fileSystem = createMemoryFileSystem();
  const subscription = isSubscriber ? 'active' : 'none';

  return {
    authentication: system.createFakeAuthentication(),
    billing: createFakeBilling({ getNow: clock.getNow, initialState: { subscription } }),
    clock,
    connectivity,
    createId: createIdGenerator(),
    documentPicker: media.createFakeDocumentPicker(fileSystem),
    fileSystem,
    httpClient: createFakeHttpClient({ connectivity }),
    imageProcessor: media.createFakeImageProcessor(fileSystem),
    keyValueStorage: system.createFakeKeyValueStorage(),
    lifecycle: system.createFakeLifecycle(),
    linking: system.createFakeLinking(),
    mediaPicker: media.createFakeMediaPicker(fileSystem),
    notifications: system.createFakeNotifications(),
    openConnection: createConnectionOpener(databaseBytes),
    printer: media.createFakePrinter(fileSystem),
    screenPrivacy: system.createFakeScreenPrivacy(),
    sharing: media.createFakeSharing(fileSystem),
    viewCapture: { captureBase64: async () => Buffer.from('captured view').toString('base64') },
  };
}

/** Returns a function that generates UUIDs in ascending order. */
function createIdGenerator() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

/** A later call returns the same database and rolls back an open transaction, as a relaunch does. */
function createConnectionOpener(databaseBytes) {
  let connection;
  return async () => {
    connection ??= await openSqlJsConnection(databaseBytes);
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    return connection;
  };
}
