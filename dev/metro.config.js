const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

// `expo start` cannot take an entry file, so this directory is a second project root.
const config = { ...getDefaultConfig(__dirname), watchFolders: [repositoryRoot] };

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
