const assert = require('node:assert/strict');

const { runExpoBinary } = require('../support/project');

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoBinary('expo-modules-autolinking', args));
}

function assertClassesLinked(linkedClasses, expectedClasses) {
  for (const className of expectedClasses) {
    assert.ok(linkedClasses.includes(className), `Autolinking does not resolve ${className}.`);
  }
}

function getAndroidProjects() {
  return runAutolinking('resolve', 'android').modules.flatMap(({ projects }) => projects);
}

// Autolinking skips a module without its podspec or build.gradle and reports no error.
function checkIosModules() {
  const linkedClasses = runAutolinking('resolve', 'apple')
    .modules.flatMap(({ modules }) => modules)
    .map((nativeModule) => nativeModule.class);
  assertClassesLinked(linkedClasses, ['BackupExclusionModule', 'StoreBillingModule']);
}

function checkAndroidModules() {
  const linkedClasses = getAndroidProjects()
    .flatMap(({ modules }) => modules)
    .map((nativeModule) => nativeModule.classifier);
  assertClassesLinked(linkedClasses, ['com.dapple.storebilling.StoreBillingModule']);
}

function checkCameraBuildsFromSource() {
  const { configuration } = runAutolinking('resolve', 'android');
  assert.ok(
    configuration?.buildFromSource?.includes('expo-camera'),
    'The precompiled expo-camera ignores barcodeScannerEnabled and depends on Google ML Kit. Add to ' +
      'package.json: "expo": { "autolinking": { "android": { "buildFromSource": ["expo-camera"] } } }',
  );
}

/** Returns the Gradle project directory of every linked Expo module and React Native library. */
function getAndroidLibraryDirectories() {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...getAndroidProjects(), ...reactNativeProjects]
    .filter(Boolean)
    .map(({ sourceDir }) => sourceDir);
}

module.exports = {
  checkAndroidModules,
  checkCameraBuildsFromSource,
  checkIosModules,
  getAndroidLibraryDirectories,
};
