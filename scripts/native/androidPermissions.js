const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { XML } = require('expo/config-plugins');

const { getAndroidLibraryDirectories } = require('./autolinking');
const MAVEN_PERMISSIONS = require('./mavenPermissions');

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

// docs/release.md gives the reason for each permission.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

/** Returns the attributes of each permission element in the manifest of a Gradle project. */
async function readPermissions(projectDirectory) {
  const manifestPath = path.join(projectDirectory, MANIFEST_PATH);
  if (!fs.existsSync(manifestPath)) {
    return [];
  }
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map((element) => element.$);
}

const getName = (permission) => permission['android:name'];

/** Reproduces Gradle's manifest merge: the union of all manifests, less what the app removes. */
async function checkAndroidPermissions(androidDirectory) {
  const appPermissions = await readPermissions(path.join(androidDirectory, 'app'));
  const libraryPermissions = await Promise.all(getAndroidLibraryDirectories().map(readPermissions));

  const mergedNames = new Set([
    ...appPermissions.map(getName),
    ...libraryPermissions.flat().map(getName),
    ...Object.values(MAVEN_PERMISSIONS).flat(),
  ]);
  appPermissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .forEach((permission) => mergedNames.delete(getName(permission)));

  assert.deepEqual([...mergedNames].sort(), EXPECTED_PERMISSIONS);
}

async function checkLegacyStorageLimit(androidDirectory) {
  const appPermissions = await readPermissions(path.join(androidDirectory, 'app'));
  const maxSdkVersions = appPermissions
    .filter((permission) => getName(permission) === 'android.permission.WRITE_EXTERNAL_STORAGE')
    .map((permission) => permission['android:maxSdkVersion']);
  assert.deepEqual(maxSdkVersions, ['28']);
}

module.exports = { checkAndroidPermissions, checkLegacyStorageLimit };
