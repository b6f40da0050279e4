const { withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB by default, which a few years of saved readings would fill.
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '100' },
    ];
    return gradleConfig;
  });
};
