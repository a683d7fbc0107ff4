const assert = require('node:assert/strict');

const { readText } = require('../support/project');

const TARGET_NAME = 'Dapple';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ACCESSED_API_TYPES = [
  'NSPrivacyAccessedAPICategoryDiskSpace',
  'NSPrivacyAccessedAPICategoryFileTimestamp',
  'NSPrivacyAccessedAPICategorySystemBootTime',
  'NSPrivacyAccessedAPICategoryUserDefaults',
];
const EXPECTED_COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeHealth',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypePhotosorVideos',
  'NSPrivacyCollectedDataTypeUserID',
];

/** Returns every key of a property list in the target's directory, at any depth, with its value. */
function readPlistEntries(iosDirectory, fileName) {
  const entryPattern = /<key>(?<key>.+?)<\/key>\s*<(?<type>\w+)\/?>(?<text>[^<]*)/g;
  const xml = readText(iosDirectory, TARGET_NAME, fileName);
  return [...xml.matchAll(entryPattern)].map(({ groups: { key, type, text } }) => ({
    key,
    value: type === 'string' ? text : type,
  }));
}

function getValues(entries, key) {
  return entries
    .filter((entry) => entry.key === key)
    .map((entry) => entry.value)
    .sort();
}

function checkUsageDescriptions(iosDirectory) {
  const descriptions = readPlistEntries(iosDirectory, 'Info.plist').filter(({ key }) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(descriptions.map(({ key }) => key).sort(), EXPECTED_USAGE_KEYS);
  for (const { key, value } of descriptions) {
    assert.ok(!value.includes('$(PRODUCT_NAME)'), `${key} has the library's default text.`);
  }
}

function checkNoCapabilities(iosDirectory) {
  assert.deepEqual(readPlistEntries(iosDirectory, `${TARGET_NAME}.entitlements`), []);
  const infoEntries = readPlistEntries(iosDirectory, 'Info.plist');
  assert.deepEqual(
    getValues(infoEntries, 'UIBackgroundModes'),
    [],
    'Info.plist declares UIBackgroundModes.',
  );
}

function checkPrivacyManifest(iosDirectory) {
  const fileName = 'PrivacyInfo.xcprivacy';
  assert.ok(
    readText(iosDirectory, `${TARGET_NAME}.xcodeproj/project.pbxproj`).includes(fileName),
    `The Xcode project has no ${fileName}; set ios.privacyManifests.`,
  );
  const entries = readPlistEntries(iosDirectory, fileName);
  assert.deepEqual(getValues(entries, 'NSPrivacyTracking'), ['false']);
  assert.deepEqual(getValues(entries, 'NSPrivacyAccessedAPIType'), EXPECTED_ACCESSED_API_TYPES);
  assert.deepEqual(getValues(entries, 'NSPrivacyCollectedDataType'), EXPECTED_COLLECTED_DATA_TYPES);
}

module.exports = { checkNoCapabilities, checkPrivacyManifest, checkUsageDescriptions };
