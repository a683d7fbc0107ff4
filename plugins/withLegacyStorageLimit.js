const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and older. It cannot be blocked entirely: on those
 * versions expo-image-picker's `launchCameraAsync` rejects without it.
 */
module.exports = function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
};
