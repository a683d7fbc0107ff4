const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_FILE_NAME = 'data_extraction_rules.xml';

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(outputDirectory, { recursive: true });
      await fs.copyFile(
        require.resolve(`./${RULES_FILE_NAME}`),
        path.join(outputDirectory, RULES_FILE_NAME),
      );
      return modConfig;
    },
  ]);
}

function withRulesReference(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/**
 * Excludes all app data from cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup: false` alone does not disable the transfer.
 */
module.exports = function withAndroidBackupExclusion(config) {
  return withRulesReference(withRulesFile(config));
};
