const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds too few file records for an operator with hundreds of profiles.
const DATABASE_SIZE_MB = 100;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
