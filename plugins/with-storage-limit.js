const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops writing at 6 MB on Android by default, which saved readings can exceed. */
const STORAGE_LIMIT_MB = 100;

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
};
