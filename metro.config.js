const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro's cache key omits the variables that Expo inlines into the bundle.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
