const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
// As in the release: see ../metro.config.js.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${repositoryRoot}/(server|screenshots|test-results|\\.cache)/`),
];

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
