const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: { reactCompiler: expo.experiments.reactCompiler },
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
