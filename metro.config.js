const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// nativewind's default rem of 14 would make native spacing smaller than the 4-point grid.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
