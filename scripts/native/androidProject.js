const assert = require('node:assert/strict');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

const { readText } = require('../support/project');

const BACKUP_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];

async function checkAndroidBackup(androidDirectory) {
  const sourceDirectory = path.join(androidDirectory, 'app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be "false".');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
    'android:dataExtractionRules must reference data_extraction_rules.xml.',
  );

  const { 'data-extraction-rules': rules } = await XML.readXMLAsync({
    path: path.join(sourceDirectory, 'res/xml/data_extraction_rules.xml'),
  });
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const excludedDomains = (rules[sectionName]?.[0].exclude ?? [])
      .filter((element) => element.$.path === '.')
      .map((element) => element.$.domain);
    assert.deepEqual({ [sectionName]: excludedDomains.sort() }, { [sectionName]: BACKUP_DOMAINS });
  }
}

// expo-notifications links Firebase Messaging, which initializes only when the google-services
// Gradle plugin supplies a Firebase project.
function checkFirebaseUnconfigured(androidDirectory) {
  assert.ok(
    !readText(androidDirectory, 'app/build.gradle').includes('com.google.gms.google-services'),
    'app/build.gradle applies the google-services plugin; remove android.googleServicesFile.',
  );
}

function checkBarcodeScannerDisabled(androidDirectory) {
  const properties = readText(androidDirectory, 'gradle.properties').split('\n');
  assert.ok(
    properties.includes('expo.camera.barcode-scanner-enabled=false'),
    'Set barcodeScannerEnabled to false in the expo-camera plugin options.',
  );
}

module.exports = { checkAndroidBackup, checkBarcodeScannerDisabled, checkFirebaseUnconfigured };
