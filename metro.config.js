const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readAppSettings } = require('./env.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Settings are compiled into index.js, so Metro must not reuse it once they change.
  cacheVersion: JSON.stringify(
    ['development', 'production'].map(readAppSettings),
  ),
});
