// Checks what can be checked of the native projects without Xcode or the Android SDK. It compiles
// nothing.
const androidPermissions = require('./native/androidPermissions');
const androidProject = require('./native/androidProject');
const autolinking = require('./native/autolinking');
const iosProject = require('./native/iosProject');
const { generateNativeProjects } = require('./native/prebuild');
const { checkSyntax } = require('./native/syntax');
const { runCheck } = require('./support/runCheck');

const SOURCE_CHECKS = {
  'Swift and Kotlin sources parse': checkSyntax,
  'iOS links the local modules': autolinking.checkIosModules,
  'Android links the local module': autolinking.checkAndroidModules,
  'Android builds expo-camera from source': autolinking.checkCameraBuildsFromSource,
};

const ANDROID_CHECKS = {
  'Android requests exactly the expected permissions': androidPermissions.checkAndroidPermissions,
  'Android storage access ends at API level 28': androidPermissions.checkLegacyStorageLimit,
  'Android backup and device transfer are off': androidProject.checkAndroidBackup,
  'Android has no Firebase project': androidProject.checkFirebaseUnconfigured,
  'Android barcode scanning is off': androidProject.checkBarcodeScannerDisabled,
};

const IOS_CHECKS = {
  'iOS has exactly the expected permission texts': iosProject.checkUsageDescriptions,
  'iOS has no entitlement or background mode': iosProject.checkNoCapabilities,
  'iOS has a complete privacy manifest': iosProject.checkPrivacyManifest,
};

async function runChecks(checks, projectDirectory) {
  for (const [description, check] of Object.entries(checks)) {
    await runCheck(description, () => check(projectDirectory));
  }
}

async function checkNativeProjects() {
  await runChecks(SOURCE_CHECKS);
  const { androidDirectory, iosDirectory } = generateNativeProjects();
  await runChecks(ANDROID_CHECKS, androidDirectory);
  await runChecks(IOS_CHECKS, iosDirectory);
}

checkNativeProjects();
