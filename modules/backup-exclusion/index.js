import { requireOptionalNativeModule } from 'expo';

const nativeModule = requireOptionalNativeModule('BackupExclusion');

/**
 * Excludes a directory and its contents from iOS device backups. Does nothing where the native
 * module is absent: on Android, where the app manifest disables backups, and in Expo Go.
 *
 * @param {string} directoryUri The `file://` URI of an existing directory.
 * @returns {Promise<void>}
 */
export async function excludeFromBackup(directoryUri) {
  await nativeModule?.excludeFromBackup(directoryUri);
}
