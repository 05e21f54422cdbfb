const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withSourceFile = require('./withSourceFile');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` does not stop device-to-device transfer. */
module.exports = function withoutDeviceTransfer(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withSourceFile(configWithManifest, 'main/res/xml/data_extraction_rules.xml', RULES);
};
